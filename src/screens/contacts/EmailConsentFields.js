import { CONSENT_SOURCES_BY_HAND } from '@linteau/core/consent.js';
import { ChoiceField, SwitchField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';

/** For a short form: without this consent, no alert or report can be e-mailed. */
export default function EmailConsentFields({ form }) {
  const { options } = useWords();
  const [email, consents] = form.watch(['email', 'consentEmail']);
  if (!email && !consents) return null;
  return (
    <>
      <SwitchField name="consentEmail" />
      {consents ? (
        <ChoiceField name="consentSource" required options={options('consentSource', CONSENT_SOURCES_BY_HAND)} />
      ) : null}
    </>
  );
}
