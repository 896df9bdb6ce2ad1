import { useEffect, useState } from 'react';
import { color, mapColor, tone as tones } from '../../src/constants/theme.js';
import { useSettled } from '../../src/lib/useSettled.js';
import { DISTRICTS, RIVERS } from './landmarks.js';

export const GROUND = '#E6EFE2';
const LABEL = { fontFamily: 'Inter_600SemiBold', fontSize: 11, textAnchor: 'middle' };
const PIN = 'M0 0C-4-8-12-13-12-22a12 12 0 1 1 24 0C12-13 4-8 0 0Z';
const PEOPLE_PER_KM2 = 7000;
// In degrees. A town whose centre is out of sight can still reach into view.
const MARGIN = 0.05;
const DISTRICTS_FROM_PIXELS_PER_KM = 35;

/** Towns from the server's gazetteer, each a disc of its population's size, and named where there is room. */
export function Towns({ projection: { bounds, toPixel, pixelsPerKm } }) {
  const [towns, setTowns] = useState([]);
  const { south, north, west, east } = bounds;
  const query = useSettled(
    String(
      new URLSearchParams({ south: south - MARGIN, north: north + MARGIN, west: west - MARGIN, east: east + MARGIN }),
    ),
  );
  useEffect(() => {
    fetch(`/dev/towns?${query}`)
      .then((answer) => answer.json())
      .then(setTowns, () => setTowns([]));
  }, [query]);

  const placed = [...towns, ...(pixelsPerKm > DISTRICTS_FROM_PIXELS_PER_KM ? DISTRICTS : [])].map((town) => ({
    ...town,
    at: toPixel(town),
  }));
  const crowds = (one, other) =>
    Math.abs(one.at[1] - other.at[1]) < 22 &&
    Math.abs(one.at[0] - other.at[0]) < 3.6 * (one.name.length + other.name.length);
  const named = placed.reduce((kept, town) => (kept.some((other) => crowds(town, other)) ? kept : [...kept, town]), []);
  return (
    <g aria-hidden>
      {placed.map(({ code, at, population }) => (
        <circle
          key={code}
          cx={at[0]}
          cy={at[1]}
          r={Math.max(2, pixelsPerKm * Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI))}
          fill="#EEEBE4"
        />
      ))}
      {RIVERS.map(({ km, points }) => (
        <polyline
          key={km}
          points={points.map(toPixel).join(' ')}
          fill="none"
          stroke="#BCD7EE"
          strokeWidth={km * pixelsPerKm}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      ))}
      {named.map(({ code, at, name }) => (
        <text key={code} x={at[0]} y={at[1] + 4} fill={color.muted} {...LABEL}>
          {name}
        </text>
      ))}
    </g>
  );
}

export function Shapes({ projection: { toPixel, pixelsPerKm }, areas, circles, sketch, here }) {
  const disc = (point, r, more) => (
    <circle key={`${point.lat} ${point.lng}`} cx={toPixel(point)[0]} cy={toPixel(point)[1]} r={r} {...more} />
  );
  return (
    <g fill={mapColor.areaFill} stroke={mapColor.areaLine} strokeWidth={3} strokeLinejoin="round">
      {areas.map((area, index) => (
        <polygon key={index} points={area.map(toPixel).join(' ')} />
      ))}
      {circles.map((circle) => disc(circle, circle.radiusKm * pixelsPerKm))}
      <polygon points={sketch.map(toPixel).join(' ')} strokeDasharray="6 5" />
      {sketch.map((corner) => disc(corner, 5, { fill: color.card }))}
      {here ? disc(here, 8, { fill: color.selected, stroke: color.card }) : null}
    </g>
  );
}

export function Pins({ projection: { toPixel }, pins, onPinPress }) {
  return pins.map((pin) => (
    <g
      key={pin.id}
      role={onPinPress ? 'button' : 'img'}
      aria-label={pin.label}
      data-pin
      transform={`translate(${toPixel(pin)})`}
      fill={tones[pin.tone ?? 'blue'].ink}
      cursor="pointer"
      onClick={() => onPinPress?.(pin)}
    >
      {pin.count ? (
        <circle r={17} stroke={color.card} strokeWidth={2} />
      ) : (
        <path d={PIN} stroke={color.card} strokeWidth={2} />
      )}
      {pin.count ? (
        <text y={4} fill={color.onDark} {...LABEL}>
          {pin.count}
        </text>
      ) : (
        <circle cy={-22} r={4} fill={color.card} />
      )}
    </g>
  ));
}
