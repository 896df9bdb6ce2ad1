import { PROPERTY_SORTS, PROPERTY_STATUSES } from '@linteau/core/properties/schemas.js';
import { Chip, ChipChoices, ChipStrip, useChoose, useHere } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

export default function PropertyFilters({ status, mine, sort, near, onChange }) {
  const { t, options } = useWords();
  const choose = useChoose();
  const [locate] = useHere((here) => onChange({ near: here }));
  const usualOrder = t(near ? 'properties.sorts.nearest' : 'properties.sorts.newest');

  async function chooseSort() {
    const sorts = [
      { label: usualOrder },
      ...PROPERTY_SORTS.map((value) => ({ value, label: t(`properties.sorts.${value}`) })),
    ];
    const chosen = await choose({ title: t('properties.sort'), options: sorts, value: sort });
    if (chosen) onChange({ sort: chosen.value });
  }

  return (
    <>
      <ChipStrip>
        <ChipChoices
          options={[{ label: t('common.all') }, ...options('propertyStatus', PROPERTY_STATUSES)]}
          value={status}
          onChange={(chosen) => onChange({ status: chosen })}
        />
      </ChipStrip>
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
        <Chip
          role="button"
          icon="swap-vertical"
          label={sort ? t(`properties.sorts.${sort}`) : t('properties.sort')}
          on={Boolean(sort)}
          onPress={chooseSort}
        />
      </ChipStrip>
    </>
  );
}
