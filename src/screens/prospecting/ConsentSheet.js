import { CONSENT_SOURCES_BY_HAND } from '@linteau/core/consent.js';
import { AD_CONSENTS, adConsentInput, consentChanges, liveConsents } from '@linteau/core/prospecting/canvassing.js';
import { Text } from '../../components/index.js';
import { ChoiceField, FormSheet, SwitchField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { AD } from '../../queries/ads.js';
import { useMe } from '../../queries/session.js';

export default function ConsentSheet({ ad, onClose }) {
  const { t, options } = useWords();
  const { member } = useMe();
  const save = useSave(AD);
  const form = useAppForm({
    schema: adConsentInput,
    defaults: liveConsents(ad, new Date().toISOString()),
    onSubmit(values) {
      const now = new Date().toISOString();
      return save.act(ad, 'consent', { ...values, at: now }, consentChanges(ad, values, { member, now }));
    },
  });
  return (
    <FormSheet form={form} title={t('canvassing.record')} subtitle={ad.sellerName ?? ad.title} onClose={onClose}>
      <Text as="detail">{t('canvassing.recordHint')}</Text>
      {AD_CONSENTS.map((name) => (
        <SwitchField key={name} name={name} />
      ))}
      <ChoiceField name="consentSource" required options={options('consentSource', CONSENT_SOURCES_BY_HAND)} />
    </FormSheet>
  );
}
