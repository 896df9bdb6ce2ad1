import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useConfirmDiscard } from '../components/Dialog.js';
import { Body, Button, IconButton, Notice, Screen, Sheet, useAction, useConfirm } from '../components/index.js';
import { useWords } from '../i18n/useWords.js';
import { FormContext } from './Field.js';

export function Form({ form, children }) {
  return <FormContext value={form}>{children}</FormContext>;
}

/** Why the last try failed, and the button that tries. */
export function SubmitArea({ form, title, tone, onDone }) {
  const { t, field } = useWords();
  const { failure } = form;
  const names = Object.keys(failure?.fields ?? {}).map((name) => field(name.split('.')[0]));
  async function submit() {
    const outcome = await form.submit();
    if (outcome) onDone?.(outcome.result);
  }
  return (
    <>
      {failure ? (
        <Notice tone="red" text={names.length > 0 ? t('form.check', { fields: names.join(', ') }) : failure.message} />
      ) : null}
      <Button
        title={failure?.canRetry ? t('common.retry') : (title ?? t('common.save'))}
        tone={tone}
        busy={form.busy}
        onPress={submit}
      />
    </>
  );
}

function RemoveButton({ removal: { run, ...question }, onRemoved }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const [remove, busy] = useAction(async () => {
    if (await confirm({ ...question, confirm: t('common.remove') })) await run().then(onRemoved);
  });
  return <IconButton icon="trash-outline" tone="red" label={t('common.remove')} disabled={busy} onPress={remove} />;
}

/**
 * A form as a screen. It goes back once saved, unless `onDone(result)` leads elsewhere, and asks before losing text.
 * It stays open when `review(result)`, a last step such as a preview, gives nothing.
 * `removal` is `{title, text, run}`: what to ask before its record is removed, and how to remove it.
 */
export function FormScreen({ form, submitTitle, dirty, review, removal, onDone, children, ...screen }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [outcome, setOutcome] = useState(null);

  usePreventRemove(Boolean(form.isDirty || dirty) && !outcome, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  // Leaving waits for a render, by which the guard above is lifted.
  const leave = useEffectEvent(({ result, removed }) => (onDone && !removed ? onDone(result) : navigation.goBack()));
  useEffect(() => {
    if (outcome) leave(outcome);
  }, [outcome]);

  async function finish(result) {
    if (!review || (await review(result))) setOutcome({ result });
  }

  return (
    <Form form={form}>
      <Screen
        {...screen}
        actions={removal ? <RemoveButton removal={removal} onRemoved={() => setOutcome({ removed: true })} /> : null}
        footer={<SubmitArea form={form} title={submitTitle} onDone={finish} />}
      >
        <Body>{children}</Body>
      </Screen>
    </Form>
  );
}

/** A form as a sheet, which closes with what was saved. */
export function FormSheet({ form, submitTitle, tone, onClose, children, ...sheet }) {
  return (
    <Form form={form}>
      <Sheet
        {...sheet}
        dirty={form.isDirty}
        onClose={onClose}
        footer={<SubmitArea form={form} title={submitTitle} tone={tone} onDone={onClose} />}
      >
        {children}
      </Sheet>
    </Form>
  );
}
