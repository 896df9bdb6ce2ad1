import { ListRow } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useContact } from '../../queries/contacts.js';
import { CallButton } from '../contacts/CallActions.js';

export default function SellerRow({ property: { contactId, transaction } }) {
  const { t } = useWords();
  const open = useOpenRecord();
  const { data: seller } = useContact(contactId);
  const role = t('parties.seller', { context: transaction });
  return (
    <ListRow
      icon="person-outline"
      tone="gold"
      title={seller?.name ?? role}
      detail={seller ? role : null}
      action={seller?.phone ? <CallButton contact={seller} /> : null}
      onPress={() => open('contacts', contactId)}
    />
  );
}
