import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@linteau/core/format.js';
import { Avatar, Card, ListRow, Pill, Row, SyncPill } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CallButton } from './CallActions.js';

const KIND_TONES = { buyer: 'blue', seller: 'gold' };

/** A ListRow's props for a contact. */
export const contactRow = ({ name, phone, email }) => ({
  leading: <Avatar name={name} />,
  title: name,
  detail: phone ? formatPhone(phone) : email,
});

export function ContactPills({ contact }) {
  const { t, label } = useWords();
  const kinds = contact.kind === 'both' ? Object.keys(KIND_TONES) : [contact.kind];
  return (
    <Row wrap gap="xs">
      {kinds.map((kind) => (
        <Pill key={kind} tone={KIND_TONES[kind]} text={label('contactKind', kind)} />
      ))}
      {contact.inactive ? <Pill tone="orange" icon="moon-outline" text={t('contacts.inactive')} /> : null}
      <SyncPill record={contact} />
    </Row>
  );
}

export default function ContactCard({ contact }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        {...contactRow(contact)}
        action={contact.phone ? <CallButton contact={contact} /> : null}
        onPress={() => navigation.push('Contact', { id: contact.id })}
      >
        <ContactPills contact={contact} />
      </ListRow>
    </Card>
  );
}
