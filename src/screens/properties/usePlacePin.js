import { isApproximate } from '@linteau/core/geo.js';
import { useOverlay } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { PROPERTY } from '../../queries/properties.js';
import PinSheet from './PinSheet.js';

export const needsPin = (property) => property.lat === null || isApproximate(property);

/** Gives a function that shows a property on the map, and saves the pin if the agent places one. */
export function usePlacePin() {
  const show = useOverlay();
  const save = useSave(PROPERTY);
  return async (property, { editable = true } = {}) => {
    const pin = await show((close) => (
      <PinSheet property={property} vague={needsPin(property)} editable={editable} onClose={close} />
    ));
    if (pin) await save.edit(property, pin);
  };
}
