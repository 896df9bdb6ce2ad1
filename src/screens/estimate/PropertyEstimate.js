import { needsPin } from '../properties/usePlacePin.js';
import Valuation from './Valuation.js';

export default function PropertyEstimate({ property }) {
  const { id: propertyId, address, lat, lng, type, transaction, surfaceM2, rooms } = property;
  const point = needsPin(property) ? {} : { lat, lng };
  return <Valuation query={{ propertyId, address, ...point, type, transaction, surfaceM2, rooms }} />;
}
