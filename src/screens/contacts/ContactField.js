import { contactInput } from '@linteau/core/contacts.js';
import { FormSheet, RecordField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';
import { contactRow } from './ContactCard.js';
import EmailConsentFields from './EmailConsentFields.js';
import IdentityFields from './IdentityFields.js';

/** What was searched for in vain, in the field where it belongs. */
function identityOf(searched) {
  if (!searched) return {};
  if (searched.includes('@')) return { email: searched };
  return /\p{L}/u.test(searched) ? { name: searched } : { phone: searched };
}

function NewContactSheet({ kind = 'buyer', searched, onClose }) {
  const { t } = useWords();
  const form = useRecordForm({
    kind: CONTACT,
    schema: contactInput,
    defaults: { kind, consentSource: 'spoken', ...identityOf(searched) },
  });
  return (
    <FormSheet form={form} title={t('contacts.new')} onClose={onClose}>
      <IdentityFields form={form} onUseExisting={onClose} />
      <EmailConsentFields form={form} />
    </FormSheet>
  );
}

/** Picks a contact, or makes one on the spot. Those of `kind` are listed, and a search finds the others too. */
export default function ContactField({ name = 'contactId', kind, ...field }) {
  const { t } = useWords();
  const picker = {
    resource: 'contacts',
    atFirst: { kind },
    rowOf: contactRow,
    empty: { icon: 'people-outline', tone: 'teal', title: t('contacts.empty') },
    create: {
      title: t('contacts.new'),
      render: (close, searched) => <NewContactSheet kind={kind} searched={searched} onClose={close} />,
    },
  };
  return <RecordField name={name} {...field} picker={picker} />;
}
