import { isManager } from '@linteau/core/permissions.js';
import { lastNumberInput } from '@linteau/core/register.js';
import { Button, Notice, Text, useOverlay } from '../../components/index.js';
import { FormSheet, NumberField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';

function LastNumberSheet({ register, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({ schema: lastNumberInput, onSubmit: (values) => send('POST', '/register/confirm', values) });
  return (
    <FormSheet form={form} title={t('mandates.confirmLast')} onClose={onClose}>
      <Text as="detail">{t('mandates.confirmLastText', { number: register.lastNumber })}</Text>
      <NumberField name="lastNumber" required />
    </FormSheet>
  );
}

/** What restoring the server from a backup has done to the register. */
export default function RestoreNotice({ register }) {
  const { t } = useWords();
  const show = useOverlay();
  const manages = isManager(useMe().member);
  if (!register.held)
    return <Notice tone="grey" text={t('mandates.lost', { numbers: register.lostNumbers.join(', ') })} />;
  return (
    <Notice tone="orange" text={t('mandates.held')}>
      {manages ? (
        <Button
          small
          tone="orange"
          title={t('mandates.confirmLast')}
          onPress={() => show((close) => <LastNumberSheet register={register} onClose={close} />)}
        />
      ) : null}
    </Notice>
  );
}
