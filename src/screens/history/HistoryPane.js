import { WORDS } from '@linteau/core/words/index.js';
import { ChangeList, InlineList, Text, TimelineEntry } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffered } from '../../navigation/offered.js';
import { useHistory } from '../../queries/history.js';

/** These follow from another change, which is the one shown. */
const DERIVED = ['lat', 'lng', 'precision', 'postcode', 'city', 'cityCode', 'listedAt', 'availableSince', 'soldAt'];

function Entry({
  event: { data, at, authorName },
  look: { icon, tone, title, detail, resource },
  about,
  transaction,
  last,
}) {
  const words = useWords();
  const { t } = words;
  const { changes = {} } = data;
  const movedPin = (changes.lat || changes.lng) && !changes.address;
  const summary = [about, detail?.(data, words), movedPin && t('history.pinMoved')].filter(Boolean).join(' · ');

  return (
    <TimelineEntry
      icon={icon}
      tone={tone}
      title={t(title, { context: transaction })}
      footnote={`${authorName ?? t('history.automatic')} · ${words.moment(at)}`}
      last={last}
    >
      {summary ? (
        <Text as="detail" ink="text">
          {summary}
        </Text>
      ) : null}
      {resource ? (
        <ChangeList
          resource={resource}
          changes={Object.entries(changes).filter(([field]) => field in WORDS.fields && !DERIVED.includes(field))}
        />
      ) : null}
    </TimelineEntry>
  );
}

export default function HistoryPane({ property, contact }) {
  const { t } = useWords();
  const looks = useOffered('historyKinds');
  const query = useHistory(property ? { propertyId: property.id } : { contactId: contact.id });
  const lookOf = (event) => looks.find(({ kind }) => kind === event.kind);
  const events = query.data?.filter(lookOf);

  return (
    <InlineList
      inCard
      query={{ ...query, data: events }}
      empty={{ icon: 'time-outline', title: t('history.empty') }}
      renderRow={(event) => (
        <Entry
          event={event}
          look={lookOf(event)}
          transaction={property?.transaction}
          about={property ? event.contactName : event.propertyReference}
          last={event === events.at(-1)}
        />
      )}
    />
  );
}
