import { formatPhone } from '@linteau/core/format.js';
import { canEdit } from '@linteau/core/permissions.js';
import {
  Avatar,
  Body,
  Card,
  Divider,
  EditButton,
  Facts,
  QuickActions,
  RecordScreen,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOfferedParts } from '../../navigation/offered.js';
import OfferedTabs from '../../navigation/OfferedTabs.js';
import { useContact } from '../../queries/contacts.js';
import { useMe, useWorkspace } from '../../queries/session.js';
import ConsentRow from './ConsentRow.js';
import { ContactPills } from './ContactCard.js';

function ContactPage({ contact, navigation }) {
  const { field, day } = useWords();
  const { refresh } = useWorkspace();
  const editable = canEdit(useMe().member, contact);
  const shared = { contact, editable };
  const actions = useOfferedParts('contactActions', { contact }, contact);
  const rows = useOfferedParts('contactRows', shared, contact);
  const sections = useOfferedParts('contactSections', shared, contact);

  return (
    <Screen
      title={field('contactId')}
      subtitle={contact.name}
      actions={editable ? <EditButton onPress={() => navigation.navigate('ContactForm', { id: contact.id })} /> : null}
    >
      <Body onRefresh={refresh}>
        <Stack>
          <Card>
            <Row gap="md">
              <Avatar name={contact.name} size={52} />
              <Stack gap="xs" grow>
                <Text as="title" role="heading" aria-level={2}>
                  {contact.name}
                </Text>
                <ContactPills contact={contact} />
              </Stack>
            </Row>
            <QuickActions>{actions}</QuickActions>
            <Divider />
            <Facts
              facts={[
                [field('phone'), contact.phone && formatPhone(contact.phone)],
                [field('email'), contact.email],
                [field('fax'), contact.fax && formatPhone(contact.fax)],
                [field('postalAddress'), contact.postalAddress],
                [field('lastActivityAt'), day(contact.lastActivityAt)],
              ]}
            />
            {contact.notes ? (
              <>
                <Divider />
                <Text selectable>{contact.notes}</Text>
              </>
            ) : null}
          </Card>
          <RowGroup>
            <ConsentRow contact={contact} />
            {rows}
          </RowGroup>
        </Stack>
        {sections}
        <OfferedTabs of="contactTabs" record={contact} paneProps={shared} />
      </Body>
    </Screen>
  );
}

export default function ContactScreen({ navigation, route }) {
  const { field } = useWords();
  return (
    <RecordScreen query={useContact(route.params.id)} title={field('contactId')}>
      {(contact) => <ContactPage contact={contact} navigation={navigation} />}
    </RecordScreen>
  );
}
