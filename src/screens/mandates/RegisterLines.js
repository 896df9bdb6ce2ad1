import { changedFields, describeChanges } from '@linteau/core/edits.js';
import { AMENDABLE_TERMS } from '@linteau/core/mandates.js';
import { ChangeList, InlineList, Section, Text, TimelineEntry } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useRegisterLines } from '../../queries/mandates.js';

const LOOKS = {
  entry: { icon: 'document-text-outline', tone: 'gold' },
  amendment: { icon: 'create-outline', tone: 'blue' },
  renewal: { icon: 'refresh', tone: 'green' },
  cancellation: { icon: 'close', tone: 'red' },
};

const changesBetween = (before = {}, after, terms) =>
  Object.entries(describeChanges(before, changedFields(before, after))).filter(([field]) => terms.includes(field));

export default function RegisterLines({ mandate: { id, transaction } }) {
  const { t, label, moment } = useWords();
  const query = useRegisterLines(id);
  // A letting mandate's fee is always the landlord's.
  const terms = AMENDABLE_TERMS.filter((term) => transaction === 'sale' || term !== 'feePayer');

  function renderLine(line) {
    const previous = query.data[query.data.indexOf(line) - 1];
    return (
      <TimelineEntry
        {...LOOKS[line.act]}
        title={label('registerAct', line.act)}
        footnote={`${line.authorName} · ${moment(line.at)}`}
        last={line === query.data.at(-1)}
      >
        {line.note ? (
          <Text as="detail" ink="text">
            {line.note}
          </Text>
        ) : null}
        <ChangeList resource="mandates" changes={changesBetween(previous?.terms, line.terms, terms)} />
      </TimelineEntry>
    );
  }
  return (
    <Section title={t('mandates.lines')}>
      <InlineList inCard query={query} empty={{ ...LOOKS.entry, title: t('mandates.empty') }} renderRow={renderLine} />
    </Section>
  );
}
