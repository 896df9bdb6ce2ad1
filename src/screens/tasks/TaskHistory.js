import { Card, Section, Text, TimelineEntry } from '../../components/index.js';
import { useValueText } from '../../i18n/useValueText.js';
import { useWords } from '../../i18n/useWords.js';

const LOOKS = {
  created: { icon: 'add', tone: 'blue' },
  assigned: { icon: 'person-outline', tone: 'purple' },
  postponed: { icon: 'time-outline', tone: 'orange' },
  broughtForward: { icon: 'time-outline', tone: 'teal' },
  edited: { icon: 'create-outline', tone: 'grey' },
  reopened: { icon: 'refresh', tone: 'blue' },
  done: { icon: 'checkmark', tone: 'green' },
  cancelled: { icon: 'close', tone: 'red' },
};

export default function TaskHistory({ task }) {
  const { t, field, moment } = useWords();
  const valueText = useValueText('tasks');

  function detailOf({ event: kind, from, to, fields }) {
    if (!to) return fields?.map(field).join(', ');
    return [from, to].map((value) => valueText(kind === 'assigned' ? 'assigneeId' : 'dueAt', value)).join(' → ');
  }
  return (
    <Section title={t('tasks.history')}>
      <Card>
        {task.history
          .map((entry, rank) => (
            <TimelineEntry
              key={rank}
              {...LOOKS[entry.event]}
              title={t(`tasks.events.${entry.event}`)}
              footnote={`${entry.authorName ?? t('tasks.automatic')} · ${moment(entry.at)}`}
              last={rank === 0}
            >
              {detailOf(entry) ? (
                <Text as="detail" ink="text">
                  {detailOf(entry)}
                </Text>
              ) : null}
              {entry.comment ? <Text>{entry.comment}</Text> : null}
            </TimelineEntry>
          ))
          .reverse()}
      </Card>
    </Section>
  );
}
