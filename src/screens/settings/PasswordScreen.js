import { changePasswordInput } from '@linteau/core/accounts.js';
import { Card, Notice, toast } from '../../components/index.js';
import { FormScreen, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSend } from '../../queries/useSend.js';
import { NewPasswordField } from '../entrance/CredentialFields.js';

export default function PasswordScreen() {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: changePasswordInput,
    onSubmit: (values) =>
      send('POST', '/auth/change-password', values).then(() => toast.done(t('profile.passwordChanged'))),
  });
  return (
    <FormScreen form={form} title={t('profile.password')} submitTitle={t('entrance.setPassword')}>
      <Card>
        <TextField name="currentPassword" kind="password" icon="lock-open-outline" autoComplete="current-password" />
        <NewPasswordField label={t('entrance.newPassword')} />
      </Card>
      <Notice text={t('profile.othersSignedOut')} />
    </FormScreen>
  );
}
