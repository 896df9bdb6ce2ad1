import { StyleSheet, View } from 'react-native';
import { boundsOf, cornersAround } from '@linteau/core/geo.js';
import { size } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { Stack } from './Layout.js';
import { Notice } from './Notice.js';

const MAINLAND = { south: 42, north: 51.2, west: -5, east: 8.5 };
const styles = StyleSheet.create({ card: { height: size.map, pointerEvents: 'none' }, fill: { flex: 1 } });

/** Bounds that show every point, with `marginKm` or its own `radiusKm` around each. */
export const frameAround = (points, marginKm = 0.4) =>
  points.length > 0 ? boundsOf(points.flatMap((point) => cornersAround(point, point.radiusKm ?? marginKm))) : MAINLAND;

/**
 * The phone's map. It moves to `frame` whenever that or its `again` changes, and draws `pins` (`{id, lat, lng, label, tone, count}`),
 * `areas`, `circles` (`{lat, lng, radiusKm}`) , a `sketch` in progress and `here`. It calls `onPress(point)`, `onPinPress(pin)`
 * and `onMove(bounds)`. A `still` one is a picture for a card.
 */
export function MapView({ still = false, pins = [], areas = [], circles = [], sketch = [], ...rest }) {
  const { t } = useWords();
  const { maps } = useDevice();
  if (!maps.available)
    return (
      <Stack pad="lg">
        <Notice tone="grey" icon="map-outline" text={t('map.unavailable')} />
      </Stack>
    );
  return (
    <View aria-hidden={still} style={still ? styles.card : styles.fill}>
      <maps.Map
        label={t('map.label')}
        still={still}
        pins={pins}
        areas={areas}
        circles={circles}
        sketch={sketch}
        {...rest}
      />
    </View>
  );
}
