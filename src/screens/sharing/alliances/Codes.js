import { acceptInviteInput } from '@linteau/core/accounts.js';
import {
  Button,
  Card,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  Text,
  toast,
  useAction,
  useOverlay,
} from '../../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useDevice } from '../../../lib/device.js';
import { useMe } from '../../../queries/session.js';
import { useSend } from '../../../queries/useSend.js';
import { FeeSplit } from '../FeeSplit.js';
import { ALLY_LOOKS } from '../looks.js';

/** Closes with true when the code is to be withdrawn. */
function CodeSheet({ invite: { code, expiresAt, feeSharePct }, onClose }) {
  const { t, day } = useWords();
  const { agency } = useMe();
  const [share] = useAction(useDevice().links.share);
  const date = day(expiresAt, 'long');
  return (
    <Sheet
      title={t('partners.code')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-outline"
            title={t('partners.sendCode')}
            onPress={() => share(t('partners.codeMessage', { name: agency.name, code, date }))}
          />
          <Button kind="plain" tone="red" title={t('partners.withdrawCode')} onPress={() => onClose(true)} />
        </>
      }
    >
      <Card>
        <Text as="headline" ink="brand" align="center" selectable>
          {code}
        </Text>
        <Text as="detail" align="center">
          {t('partners.codeHint', { date })}
        </Text>
      </Card>
      <Card flush>
        <FeeSplit feeSharePct={feeSharePct} />
      </Card>
    </Sheet>
  );
}

export function useShowCode() {
  const show = useOverlay();
  const send = useSend();
  return useAction(async (invite) => {
    if (invite && (await show((close) => <CodeSheet invite={invite} onClose={close} />)))
      await send('DELETE', `/sharing-invites/${invite.id}`);
  })[0];
}

export function CodeRow({ invite }) {
  const { t, day } = useWords();
  const showCode = useShowCode();
  return (
    <ListRow
      icon="hourglass-outline"
      tone="orange"
      title={invite.code}
      detail={t('partners.codeWaiting', { date: day(invite.expiresAt, 'short') })}
      onPress={() => showCode(invite)}
    />
  );
}

function EnterCodeSheet({ onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: acceptInviteInput,
    onSubmit: async ({ code }) => ({ code, ally: await send('POST', '/partners/preview', { code }) }),
  });
  return (
    <FormSheet form={form} title={t('partners.enterCode')} submitTitle={t('partners.seeInvite')} onClose={onClose}>
      <TextField name="code" kind="verbatim" autoCapitalize="characters" placeholder="XXXXX-XXXXX" required />
    </FormSheet>
  );
}

function InvitationSheet({ code, ally: { kind, name, feeSharePct }, onClose }) {
  const { t, label } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: acceptInviteInput,
    defaults: { code },
    onSubmit: (values) =>
      send('POST', '/partners/accept', values).then(() => toast.done(t('partners.joined', { name }))),
  });
  return (
    <FormSheet form={form} title={t('partners.invitation')} submitTitle={t('partners.accept')} onClose={onClose}>
      <RowGroup>
        <ListRow {...ALLY_LOOKS[kind]} title={name} detail={label('allyKind', kind)} />
        <FeeSplit feeSharePct={feeSharePct} />
      </RowGroup>
      <Notice icon="lock-closed-outline" text={t('partners.acceptHint')} />
    </FormSheet>
  );
}

export function EnterCodeRow() {
  const { t } = useWords();
  const show = useOverlay();
  async function enter() {
    const invitation = await show((close) => <EnterCodeSheet onClose={close} />);
    if (invitation) await show((close) => <InvitationSheet {...invitation} onClose={close} />);
  }
  return (
    <ListRow
      icon="keypad-outline"
      tone="blue"
      title={t('partners.enterCode')}
      detail={t('partners.enterCodeHint')}
      onPress={enter}
    />
  );
}
