import { CONSENTS } from '@linteau/core/consent.js';
import { formatPhone } from '@linteau/core/format.js';
import { mergedContact, mergeInput } from '@linteau/core/privacy/merging.js';
import { Card, Facts, ListRow, Notice, RecordScreen, RowGroup, Section, Text } from '../../components/index.js';
import { FormScreen, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useContact, useLikelyDuplicates } from '../../queries/contacts.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import { ContactPills, contactRow } from '../contacts/ContactCard.js';
import ContactField from '../contacts/ContactField.js';

function Outcome({ contact, duplicate }) {
  const { t, field } = useWords();
  const merged = mergedContact(contact, duplicate, useMe().agency);
  const listed = (names) => names.map((name) => t(`consent.${name}`)).join(', ');
  const lost = CONSENTS.filter((name) => contact[name] !== duplicate[name]);
  return (
    <Section title={t('merging.result')}>
      <Card>
        <Text as="section">{merged.name}</Text>
        <ContactPills contact={merged} />
        <Facts
          facts={[
            [field('phone'), merged.phone && formatPhone(merged.phone)],
            [field('email'), merged.email],
            [field('postalAddress'), merged.postalAddress],
            [t('consent.title'), listed(CONSENTS.filter((name) => merged[name])) || t('consent.none')],
          ]}
        />
        {merged.notes ? <Text as="detail">{merged.notes}</Text> : null}
      </Card>
      {lost.length > 0 ? <Notice tone="orange" text={t('merging.lostConsents', { consents: listed(lost) })} /> : null}
    </Section>
  );
}

function Suggestions({ contact: { id, name, phone, email }, onPick }) {
  const { t } = useWords();
  const others = useLikelyDuplicates({ name, phone, email }).filter((other) => other.id !== id);
  if (others.length === 0) return null;
  return (
    <Section title={t('merging.likely')}>
      <RowGroup>
        {others.map((other) => (
          <ListRow key={other.id} {...contactRow(other)} onPress={() => onPick(other.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MergeForm({ contact }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: mergeInput,
    onSubmit: (values) => send('POST', `/contacts/${contact.id}/merge`, values),
  });
  const { data: duplicate } = useContact(form.watch('duplicateContactId'));
  return (
    <FormScreen form={form} title={t('merging.title')} subtitle={contact.name} submitTitle={t('merging.confirm')}>
      <Notice text={t('merging.hint')} />
      <ContactField name="duplicateContactId" required />
      {duplicate && duplicate.id !== contact.id ? (
        <Outcome contact={contact} duplicate={duplicate} />
      ) : (
        <Suggestions contact={contact} onPick={(id) => form.set('duplicateContactId', id)} />
      )}
    </FormScreen>
  );
}

export default function MergeScreen({ route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useContact(route.params.id)} title={t('merging.title')}>
      {(contact) => <MergeForm contact={contact} />}
    </RecordScreen>
  );
}
