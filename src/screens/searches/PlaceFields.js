import { useState } from 'react';
import { readNumber } from '@linteau/core/typed.js';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Divider,
  frameAround,
  MapView,
  Row,
  SearchBox,
  Stack,
  useOverlay,
} from '../../components/index.js';
import { Field, NumberField, PlaceSuggestions, useField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import AreaSheet from './AreaSheet.js';
import { shapesOf } from './shapes.js';

const USUAL_RADIUS_KM = 5;

function typedRadius(typed) {
  const radius = readNumber(String(typed ?? ''), { whole: false });
  return Number.isFinite(radius) && radius > 0 ? radius : null;
}

/** Where a buyer is looking: drawn areas, a town with a radius, or both. */
export default function PlaceFields({ form }) {
  const { t } = useWords();
  const show = useOverlay();
  const [town, setTown] = useState();
  const { value: areas, onChange: setAreas, frame } = useField({ name: 'areas' });
  const [center, centerLabel, radiusKm] = form.watch(['center', 'centerLabel', 'radiusKm']);
  const { points, ...shapes } = shapesOf([{ areas, center, radiusKm: typedRadius(radiusKm) }]);

  async function draw() {
    const area = await show((close) => <AreaSheet points={points} shapes={shapes} onClose={close} />);
    if (area) setAreas([...areas, area]);
  }

  function centreOn(place) {
    setTown(undefined);
    form.set('center', place && { lat: place.lat, lng: place.lng });
    form.set('centerLabel', place && (place.precision === 'commune' ? place.city : place.label));
    form.set('radiusKm', place && (radiusKm || USUAL_RADIUS_KM));
  }

  return (
    <Card flush>
      {points.length > 0 ? <MapView still frame={frameAround(points)} {...shapes} /> : null}
      <Stack pad="lg">
        <Field {...frame}>
          <ChipGroup>
            {areas.map((area, index) => (
              <Chip
                key={index}
                role="button"
                icon="close"
                label={t('searches.area', { number: index + 1 })}
                onPress={() => setAreas(areas.filter((other) => other !== area))}
              />
            ))}
          </ChipGroup>
          <Button small kind="outline" icon="shapes-outline" title={t('searches.draw')} onPress={draw} />
        </Field>
        <Divider />
        <Field label={t('searches.aroundTown')}>
          {center ? (
            <Row>
              <Chip
                role="button"
                icon="close"
                label={centerLabel ?? t('searches.chosenPoint')}
                onPress={() => centreOn(null)}
              />
            </Row>
          ) : (
            <SearchBox flush placeholder={t('searches.findTown')} onSearch={setTown} />
          )}
          <PlaceSuggestions keepTyped typed={town} onPick={centreOn} />
        </Field>
        {center || areas.length > 0 || radiusKm ? (
          <NumberField name="radiusKm" decimals unit="km" hint={center ? undefined : t('searches.radiusHint')} />
        ) : null}
      </Stack>
    </Card>
  );
}
