import { isApproximate } from '@linteau/core/geo.js';
import { Avatar, Card, Icon, Pill, Row, Stack, SyncPill, Text, Thumbnail } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { SHARING_LOOK } from '../sharing/looks.js';
import { useMatchSheet } from './MatchSheet.js';
import Score from './Score.js';

const ANSWER_LOOKS = { interested: { tone: 'green', icon: 'heart' }, rejected: { tone: 'red', icon: 'close' } };
const ALERT_LOOKS = {
  held: { ink: 'orange', name: 'pause-circle-outline' },
  queued: { ink: 'blue', name: 'time-outline' },
  sent: { ink: 'green', name: 'checkmark-circle-outline' },
  delivered: { ink: 'green', name: 'checkmark-done-circle-outline' },
  failed: { ink: 'red', name: 'alert-circle-outline' },
};
const NO_ALERT = { ink: 'muted', name: 'notifications-off-outline' };
const SHARED = { ink: SHARING_LOOK.tone, name: SHARING_LOOK.icon };

/** `shows` is the `buyer`, the `property` or `both`, whichever the screen does not show already. */
export default function MatchCard({ match, shows }) {
  const { t, label, titleOf, priceOf } = useWords();
  const open = useMatchSheet();
  const { property, contact, state, misses } = match;
  const footnote = match.shared ? SHARED : (ALERT_LOOKS[match.alert] ?? NO_ALERT);

  return (
    <Card onPress={() => open(match)}>
      <Row gap="md">
        {shows === 'buyer' ? <Avatar name={contact.name} /> : <Thumbnail property={property} />}
        <Stack gap="hair" grow>
          <Text as="name" lines={2}>
            {shows === 'property' ? titleOf(property) : contact.name}
          </Text>
          {shows === 'both' ? (
            <Text as="detail" ink="text" lines={1}>
              {titleOf(property)}
            </Text>
          ) : null}
          {shows === 'buyer' ? null : (
            <Text as="detail" lines={1}>
              {[priceOf(property), property.city].filter(Boolean).join(' · ')}
            </Text>
          )}
        </Stack>
        <Score score={match.score} />
      </Row>
      <Row wrap gap="xs">
        {ANSWER_LOOKS[state] ? <Pill {...ANSWER_LOOKS[state]} text={label('matchState', state)} /> : null}
        {misses.length === 0 ? (
          <Pill
            tone={match.score > 0 ? 'green' : 'grey'}
            text={t(match.score > 0 ? 'matches.meetsAll' : 'matches.noLonger')}
          />
        ) : null}
        {misses.map((miss) => (
          <Pill key={miss} tone="orange" text={label('matchMiss', miss)} />
        ))}
        {isApproximate(property) ? <Pill text={t('pin.approximate')} /> : null}
        <SyncPill record={match} />
      </Row>
      <Row gap="xs">
        <Icon {...footnote} size={16} />
        <Text as="label" ink={footnote.ink}>
          {match.shared ? t('matches.sharedBy', { name: match.holderName }) : label('alertState', match.alert)}
        </Text>
      </Row>
    </Card>
  );
}
