import { addDays, instantAt } from '@linteau/core/dates.js';
import { viewingRequestInput } from '@linteau/core/sharing/viewingRequests.js';
import { Card, ListRow, Notice, Thumbnail, toast } from '../../../components/index.js';
import { FormScreen, MomentField, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../../queries/session.js';
import { useSharedListing } from '../../../queries/sharing.js';
import { useSend } from '../../../queries/useSend.js';
import ContactField from '../../contacts/ContactField.js';

const USUAL_TIME = '11:00';

export default function RequestFormScreen({ route }) {
  const { t, titleOf } = useWords();
  const send = useSend();
  const { data: listing } = useSharedListing(route.params.propertyId);
  const context = listing?.transaction;
  const form = useAppForm({
    schema: viewingRequestInput,
    defaults: { ...route.params, start: instantAt(addDays(useTodayDate(), 1), USUAL_TIME, useMe().agency.timeZone) },
    onSubmit: (values) => send('POST', '/viewing-requests', values).then(() => toast.done(t('viewingRequests.sent'))),
  });
  return (
    <FormScreen form={form} title={t('viewingRequests.ask')} submitTitle={t('viewingRequests.send')}>
      {listing ? (
        <Card flush>
          <ListRow leading={<Thumbnail property={listing} />} title={titleOf(listing)} detail={listing.agency.name} />
        </Card>
      ) : null}
      <Card>
        <MomentField name="start" label={t('viewingRequests.when')} />
        <ContactField kind="buyer" label={t('parties.buyer', { context })} />
        <TextField name="note" label={t('viewingRequests.message')} multiline />
      </Card>
      <Notice icon="lock-closed-outline" text={t('viewingRequests.privacy', { context })} />
    </FormScreen>
  );
}
