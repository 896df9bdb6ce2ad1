import { StyleSheet, View } from 'react-native';
import { daysOf, slicesOf } from '@linteau/core/agenda/periods.js';
import { Press, Row, Stack, Text } from '../../components/index.js';
import { color, radius, size, space, tone as tones } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';

const MAX_DOTS = 4;

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: size.touch, alignItems: 'center', justifyContent: 'center', gap: space.hair },
  number: { minWidth: 32, minHeight: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.small },
  today: { backgroundColor: tones.blue.tint },
  chosen: { backgroundColor: color.brand },
  dots: { height: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});

function inkOf({ isChosen, isToday, isOutside }) {
  if (isChosen) return 'onDark';
  if (isToday) return 'blue';
  return isOutside ? 'muted' : 'text';
}

function Day({ date, load, onPress, ...look }) {
  const words = useWords();
  const count = load.reduce((sum, agent) => sum + agent.count, 0);
  return (
    <Press
      role="radio"
      aria-checked={look.isChosen}
      label={`${words.date(date, 'weekday')}, ${words.t('calendar.count', { count })}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.number, look.isToday && styles.today, look.isChosen && styles.chosen]}>
        <Text as={look.isOutside ? 'caption' : 'control'} ink={inkOf(look)}>
          {Number(date.slice(8))}
        </Text>
      </View>
      <Row gap="hair" style={styles.dots}>
        {load.slice(0, MAX_DOTS).map(({ id, tone }) => (
          <View key={id} style={[styles.dot, { backgroundColor: tones[tone].ink }]} />
        ))}
      </Row>
    </Press>
  );
}

/** Whole weeks, Monday first. `loadOn(date)` gives `{id, tone, count}` for each agent who is busy that day. */
export default function DayGrid({ weeks, period, chosen, loadOn, onChoose }) {
  const words = useWords();
  const today = useTodayDate();
  const rows = slicesOf(weeks, 'week').map(daysOf);
  return (
    <Stack gap="none" role="radiogroup" aria-label={words.t('periods.day')}>
      <Row gap="none" aria-hidden>
        {rows[0].map((date) => (
          <Text key={date} as="eyebrow" align="center" lines={1} grow>
            {words.date(date, 'weekday').slice(0, 3)}
          </Text>
        ))}
      </Row>
      {rows.map((days) => (
        <Row key={days[0]} gap="none">
          {days.map((date) => (
            <Day
              key={date}
              date={date}
              load={loadOn(date)}
              isChosen={date === chosen}
              isToday={date === today}
              isOutside={date < period.from || date > period.to}
              onPress={() => onChoose(date)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
