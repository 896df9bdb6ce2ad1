import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button, toast, useAction } from '../../components/index.js';
import { Form, SubmitArea, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSignInAt } from '../../queries/account.js';
import EntranceFrame from './EntranceFrame.js';

const RESEND_AFTER_SECONDS = 30;

function ResendButton({ onResend }) {
  const { t } = useWords();
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);
  const [resend, busy] = useAction(async () => {
    await onResend();
    setSeconds(RESEND_AFTER_SECONDS);
    toast.done(t('entrance.codeResent'));
  });
  useEffect(() => {
    const timer = seconds > 0 ? setTimeout(() => setSeconds(seconds - 1), 1000) : undefined;
    return () => clearTimeout(timer);
  }, [seconds]);

  return (
    <Button
      kind="plain"
      small
      title={seconds > 0 ? t('entrance.resendIn', { seconds }) : t('entrance.resend')}
      disabled={seconds > 0}
      busy={busy}
      onPress={resend}
    />
  );
}

/** Takes the mailed code, and posts it to `url` with what is `known` from the step before. */
export default function CodeStep({ url, schema, known, submitTitle, onResend, onBack, children }) {
  const { t } = useWords();
  const form = useAppForm({ schema, defaults: known, onSubmit: useSignInAt(url) });
  // The phone's own back goes one step, like the arrow, and keeps what was typed there.
  usePreventRemove(true, onBack);
  return (
    <EntranceFrame
      title={t('entrance.codeTitle')}
      subtitle={t('entrance.codeHint', { email: known.email })}
      onBack={onBack}
    >
      <Form form={form}>
        <TextField
          name="code"
          icon="keypad-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          maxLength={12}
          autoFocus
        />
        {children}
        <SubmitArea form={form} title={submitTitle} />
      </Form>
      <ResendButton onResend={onResend} />
    </EntranceFrame>
  );
}
