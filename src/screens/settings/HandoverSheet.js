import { handoverInput } from '@linteau/core/accounts.js';
import { Text, toast } from '../../components/index.js';
import { FormSheet, SelectField, SwitchField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMembers } from '../../queries/team.js';
import { useSend } from '../../queries/useSend.js';

/** Options for each active member but one. */
export const otherMembers = (members, exceptId) =>
  members
    .filter(({ id, active }) => active && id !== exceptId)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

export default function HandoverSheet({ member, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const { data: members = [] } = useMembers();
  const options = otherMembers(members, member.id);
  const form = useAppForm({
    schema: handoverInput,
    defaults: { toMemberId: options.length === 1 ? options[0].value : undefined },
    onSubmit: (values) =>
      send('POST', `/members/${member.id}/handover`, values).then(() => toast.done(t('team.handedOver'))),
  });

  return (
    <FormSheet
      form={form}
      title={t('team.actions.handover')}
      subtitle={member.displayName}
      submitTitle={t('team.transfer')}
      onClose={onClose}
    >
      <Text as="detail">{t('team.handoverText')}</Text>
      <SelectField name="toMemberId" required options={options} />
      {member.active ? <SwitchField name="deactivate" hint={t('team.deactivateText')} /> : null}
    </FormSheet>
  );
}
