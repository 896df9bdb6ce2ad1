import { isManager } from '@linteau/core/permissions.js';
import { Avatar, Body, Button, ListRow, Loaded, Pill, RowGroup, Screen, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useMembers } from '../../queries/team.js';
import InviteList from './InviteList.js';
import InviteSheet from './InviteSheet.js';

export default function TeamScreen() {
  const { t, label } = useWords();
  const show = useOverlay();
  const manages = isManager(useMe().member);
  const query = useMembers();
  const invite = () => show((close) => <InviteSheet onClose={close} />);

  return (
    <Screen
      title={t('team.title')}
      actions={manages ? <Button small icon="add" title={t('team.invite')} onPress={invite} /> : null}
    >
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>
          {(members) => (
            <RowGroup>
              {members.map((member) => (
                <ListRow
                  key={member.id}
                  leading={<Avatar name={member.displayName} />}
                  title={member.displayName}
                  detail={member.email}
                  trailing={<Pill tone={isManager(member) ? 'gold' : 'blue'} text={label('role', member.role)} />}
                />
              ))}
            </RowGroup>
          )}
        </Loaded>
        {manages ? <InviteList /> : null}
      </Body>
    </Screen>
  );
}
