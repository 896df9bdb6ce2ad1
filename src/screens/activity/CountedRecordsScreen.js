import { useNavigation } from '@react-navigation/native';
import { Button, Card, ListRow, RecordList, Screen, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useCountedRecords } from '../../queries/activity.js';
import { useTeam } from '../../queries/team.js';
import { usePeriodTitle } from '../calendar/usePeriodTitle.js';

/** Opens what a `figure` of Activity counts, for its `period` and `agents`. */
export function CountedRecordsLink(choice) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      small
      kind="plain"
      title={t(`activity.lists.${choice.figure}`)}
      onPress={() => navigation.push('CountedRecords', choice)}
    />
  );
}

export default function CountedRecordsScreen({ route: { params } }) {
  const { t, moment, titleOf } = useWords();
  const { memberOf } = useTeam();
  const open = useOpenRecord();
  const title = t(`activity.measures.${params.figure}`);
  const nameOf = (id) => memberOf(id).displayName;

  function renderRow({ at, memberId, resource, recordId, contact, property }) {
    const [subject = title, detail] = [contact?.name, property && titleOf(property)].filter(Boolean);
    return (
      <Card flush>
        <ListRow title={subject} detail={detail} onPress={recordId ? () => open(resource, recordId) : undefined}>
          <Text as="caption">{[nameOf(memberId), moment(at)].filter(Boolean).join(' · ')}</Text>
        </ListRow>
      </Card>
    );
  }

  return (
    <Screen title={title} subtitle={[usePeriodTitle(params.period), ...params.agents.map(nameOf)].join(' · ')}>
      <RecordList
        query={useCountedRecords(params)}
        empty={{ icon: 'stats-chart-outline', tone: 'green', title: t('activity.none') }}
        renderRow={renderRow}
      />
    </Screen>
  );
}
