import { ListRow, Text, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { needsPin, usePlacePin } from './usePlacePin.js';

export default function LocationRow({ property, editable }) {
  const { t } = useWords();
  const [open] = useAction(usePlacePin());
  const vague = needsPin(property);
  const warning = t(property.lat === null ? 'pin.unplaced' : 'pin.approximate');
  return (
    <ListRow
      icon="location-outline"
      tone={vague ? 'orange' : 'teal'}
      title={property.address}
      onPress={editable || property.lat !== null ? () => open(property, { editable }) : undefined}
    >
      {vague ? (
        <Text as="detail" ink="orange">
          {editable ? `${warning} · ${t('pin.place')}` : warning}
        </Text>
      ) : (
        <Text as="detail">{t('pin.seeOnMap')}</Text>
      )}
    </ListRow>
  );
}
