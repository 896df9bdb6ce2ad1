import { signInInput } from '@linteau/core/accounts.js';
import { Button, Notice, Stack } from '../../components/index.js';
import { Form, SubmitArea, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSignInAt } from '../../queries/account.js';
import { useSession } from '../../queries/session.js';
import { EmailField } from './CredentialFields.js';
import EntranceFrame from './EntranceFrame.js';

export default function SignInScreen({ navigation }) {
  const { t } = useWords();
  const { expired } = useSession();
  const form = useAppForm({
    schema: signInInput,
    defaults: { email: expired },
    onSubmit: useSignInAt('/auth/sign-in'),
  });

  return (
    <EntranceFrame title={t('entrance.welcome')} subtitle={t('entrance.signInHint')}>
      {expired ? <Notice text={t('entrance.expired')} /> : null}
      <Form form={form}>
        <EmailField />
        <TextField
          name="password"
          kind="password"
          icon="lock-closed-outline"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <SubmitArea form={form} title={t('entrance.signIn')} />
      </Form>
      <Stack gap="xs">
        <Button kind="outline" title={t('entrance.signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          kind="plain"
          small
          title={t('entrance.forgot')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.watch('email') })}
        />
      </Stack>
    </EntranceFrame>
  );
}
