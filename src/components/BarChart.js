import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { color, tone as tones } from '../constants/theme.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const HEIGHT = 22;
const BAR = { y: 6, height: 10, rx: 5 };
const CHARACTER_WIDTH = 8.5;
const THIN_BAR = { y: 19, height: 3, rx: 1.5 };

const styles = StyleSheet.create({ label: { width: '34%' }, value: { flexShrink: 0 } });

/** A bar for each `{key, label, value}`, over a thin grey one for its `compared` value. `describe(bar)` is read aloud. */
export function BarChart({ bars, tone, describe, format = String }) {
  const peak = Math.max(1, ...bars.flatMap(({ value, compared = 0 }) => [value, compared]));
  // The same for every bar, so that they share one scale.
  const valueWidth = CHARACTER_WIDTH * Math.max(3, ...bars.map(({ value }) => format(value).length));
  const widthOf = (value = 0) => `${(100 * value) / peak}%`;
  return (
    <Stack gap="xs">
      {bars.map((bar) => (
        <Row key={bar.key} accessible role="img" aria-label={describe(bar)}>
          <Text as="detail" ink="text" lines={1} style={styles.label}>
            {bar.label}
          </Text>
          <Stack grow>
            <Svg width="100%" height={HEIGHT}>
              <Rect {...BAR} width="100%" fill={tones[tone].tint} />
              <Rect {...BAR} width={widthOf(bar.value)} fill={tones[tone].ink} />
              <Rect {...THIN_BAR} width={widthOf(bar.compared)} fill={color.outline} />
            </Svg>
          </Stack>
          <Text as="control" align="right" style={[styles.value, { minWidth: valueWidth }]}>
            {format(bar.value)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
