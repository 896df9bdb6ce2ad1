import { AD_CONSENTS } from '@linteau/core/prospecting/canvassing.js';
import { Card, Section, Text, TimelineEntry } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTeam } from '../../queries/team.js';
import { useSourceName } from './AdRow.js';
import { CHANNEL_LOOKS, STATE_LOOKS } from './looks.js';

const LOOKS = {
  ...CHANNEL_LOOKS,
  added: { icon: 'add', tone: 'blue' },
  note: { icon: 'create-outline', tone: 'grey' },
  assigned: { icon: 'person-outline', tone: 'purple' },
  priceDrop: { icon: 'trending-down', tone: 'green' },
  consent: { icon: 'shield-checkmark-outline', tone: 'teal' },
};

export default function AdLog({ ad }) {
  const { t, label, money, date, moment } = useWords();
  const { memberOf } = useTeam();
  const sourceName = useSourceName();
  const entries = [{ event: 'added', at: ad.createdAt, changes: {} }, ...ad.log];

  const detailOf = ({ nextFollowUp, assigneeId, previousPrice, price, consentSource, ...consents }) =>
    [
      nextFollowUp && date(nextFollowUp, 'weekday'),
      assigneeId && memberOf(assigneeId).displayName,
      price && `${money(previousPrice)} → ${money(price)}`,
      ...AD_CONSENTS.filter((name) => name in consents).map(
        (name) => `${t(`consent.${name}`)} (${t(consents[name] ? 'common.yes' : 'common.no').toLowerCase()})`,
      ),
      consentSource && label('consentSource', consentSource),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Section title={t('prospecting.log')}>
      <Card>
        {ad.note ? (
          <TimelineEntry {...LOOKS.note} title={t('prospecting.events.note')} footnote={t('sync.pending')}>
            <Text>{ad.note}</Text>
          </TimelineEntry>
        ) : null}
        {entries
          .map(({ event: kind, at, authorName, note, changes }, rank) => (
            <TimelineEntry
              key={rank}
              {...(LOOKS[kind] ?? STATE_LOOKS[changes.state])}
              title={changes.state ? label('adState', changes.state) : t(`prospecting.events.${kind}`)}
              footnote={`${authorName ?? sourceName(ad)} · ${moment(at)}`}
              last={rank === 0}
            >
              {detailOf(changes) ? <Text as="detail">{detailOf(changes)}</Text> : null}
              {note ? <Text selectable>{note}</Text> : null}
            </TimelineEntry>
          ))
          .reverse()}
      </Card>
    </Section>
  );
}
