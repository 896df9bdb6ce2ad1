import { Chip, ChipStrip, useHere } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import SortChip from './SortChip.js';

export default function PropertyFilters({ mine, sort, near, onChange }) {
  const { t } = useWords();
  const [locate] = useHere((here) => onChange({ near: here }));
  const usualOrder = t(near ? 'properties.sorts.nearest' : 'properties.sorts.newest');

  return (
    <ChipStrip>
      <Chip
        role="checkbox"
        icon="person-outline"
        label={t('common.mine')}
        on={Boolean(mine)}
        onPress={() => onChange({ mine: !mine || undefined })}
      />
      <Chip
        role="checkbox"
        icon="navigate-outline"
        label={t('properties.nearMe')}
        on={Boolean(near)}
        onPress={near ? () => onChange({ near: undefined }) : locate}
      />
      <SortChip sort={sort} usual={usualOrder} onChange={onChange} />
    </ChipStrip>
  );
}
