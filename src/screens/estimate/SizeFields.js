import { FieldRow, NumberField } from '../../forms/index.js';

export default function SizeFields({ surfaceRequired, roomsRequired }) {
  return (
    <FieldRow>
      <NumberField name="surfaceM2" required={surfaceRequired} decimals unit="m²" />
      <NumberField name="rooms" required={roomsRequired} />
    </FieldRow>
  );
}
