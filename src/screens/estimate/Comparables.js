import { useState } from 'react';
import {
  Button,
  frameAround,
  ListRow,
  MapView,
  Pill,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';

const SHOWN_AT_FIRST = 5;
const MAP_MARGIN_KM = 0.15;
const DECIMALS_UNDER = 100;

export function usePerM2() {
  const { t, money } = useWords();
  return ({ price, surfaceM2 }) => {
    const perM2 = price / surfaceM2;
    return t('estimate.perM2', { price: money(Number(perM2.toFixed(perM2 < DECIMALS_UNDER ? 1 : 0))) });
  };
}

function ComparableRow({ comparable }) {
  const { t, label, date, money, number, surface, rooms } = useWords();
  const perM2 = usePerM2();
  const open = useOpenRecord();
  const { id, source, distanceM, sameBuilding } = comparable;
  const facts = [surface(comparable.surfaceM2), comparable.rooms && rooms(comparable.rooms), date(comparable.date)];

  return (
    <ListRow
      title={`${money(comparable.price)} · ${perM2(comparable)}`}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={source === 'public' ? undefined : () => open('properties', id)}
    >
      <Stack gap="xs">
        <Text as="caption">{comparable.address}</Text>
        <Row wrap gap="xs">
          <Pill tone={source === 'public' ? 'grey' : 'gold'} text={label('comparableSource', source)} />
          {sameBuilding ? <Pill tone="teal" icon="business-outline" text={t('estimate.sameBuilding')} /> : null}
          {!sameBuilding && distanceM !== null ? (
            <Pill icon="walk-outline" text={`${number(distanceM)}\u00a0m`} />
          ) : null}
        </Row>
      </Stack>
    </ListRow>
  );
}

export default function Comparables({ answer: { comparables, place, publicCount } }) {
  const { t, money } = useWords();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const pins = [
    ...comparables.map(({ id, lat, lng, price }) => ({ id, lat, lng, label: money(price), tone: 'teal' })),
    { ...place, id: 'subject', tone: 'orange' },
  ];
  return (
    <Section title={t('estimate.comparables')}>
      <RowGroup>
        <MapView still frame={frameAround(pins, MAP_MARGIN_KM)} pins={pins} />
        {comparables.slice(0, shown).map((comparable) => (
          <ComparableRow key={comparable.id} comparable={comparable} />
        ))}
        {comparables.length > shown ? (
          <Button small kind="plain" title={t('common.more')} onPress={() => setShown(comparables.length)} />
        ) : null}
      </RowGroup>
      {publicCount > 0 ? <Text as="caption">{t('estimate.credit')}</Text> : null}
    </Section>
  );
}
