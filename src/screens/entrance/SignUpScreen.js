import { confirmInput, signUpInput } from '@linteau/core/accounts.js';
import { Form, SubmitArea, TextField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import CodeStep from './CodeStep.js';
import { EmailField, NewPasswordField } from './CredentialFields.js';
import EntranceFrame from './EntranceFrame.js';
import { useCodeRequest } from './useCodeRequest.js';

export default function SignUpScreen({ navigation }) {
  const { t } = useWords();
  const { form, codeStep } = useCodeRequest({ url: '/auth/sign-up', schema: signUpInput });
  if (codeStep)
    return <CodeStep {...codeStep} url="/auth/confirm" schema={confirmInput} submitTitle={t('entrance.confirm')} />;

  return (
    <EntranceFrame title={t('entrance.signUpTitle')} subtitle={t('entrance.signUpHint')} onBack={navigation.goBack}>
      <Form form={form}>
        <TextField name="displayName" kind="name" icon="person-outline" autoComplete="name" />
        <EmailField />
        <NewPasswordField />
        <SubmitArea form={form} title={t('entrance.sendCode')} />
      </Form>
    </EntranceFrame>
  );
}
