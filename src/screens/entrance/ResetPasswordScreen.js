import { forgotPasswordInput, resetPasswordInput } from '@linteau/core/accounts.js';
import { Form, SubmitArea } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import CodeStep from './CodeStep.js';
import { EmailField, NewPasswordField } from './CredentialFields.js';
import EntranceFrame from './EntranceFrame.js';
import { useCodeRequest } from './useCodeRequest.js';

export default function ResetPasswordScreen({ navigation, route }) {
  const { t } = useWords();
  const { form, codeStep } = useCodeRequest({
    url: '/auth/forgot-password',
    schema: forgotPasswordInput,
    defaults: route.params,
  });
  if (codeStep) {
    return (
      <CodeStep
        {...codeStep}
        url="/auth/reset-password"
        schema={resetPasswordInput}
        submitTitle={t('entrance.setPassword')}
      >
        <NewPasswordField label={t('entrance.newPassword')} />
      </CodeStep>
    );
  }

  return (
    <EntranceFrame title={t('entrance.resetTitle')} subtitle={t('entrance.resetHint')} onBack={navigation.goBack}>
      <Form form={form}>
        <EmailField />
        <SubmitArea form={form} title={t('entrance.sendCode')} />
      </Form>
    </EntranceFrame>
  );
}
