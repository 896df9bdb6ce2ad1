import { PROPERTY_SORTS } from '@linteau/core/properties/schemas.js';
import { Chip, useChoose } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

/** Calls `onChange({sort})`. `usual` names the order of a list that is not sorted. */
export default function SortChip({ sort, usual, onChange }) {
  const { t } = useWords();
  const choose = useChoose();
  const options = [
    { label: usual },
    ...PROPERTY_SORTS.map((value) => ({ value, label: t(`properties.sorts.${value}`) })),
  ];
  async function chooseSort() {
    const chosen = await choose({ title: t('properties.sort'), options, value: sort });
    if (chosen) onChange({ sort: chosen.value });
  }
  return (
    <Chip
      role="button"
      icon="swap-vertical"
      label={sort ? t(`properties.sorts.${sort}`) : t('properties.sort')}
      on={Boolean(sort)}
      onPress={chooseSort}
    />
  );
}
