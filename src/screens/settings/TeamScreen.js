import { isManager } from '@linteau/core/permissions.js';
import { Body, Button, Loaded, RowGroup, Screen, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useMembers } from '../../queries/team.js';
import InviteList from './InviteList.js';
import InviteSheet from './InviteSheet.js';
import MemberRow from './MemberRow.js';

export default function TeamScreen() {
  const { t } = useWords();
  const show = useOverlay();
  const manages = isManager(useMe().member);
  const query = useMembers();
  // Alone, a manager can neither step down nor hand anything over.
  const managesOthers = manages && query.data?.length > 1;
  const invite = () => show((close) => <InviteSheet onClose={close} />);

  return (
    <Screen
      title={t('team.title')}
      actions={manages ? <Button small icon="add" title={t('team.invite')} onPress={invite} /> : null}
    >
      <Body onRefresh={query.refetch}>
        <Loaded part query={query}>
          {(members) => (
            <RowGroup>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} manages={managesOthers} />
              ))}
            </RowGroup>
          )}
        </Loaded>
        {manages ? <InviteList onInvite={invite} /> : null}
      </Body>
    </Screen>
  );
}
