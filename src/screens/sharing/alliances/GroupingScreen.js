import {
  Avatar,
  Body,
  Button,
  Card,
  EditButton,
  IconButton,
  ListRow,
  RecordScreen,
  RowGroup,
  Screen,
  Section,
  useAction,
  useOverlay,
} from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSharingPart } from '../../../queries/sharing.js';
import { useSend } from '../../../queries/useSend.js';
import { FeeSplit } from '../FeeSplit.js';
import { CodeRow, useShowCode } from './Codes.js';
import { GroupingSheet } from './TermsSheets.js';
import { useEnding } from './useEnding.js';

function GroupingPage({ grouping, invites, refetch, navigation }) {
  const { t, label } = useWords();
  const show = useOverlay();
  const send = useSend();
  const showCode = useShowCode();
  const remove = useEnding('member');
  const leave = useEnding('membership', navigation.goBack);
  const [invite] = useAction(() => send('POST', `/groupings/${grouping.id}/invites`).then(showCode));
  const { name, members, feeSharePct } = grouping;
  const { id, runs } = members.find(({ own }) => own);
  const edit = () => show((close) => <GroupingSheet grouping={grouping} onClose={close} />);

  return (
    <Screen
      title={name}
      subtitle={label('allyKind', 'grouping')}
      actions={runs ? <EditButton onPress={edit} /> : null}
      footer={runs ? <Button icon="add" title={t('partners.invite')} onPress={invite} /> : null}
    >
      <Body onRefresh={refetch}>
        <Card flush>
          <FeeSplit feeSharePct={feeSharePct} />
        </Card>
        <Section title={t('groupings.members', { count: members.length })}>
          <RowGroup>
            {members.map((member) => (
              <ListRow
                key={member.id}
                leading={<Avatar name={member.name} />}
                title={member.name}
                detail={member.runs ? t('groupings.runs') : null}
                action={
                  runs && !member.own ? (
                    <IconButton
                      icon="unlink-outline"
                      tone="grey"
                      label={t('groupings.remove', { name: member.name })}
                      onPress={() => remove(member)}
                    />
                  ) : null
                }
              />
            ))}
            {invites.map((open) => (
              <CodeRow key={open.id} invite={open} />
            ))}
          </RowGroup>
        </Section>
        <Button
          kind="plain"
          tone="red"
          title={t('partners.endings.membership.action')}
          onPress={() => leave({ id, name })}
        />
      </Body>
    </Screen>
  );
}

export default function GroupingScreen({ navigation, route }) {
  const { label } = useWords();
  const query = useSharingPart('groupings', route.params.id);
  return (
    <RecordScreen query={query} title={label('allyKind', 'grouping')}>
      {(grouping) => (
        <GroupingPage
          grouping={grouping}
          invites={query.whole.invites.filter(({ groupingId }) => groupingId === grouping.id)}
          refetch={query.refetch}
          navigation={navigation}
        />
      )}
    </RecordScreen>
  );
}
