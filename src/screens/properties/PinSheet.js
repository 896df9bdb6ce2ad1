import { useState } from 'react';
import { Button, frameAround, MapView, Row, Sheet, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useStockPoints } from '../../queries/properties.js';

const TOWN_KM = 2;

/** Closes with the point that was tapped. */
export default function PinSheet({ property, vague, editable, onClose }) {
  const { t } = useWords();
  const stock = useStockPoints({ enabled: property.lat === null });
  const [pin, setPin] = useState(null);
  const shown = pin ?? (vague && editable ? null : property);

  const footer = (
    <>
      <Text as="detail" align="center">
        {t(vague ? 'pin.why' : 'pin.howToMove')}
      </Text>
      <Row>
        {vague ? <Button kind="outline" title={t('common.later')} onPress={onClose} /> : null}
        <Button grow title={t('pin.confirm')} disabled={!pin} onPress={() => onClose(pin)} />
      </Row>
    </>
  );
  return (
    <Sheet
      tall
      title={t(vague && editable ? 'pin.place' : 'pin.title')}
      subtitle={property.address}
      onClose={onClose}
      footer={editable ? footer : null}
    >
      <MapView
        frame={frameAround(property.lat === null ? stock : [property], vague ? TOWN_KM : undefined)}
        pins={shown ? [{ id: property.id, lat: shown.lat, lng: shown.lng, label: property.address }] : []}
        onPress={editable ? setPin : undefined}
      />
    </Sheet>
  );
}
