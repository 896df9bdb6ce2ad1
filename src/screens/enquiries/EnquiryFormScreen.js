import { enquiryInput, SOURCES_BY_HAND } from '@linteau/core/enquiries/enquiries.js';
import { Card } from '../../components/index.js';
import { ChoiceField, FormScreen, MemberField, RecordToEdit, TextField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { ENQUIRY } from '../../queries/enquiries.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';

function EnquiryForm({ enquiry, defaults }) {
  const { t, options } = useWords();
  const form = useRecordForm({
    kind: ENQUIRY,
    record: enquiry,
    schema: enquiryInput,
    defaults: { source: 'phone', ...defaults },
  });
  return (
    <FormScreen form={form} title={t(enquiry ? 'enquiries.edit' : 'enquiries.new')}>
      <Card>
        {form.watch('contactId') ? (
          <ContactField required />
        ) : (
          <>
            <TextField name="name" kind="name" required hint={t('enquiries.personHint')} />
            <TextField name="phone" kind="phone" />
            <TextField name="email" kind="email" />
          </>
        )}
        <PropertyField />
        <TextField name="message" multiline rows={enquiry ? 10 : undefined} />
      </Card>
      <Card>
        {enquiry ? null : <ChoiceField name="source" required options={options('enquirySource', SOURCES_BY_HAND)} />}
        <MemberField name="assigneeId" required={false} hint={enquiry ? undefined : t('enquiries.assigneeHint')} />
      </Card>
    </FormScreen>
  );
}

export default function EnquiryFormScreen({ route }) {
  const { t } = useWords();
  return (
    <RecordToEdit kind={ENQUIRY} title={t('enquiries.edit')}>
      {(enquiry) => <EnquiryForm enquiry={enquiry} defaults={route.params?.defaults} />}
    </RecordToEdit>
  );
}
