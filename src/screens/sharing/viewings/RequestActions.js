import { useNavigation } from '@react-navigation/native';
import { later } from '@linteau/core/dates.js';
import { nextStatesOf, viewingRequestEdit } from '@linteau/core/sharing/viewingRequests.js';
import { Button, Row, Text, useOverlay } from '../../../components/index.js';
import { FormSheet, MomentField, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSend } from '../../../queries/useSend.js';
import { bookingOf } from '../../calendar/Booking.js';

const toneOf = (state) => (state === 'accepted' ? 'green' : 'red');

function AnswerSheet({ request, state, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: viewingRequestEdit,
    defaults: { state, start: request.start },
    onSubmit: (values) => send('PATCH', `/viewing-requests/${request.id}`, values),
  });
  const title = t(`viewingRequests.confirm.${state}`);
  return (
    <FormSheet form={form} title={title} submitTitle={title} tone={toneOf(state)} onClose={onClose}>
      {state === 'accepted' ? <MomentField name="start" label={t('viewingRequests.when')} /> : null}
      {request.received ? <TextField name="reply" multiline /> : null}
      <Text as="detail">{t('viewingRequests.willBeTold', { name: request.otherAgencyName })}</Text>
    </FormSheet>
  );
}

export default function RequestActions({ request }) {
  const { t, titleOf } = useWords();
  const show = useOverlay();
  const navigation = useNavigation();
  const { start, received, propertyId, contact, listing, otherAgencyName } = request;
  const appointment = {
    ...(received ? { propertyId } : { contactId: contact?.id }),
    start,
    end: later(start, 1, 'hour'),
    note: `${titleOf(listing)} · ${otherAgencyName}`,
  };
  return (
    <>
      {request.state === 'accepted' ? (
        <Button
          icon="calendar-outline"
          title={t('viewingRequests.book')}
          onPress={() => navigation.navigate(...bookingOf(appointment))}
        />
      ) : null}
      <Row>
        {nextStatesOf(request).map((state) => (
          <Button
            key={state}
            grow
            kind={{ accepted: 'solid', declined: 'outline', cancelled: 'plain' }[state]}
            tone={toneOf(state)}
            title={t(`viewingRequests.actions.${state}`)}
            onPress={() => show((close) => <AnswerSheet request={request} state={state} onClose={close} />)}
          />
        ))}
      </Row>
    </>
  );
}
