import { contactInput } from '@linteau/core/contacts.js';
import { FormSheet, RecordField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';
import { contactRow } from './ContactCard.js';
import IdentityFields from './IdentityFields.js';

function NewContactSheet({ kind = 'buyer', onClose }) {
  const { t } = useWords();
  const form = useRecordForm({ kind: CONTACT, schema: contactInput, defaults: { kind } });
  return (
    <FormSheet form={form} title={t('contacts.new')} onClose={onClose}>
      <IdentityFields form={form} onUseExisting={onClose} />
    </FormSheet>
  );
}

/** Picks a contact, of one `kind` if given, or makes one on the spot. */
export default function ContactField({ name = 'contactId', kind, ...field }) {
  const { t } = useWords();
  const picker = {
    resource: 'contacts',
    filters: { kind },
    rowOf: contactRow,
    empty: { icon: 'people-outline', tone: 'teal', title: t('contacts.empty') },
    create: { title: t('contacts.new'), render: (close) => <NewContactSheet kind={kind} onClose={close} /> },
  };
  return <RecordField name={name} {...field} picker={picker} />;
}
