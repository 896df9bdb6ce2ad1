import { useState } from 'react';
import { agencyEdit } from '@linteau/core/accounts.js';
import { baseOf, changedFields } from '@linteau/core/edits.js';
import { LANGUAGES } from '@linteau/core/language.js';
import { WORDS } from '@linteau/core/words/index.js';
import { Card, Section } from '../../components/index.js';
import { FormScreen, NumberField, SegmentedField, SelectField, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSendAboutMe } from '../../queries/account.js';
import { useRegister } from '../../queries/mandates.js';
import { useMe } from '../../queries/session.js';
import LogoField from './LogoField.js';

const FRENCH_ZONES = Object.keys(WORDS.labels.timeZone);

export default function AgencyFormScreen({ route }) {
  const { t, options } = useWords();
  const [agency] = useState(useMe().agency);
  const send = useSendAboutMe();
  const registerIsEmpty = useRegister().data?.lastNumber < agency.firstMandateNumber;
  const form = useAppForm({
    schema: agencyEdit,
    defaults: agency,
    onSubmit(values) {
      const changes = changedFields(agency, values);
      return send('PATCH', '/agency', { ...changes, base: baseOf(agency, changes) });
    },
  });
  const text = (name, props) => <TextField name={name} autoFocus={route.params?.field === name} {...props} />;
  const ownZone = FRENCH_ZONES.includes(agency.timeZone) ? [] : [{ value: agency.timeZone, label: agency.timeZone }];

  return (
    <FormScreen form={form} title={t('agencyForm.title')}>
      <Card>
        {text('name', { kind: 'name', required: true })}
        <LogoField />
        {text('postalAddress', { multiline: true })}
        {text('phone', { kind: 'phone' })}
        {text('email', { kind: 'email' })}
        {text('websiteUrl', { kind: 'url' })}
      </Card>
      <Section title={t('agencyForm.legal')}>
        <Card>
          {text('feeScheduleUrl', { kind: 'url', hint: t('agencyForm.feeScheduleHint') })}
          {text('legalName')}
          {text('registration')}
          {text('cardNumber')}
          {text('guarantor')}
          {registerIsEmpty ? (
            <NumberField name="firstMandateNumber" required hint={t('agencyForm.firstNumberHint')} />
          ) : null}
        </Card>
      </Section>
      <Card>
        <SelectField name="timeZone" required options={[...ownZone, ...options('timeZone', FRENCH_ZONES)]} />
        <SegmentedField
          name="language"
          label={t('agencyForm.clientLanguage')}
          options={options('language', LANGUAGES)}
        />
      </Card>
    </FormScreen>
  );
}
