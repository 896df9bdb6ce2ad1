import { useWords } from '../../i18n/useWords.js';

/** The few facts that a card shows as chips. */
export function useKeyFacts({ surfaceM2, rooms, bedrooms, energyClass }) {
  const words = useWords();
  const { t } = words;
  return [
    words.surface(surfaceM2),
    rooms > 0 && words.rooms(rooms),
    bedrooms > 0 && t('properties.bedrooms', { count: bedrooms }),
    energyClass && t('properties.energy', { energyClass }),
  ];
}
