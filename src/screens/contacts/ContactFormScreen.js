import { CONSENT_SOURCES_BY_HAND, CONSENTS } from '@linteau/core/consent.js';
import { CONTACT_KINDS, contactInput } from '@linteau/core/contacts.js';
import { instantAt } from '@linteau/core/dates.js';
import { Card, Section, Text } from '../../components/index.js';
import {
  ChoiceField,
  DateField,
  FormScreen,
  RecordToEdit,
  SegmentedField,
  SwitchField,
  TextField,
  useRecordForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';
import { useMe } from '../../queries/session.js';
import IdentityFields from './IdentityFields.js';

function ContactForm({ contact, defaults, onDone }) {
  const { t, options } = useWords();
  const { timeZone } = useMe().agency;
  const isDay = (value) => value?.length === 'YYYY-MM-DD'.length;
  const form = useRecordForm({
    kind: CONTACT,
    record: contact,
    schema: contactInput,
    defaults: { kind: 'buyer', consentSource: 'spoken', ...defaults },
    prepare: ({ lastActivityAt, consentSource, ...values }) => ({
      ...values,
      lastActivityAt: isDay(lastActivityAt) ? instantAt(lastActivityAt, '00:00', timeZone) : lastActivityAt,
      consentSource: changesConsent(contact, values) ? consentSource : undefined,
    }),
  });

  return (
    <FormScreen form={form} title={t(contact ? 'contacts.edit' : 'contacts.new')} onDone={onDone}>
      <Card>
        <SegmentedField name="kind" options={options('contactKind', CONTACT_KINDS)} />
        <IdentityFields form={form} contact={contact} />
      </Card>
      <Section title={t('consent.title')}>
        <Card>
          <Text as="detail">{t('consent.hint')}</Text>
          {CONSENTS.map((name) => (
            <SwitchField key={name} name={name} />
          ))}
          {changesConsent(contact, form.watch()) ? (
            <ChoiceField name="consentSource" required options={options('consentSource', CONSENT_SOURCES_BY_HAND)} />
          ) : null}
        </Card>
      </Section>
      <Section title={t('contacts.moreDetails')}>
        <Card>
          <TextField name="notes" multiline />
          {contact ? null : <DateField name="lastActivityAt" hint={t('contacts.lastContactHint')} />}
          <TextField name="fax" kind="phone" />
          {form.watch('fax') ? <SwitchField name="prefersFax" hint={t('contacts.prefersFaxHint')} /> : null}
        </Card>
      </Section>
    </FormScreen>
  );
}

function changesConsent(contact, values) {
  return CONSENTS.some((name) => Boolean(values[name]) !== Boolean(contact?.[name]));
}

export default function ContactFormScreen({ navigation, route }) {
  const { t } = useWords();
  const { defaults, likePropertyId } = route.params ?? {};
  function openNew(contact) {
    navigation.replace('Contact', { id: contact.id });
    if (likePropertyId) navigation.push('SearchForm', { contactId: contact.id, likePropertyId });
  }

  return (
    <RecordToEdit kind={CONTACT} title={t('contacts.edit')}>
      {(contact) => <ContactForm contact={contact} defaults={defaults} onDone={contact ? undefined : openNew} />}
    </RecordToEdit>
  );
}
