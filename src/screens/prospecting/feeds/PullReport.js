import { FactChips, Notice, Stack } from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';

const COUNTS = ['read', 'added', 'priceDrops', 'skipped'];
const OWN_NAMES = { url: 'prospecting.link', postcode: 'adFeeds.postcode', city: 'adFeeds.city' };

export function useMappedFieldName() {
  const { t, field } = useWords();
  return (name) => (OWN_NAMES[name] ? t(OWN_NAMES[name]) : field(name));
}

/** What a pull or a test read, and the first things that it could not. */
export default function PullReport({ report }) {
  const { t } = useWords();
  const nameOf = useMappedFieldName();
  const faultText = ({ rank, field, skipped }) =>
    field
      ? t(skipped ? 'adFeeds.skippedFor' : 'adFeeds.blanked', { rank, field: nameOf(field) })
      : t('adFeeds.shifted', { rank });
  return (
    <Stack gap="sm">
      <FactChips
        facts={COUNTS.map(
          (name) => (report[name] || name === 'read') && t(`adFeeds.counts.${name}`, { count: report[name] }),
        )}
      />
      {report.faults.length > 0 ? <Notice tone="orange" text={report.faults.map(faultText).join('\n')} /> : null}
    </Stack>
  );
}
