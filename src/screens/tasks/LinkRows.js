import { ListRow, RowGroup } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { CallButton } from '../contacts/CallActions.js';
import { contactRow } from '../contacts/ContactCard.js';

/** The contact and the property of a task or an appointment, after any rows given as children. */
export default function LinkRows({ record: { contact, property }, children }) {
  const { titleOf } = useWords();
  const open = useOpenRecord();
  if (!contact && !property && !children) return null;
  return (
    <RowGroup>
      {children}
      {contact ? (
        <ListRow
          {...contactRow(contact)}
          action={contact.phone ? <CallButton contact={contact} /> : null}
          onPress={() => open('contacts', contact.id)}
        />
      ) : null}
      {property ? (
        <ListRow
          icon="home-outline"
          tone="blue"
          title={titleOf(property)}
          detail={property.address}
          onPress={() => open('properties', property.id)}
        />
      ) : null}
    </RowGroup>
  );
}
