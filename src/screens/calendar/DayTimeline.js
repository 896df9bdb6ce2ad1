import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { appointmentTitle } from '@linteau/core/agenda/appointments.js';
import { localDate, localTime } from '@linteau/core/dates.js';
import { Card, Press, Row, Text } from '../../components/index.js';
import { color, radius, size, space, tone as tones } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { withLanes } from './lanes.js';

// A minute is one point high.
const HOUR = 60;
const OFFICE_HOURS = { first: 8, last: 20 };
const MIN_LANE_WIDTH = 88;

const styles = StyleSheet.create({
  hour: { height: HOUR, top: -space.sm },
  lanes: { flexGrow: 1 },
  slot: { height: HOUR, borderTopWidth: 1, borderColor: color.recess },
  place: { position: 'absolute', paddingTop: 1, paddingRight: space.hair },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderRadius: radius.mini,
  },
  now: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: tones.red.ink, pointerEvents: 'none' },
});

function Block({ block: { appointment, top, bottom, lane, lanes }, offset, agent }) {
  const { t, label, time, language } = useWords();
  const navigation = useNavigation();
  const { ink, tint } = tones[agent.tone];
  const { title, contact, start, end, sync } = appointment;
  const kind = label('appointmentKind', appointment.kind);
  const spoken = [appointmentTitle(appointment, language), `${time(start)}–${time(end)}`, agent.displayName];
  const frame = { top: top - offset, height: bottom - top, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` };
  return (
    <Press
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.push('Appointment', { id: appointment.id })}
      style={[styles.place, frame]}
    >
      <View style={[styles.block, { backgroundColor: tint, borderColor: ink }]}>
        <Text as="control" lines={1}>
          {title ?? contact?.name ?? kind}
        </Text>
        <Text as="label" ink={agent.tone} lines={1}>
          {`${time(start)} · ${sync ? t(`sync.${sync}`) : kind}`}
        </Text>
        {frame.height >= HOUR ? (
          <Text as="caption" lines={1}>
            {agent.displayName}
          </Text>
        ) : null}
      </View>
    </Press>
  );
}

/** One day, hour by hour. A tap on a free hour calls `onBook` with its time. */
export default function DayTimeline({ date, appointments, memberOf, onBook }) {
  const { t } = useWords();
  const { timeZone } = useMe().agency;

  function minuteOf(instant) {
    const day = localDate(instant, timeZone);
    if (day !== date) return day < date ? 0 : 24 * HOUR;
    const [hours, minutes] = localTime(instant, timeZone).split(':').map(Number);
    return hours * HOUR + minutes;
  }
  const blocks = withLanes(
    appointments.map((appointment) => {
      const top = Math.min(minuteOf(appointment.start), 24 * HOUR - size.touch);
      return { appointment, top, bottom: Math.max(minuteOf(appointment.end), top + size.touch) };
    }),
  );
  const first = Math.min(OFFICE_HOURS.first, ...blocks.map(({ top }) => Math.floor(top / HOUR)));
  const last = Math.max(OFFICE_HOURS.last, ...blocks.map(({ bottom }) => Math.ceil(bottom / HOUR)));
  const times = Array.from({ length: last - first }, (_, index) => `${String(first + index).padStart(2, '0')}:00`);
  const minWidth = MIN_LANE_WIDTH * Math.max(1, ...blocks.map(({ lanes }) => lanes));
  const now = minuteOf(new Date()) - first * HOUR;

  return (
    <Card>
      <Row align="flex-start">
        <View aria-hidden>
          {times.map((time) => (
            <Text key={time} as="caption" style={styles.hour}>
              {time}
            </Text>
          ))}
        </View>
        <ScrollView horizontal contentContainerStyle={styles.lanes}>
          <View style={[styles.lanes, { minWidth }]}>
            {times.map((time) => (
              <Press
                key={time}
                label={t('calendar.bookAt', { time })}
                onPress={() => onBook(time)}
                style={styles.slot}
              />
            ))}
            {blocks.map((block) => (
              <Block
                key={block.appointment.id}
                block={block}
                offset={first * HOUR}
                agent={memberOf(block.appointment.memberId)}
              />
            ))}
            {now > 0 && now < times.length * HOUR ? <View style={[styles.now, { top: now }]} /> : null}
          </View>
        </ScrollView>
      </Row>
    </Card>
  );
}
