import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceKm } from '@linteau/core/geo.js';
import { space } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useRead } from '../queries/reads.js';
import { IconButton } from './Button.js';
import { Stack } from './Layout.js';
import { frameAround, MapView } from './MapView.js';
import { Pill } from './Pill.js';
import { Loaded } from './States.js';
import { useHere } from './useHere.js';

// Closer than this, zooming in would not part them: they share a building, or a town's centre.
const SAME_SPOT_KM = 0.05;
const AROUND_HERE_KM = 1;

const styles = StyleSheet.create({
  locate: { position: 'absolute', top: space.xs, right: space.xs },
  count: { position: 'absolute', bottom: space.md, alignSelf: 'center', pointerEvents: 'none' },
});

const cornersOf = ({ bounds: { south, north, west, east } }) => [
  { lat: south, lng: west },
  { lat: north, lng: east },
];

function Markers({ path, filters, all, onPick }) {
  const { t } = useWords();
  const [frame, setFrame] = useState(() => frameAround(all.flatMap(cornersOf)));
  const [viewport, setViewport] = useState(null);
  const [here, setHere] = useState(null);
  const clusters =
    useRead(path, { ...filters, ...viewport }, { enabled: Boolean(viewport), saved: false, keepPrevious: true }).data
      ?.items ?? all;
  const [locate, locating] = useHere((point) => {
    setHere(point);
    setFrame({ ...frameAround([point], AROUND_HERE_KM), again: Date.now() });
  });

  function press(cluster) {
    if (distanceKm(...cornersOf(cluster)) < SAME_SPOT_KM) onPick(cluster.bounds);
    else setFrame({ ...frameAround(cornersOf(cluster), SAME_SPOT_KM), again: Date.now() });
  }

  const pins = clusters.map(({ count, ...cluster }) => ({
    ...cluster,
    label: t('position.count', { count }),
    ...(count > 1 && { count, tone: 'purple' }),
  }));
  return (
    <Stack grow>
      <MapView frame={frame} pins={pins} here={here} onMove={setViewport} onPinPress={press} />
      <View style={styles.locate}>
        <IconButton tone="white" icon="locate" label={t('position.centre')} disabled={locating} onPress={locate} />
      </View>
      <View style={styles.count}>
        <Pill
          tone="white"
          text={t('position.inView', { count: clusters.reduce((sum, { count }) => sum + count, 0) })}
        />
      </View>
    </Stack>
  );
}

/** Every result of a map route, clustered by viewport. A marker that cannot be parted calls `onPick(bounds)`. */
export function ClusterMap({ path, filters, onPick }) {
  return (
    <Loaded query={useRead(path, filters, { saved: !filters.q })} pad="lg">
      {({ items }) => (
        <Markers key={JSON.stringify(filters)} path={path} filters={filters} all={items} onPick={onPick} />
      )}
    </Loaded>
  );
}
