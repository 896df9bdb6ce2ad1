import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../src/components/index.js';
import { useSettled } from '../../src/lib/useSettled.js';
import { GROUND, Pins, Shapes, Towns } from './MapLayers.js';
import { projectionOf, viewOf } from './projection.js';

const TAP_PIXELS = 5;
const ZOOM_BUTTONS = { position: 'absolute', top: 4, left: 4 };

function Canvas({ size, frame, label, still, onPress, onMove, ...layers }) {
  const [moved, setMoved] = useState(null);
  const view = moved ?? viewOf(frame, size);
  const projection = projectionOf(view, size);
  const drag = useRef(null);

  const resting = useSettled(JSON.stringify(projection.bounds));
  const report = useEffectEvent((bounds) => onMove?.(JSON.parse(bounds)));
  useEffect(() => void report(resting), [resting]);

  const zoom = (factor) => setMoved({ ...view, scale: Math.min(400_000, Math.max(20, view.scale * factor)) });

  function move({ clientX, clientY, buttons }) {
    if (!drag.current || buttons === 0) return;
    const [dx, dy] = [clientX - drag.current.x, clientY - drag.current.y];
    drag.current.panned ||= Math.hypot(dx, dy) > TAP_PIXELS;
    if (drag.current.panned) setMoved({ ...view, ...drag.current.toPoint(size.width / 2 - dx, size.height / 2 - dy) });
  }

  function tap({ clientX, clientY, target, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    if (!drag.current?.panned && !target.closest('[data-pin]'))
      onPress?.(projection.toPoint(clientX - left, clientY - top));
  }

  return (
    <>
      <svg
        {...size}
        role="group"
        aria-label={label}
        data-bounds={JSON.stringify(projection.bounds)}
        style={{ background: GROUND, touchAction: 'none', userSelect: 'none' }}
        onPointerDown={({ clientX: x, clientY: y }) => (drag.current = { x, y, toPoint: projection.toPoint })}
        onPointerMove={move}
        onClick={tap}
        onWheel={({ deltaY }) => zoom(0.998 ** deltaY)}
      >
        <Towns projection={projection} />
        <Shapes projection={projection} {...layers} />
        <Pins projection={projection} {...layers} />
      </svg>
      {still ? null : (
        <View style={ZOOM_BUTTONS}>
          <IconButton tone="white" icon="add" label="Zoom +" onPress={() => zoom(2)} />
          <IconButton tone="white" icon="remove" label="Zoom −" onPress={() => zoom(0.5)} />
        </View>
      )}
    </>
  );
}

/** Stands in for react-native-maps, which has no browser version. It needs no tile service. */
export function SvgMap(props) {
  const [size, setSize] = useState(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => height > 0 && setSize({ width, height })}
    >
      {size ? <Canvas key={JSON.stringify(props.frame)} size={size} {...props} /> : null}
    </View>
  );
}
