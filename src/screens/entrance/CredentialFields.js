import { MIN_PASSWORD_LENGTH } from '@linteau/core/accounts.js';
import { TextField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';

export function EmailField() {
  return <TextField name="email" kind="email" icon="mail-outline" autoComplete="email" />;
}

export function NewPasswordField({ label }) {
  const { t } = useWords();
  return (
    <TextField
      name="password"
      label={label}
      kind="password"
      icon="lock-closed-outline"
      autoComplete="new-password"
      hint={t('entrance.passwordHint', { min: MIN_PASSWORD_LENGTH })}
    />
  );
}
