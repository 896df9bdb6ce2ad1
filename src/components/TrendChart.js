import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { color, radius, space, tone as tones } from '../constants/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const HEIGHT = 104;
const INSET = { top: 22, side: 6, bottom: 6 };
const FLOOR = HEIGHT - INSET.bottom;
const LINE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };
const DASHED = { ...LINE, stroke: color.outline, strokeDasharray: [3, 4] };

const styles = StyleSheet.create({
  drawing: { height: HEIGHT, pointerEvents: 'none' },
  dates: { pointerEvents: 'none' },
  peak: { position: 'absolute' },
  tip: {
    position: 'absolute',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.fact,
    backgroundColor: color.text,
  },
});

/** `points` are `{label, value}`, in order. `compared` holds the values of a dashed second line. A touch reads a point. */
export function TrendChart({ points, compared = [], tone, label, format = String }) {
  const fade = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(null);
  const { ink } = tones[tone];

  const values = points.map(({ value }) => value).filter((value) => value !== null);
  const others = compared.slice(0, points.length);
  const peak = Math.max(1, ...values, ...others);
  const step = (width - 2 * INSET.side) / Math.max(1, points.length - 1);
  const xOf = (index) => (points.length > 1 ? INSET.side + index * step : width / 2);
  const yOf = (value) => FLOOR - ((FLOOR - INSET.top) * value) / peak;
  const pathOf = (series) => series.map((value, index) => `${xOf(index)},${yOf(value)}`).join(' ');
  const last = values.length - 1;
  const marked = Math.min(touched ?? last, last);
  const follow = ({ nativeEvent }) => setTouched(Math.max(0, Math.round((nativeEvent.locationX - INSET.side) / step)));
  const release = () => setTouched(null);
  const dated = new Set([
    0,
    points.length > 4 || points.length === 3 ? Math.floor((points.length - 1) / 2) : 0,
    points.length - 1,
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => last >= 0}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={release}
    >
      <View style={styles.drawing}>
        {width > 0 ? (
          <Svg width={width} height={HEIGHT}>
            <Defs>
              <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={ink} stopOpacity={0.25} />
                <Stop offset="1" stopColor={ink} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Line x1={0} x2={width} y1={FLOOR} y2={FLOOR} stroke={color.divider} />
            {others.length > 1 ? <Polyline {...DASHED} points={pathOf(others)} /> : null}
            {last >= 0 ? (
              <>
                <Polygon points={`${xOf(0)},${FLOOR} ${pathOf(values)} ${xOf(last)},${FLOOR}`} fill={`url(#${fade})`} />
                <Polyline {...LINE} points={pathOf(values)} stroke={ink} strokeWidth={2.5} />
                {touched === null ? null : <Line {...DASHED} x1={xOf(marked)} x2={xOf(marked)} y1={0} y2={FLOOR} />}
                <Circle
                  cx={xOf(marked)}
                  cy={yOf(values[marked])}
                  r={5}
                  fill={ink}
                  stroke={color.card}
                  strokeWidth={2}
                />
              </>
            ) : null}
          </Svg>
        ) : null}
        {touched === null ? (
          <Text as="caption" style={styles.peak}>
            {format(peak)}
          </Text>
        ) : (
          <View style={[styles.tip, xOf(marked) < width / 2 ? { left: xOf(marked) } : { right: width - xOf(marked) }]}>
            <Text as="tag" ink="onDark">{`${points[marked].label} · ${format(values[marked])}`}</Text>
          </View>
        )}
      </View>
      <Row justify={points.length > 1 ? 'space-between' : 'center'} style={styles.dates}>
        {[...dated].map((index) => (
          <Text key={index} as="caption">
            {points[index].label}
          </Text>
        ))}
      </Row>
    </View>
  );
}
