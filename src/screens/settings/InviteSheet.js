import { INVITE_DAYS, inviteInput, ROLES } from '@linteau/core/accounts.js';
import { toast } from '../../components/index.js';
import { FormSheet, SegmentedField, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSend } from '../../queries/useSend.js';

export default function InviteSheet({ onClose }) {
  const { t, options } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: inviteInput,
    defaults: { role: 'agent' },
    onSubmit: (values) => send('POST', '/invites', values).then(() => toast.done(t('team.inviteSent'))),
  });

  return (
    <FormSheet
      form={form}
      title={t('team.inviteTitle')}
      subtitle={t('team.inviteHint', { days: INVITE_DAYS })}
      submitTitle={t('team.sendInvite')}
      onClose={onClose}
    >
      <TextField name="email" kind="email" />
      <TextField name="phone" kind="phone" hint={t('channels.inviteHint')} />
      <SegmentedField name="role" options={options('role', ROLES)} hint={t(`team.roles.${form.watch('role')}`)} />
    </FormSheet>
  );
}
