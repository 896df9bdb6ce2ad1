import { isManager } from '@linteau/core/permissions.js';
import { Avatar, ListRow, Pill, Row, useAction, useChoose, useConfirm, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSendAboutMe } from '../../queries/account.js';
import HandoverSheet from './HandoverSheet.js';

const ACTIONS = [
  {
    value: 'promote',
    icon: 'arrow-up-circle-outline',
    tone: 'gold',
    edit: { role: 'manager' },
    fits: (member) => member.active && !isManager(member),
  },
  {
    value: 'demote',
    icon: 'arrow-down-circle-outline',
    tone: 'blue',
    edit: { role: 'agent' },
    fits: (member) => member.active && isManager(member),
  },
  { value: 'handover', icon: 'swap-horizontal', tone: 'purple', fits: () => true },
  {
    value: 'deactivate',
    icon: 'person-remove-outline',
    tone: 'red',
    edit: { active: false },
    fits: ({ active }) => active,
  },
];

export default function MemberRow({ member, manages }) {
  const { t, label } = useWords();
  const choose = useChoose();
  const confirm = useConfirm();
  const show = useOverlay();
  const send = useSendAboutMe();

  const [manage] = useAction(async () => {
    const options = ACTIONS.filter(({ fits }) => fits(member)).map((action) => ({
      ...action,
      label: t(`team.actions.${action.value}`),
    }));
    const { value, edit, label: verb } = (await choose({ title: member.displayName, options })) ?? {};
    if (value === 'handover') await show((close) => <HandoverSheet member={member} onClose={close} />);
    if (
      value === 'deactivate' &&
      !(await confirm({ title: member.displayName, text: t('team.deactivateText'), confirm: verb }))
    )
      return;
    if (edit) await send('PATCH', `/members/${member.id}`, edit);
  });

  return (
    <ListRow
      leading={<Avatar name={member.displayName} tone={member.active ? undefined : 'grey'} />}
      title={member.displayName}
      detail={member.email}
      onPress={manages ? manage : undefined}
    >
      <Row>
        {member.active ? (
          <Pill tone={isManager(member) ? 'gold' : 'blue'} text={label('role', member.role)} />
        ) : (
          <Pill text={t('team.left')} />
        )}
      </Row>
    </ListRow>
  );
}
