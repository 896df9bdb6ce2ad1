import { formatPhone } from '@linteau/core/format.js';
import {
  Body,
  Button,
  Card,
  Divider,
  EditButton,
  Facts,
  RecordScreen,
  Row,
  Screen,
  SyncPill,
  Text,
  useAction,
} from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { ENQUIRY, useEnquiry } from '../../queries/enquiries.js';
import { useTeam } from '../../queries/team.js';
import LinkRows from '../tasks/LinkRows.js';
import EnquiryActions from './EnquiryActions.js';
import { WaitPill } from './EnquiryCard.js';

function EnquiryPage({ enquiry, navigation }) {
  const { t, field, label, moment } = useWords();
  const { memberOf } = useTeam();
  const save = useSave(ENQUIRY);
  const [setState, busy] = useAction((state) => save.edit(enquiry, { state }));
  const { id, state, source, sourceName, name, phone, email, message, assigneeId, createdAt, answeredAt } = enquiry;

  return (
    <Screen
      title={t('enquiries.one')}
      subtitle={sourceName ?? label('enquirySource', source)}
      actions={<EditButton onPress={() => navigation.navigate('EnquiryForm', { id })} />}
      footer={
        <Row>
          {state === 'closed' ? null : (
            <Button
              grow
              kind="outline"
              title={t('enquiries.close')}
              disabled={busy}
              onPress={() => setState('closed')}
            />
          )}
          {state === 'new' ? (
            <Button grow title={t('enquiries.markAnswered')} disabled={busy} onPress={() => setState('answered')} />
          ) : (
            <Button grow kind="outline" title={t('enquiries.reopen')} disabled={busy} onPress={() => setState('new')} />
          )}
        </Row>
      }
    >
      <Body>
        <Card>
          <Row justify="space-between">
            <Text as="label">{moment(createdAt)}</Text>
            <WaitPill enquiry={enquiry} />
          </Row>
          {message ? (
            <>
              <Text selectable>{message}</Text>
              <Divider />
            </>
          ) : null}
          <Facts
            facts={[
              [field('name'), name],
              [field('phone'), phone && formatPhone(phone)],
              [field('email'), email],
              [field('assigneeId'), assigneeId && memberOf(assigneeId).displayName],
              [t('enquiries.answeredAt'), answeredAt && moment(answeredAt)],
            ]}
          />
          <SyncPill record={enquiry} />
          <EnquiryActions enquiry={enquiry} />
        </Card>
        <LinkRows record={enquiry} />
      </Body>
    </Screen>
  );
}

export default function EnquiryScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useEnquiry(route.params.id)} title={t('enquiries.one')}>
      {(enquiry) => <EnquiryPage enquiry={enquiry} navigation={navigation} />}
    </RecordScreen>
  );
}
