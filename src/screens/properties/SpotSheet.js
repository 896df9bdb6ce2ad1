import { InlineList, Sheet } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperties } from '../../queries/properties.js';
import PropertyCard from './PropertyCard.js';

/** The properties under one marker. It closes with the one that is tapped. */
export default function SpotSheet({ filters, onClose }) {
  const { t } = useWords();
  return (
    <Sheet title={t('position.atThisSpot')} onClose={onClose}>
      <InlineList
        query={useProperties(filters, { saved: false })}
        empty={{ icon: 'home-outline', title: t('common.noResults') }}
        renderRow={(property) => <PropertyCard property={property} onPress={() => onClose(property)} />}
      />
    </Sheet>
  );
}
