import assert from 'node:assert/strict';
import { test } from 'node:test';
import { color, tone, type } from '../../src/constants/theme.js';

function luminance(hex) {
  const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [dark, light] = pair.map(luminance).sort((left, right) => left - right);
  return (light + 0.05) / (dark + 0.05);
}

test('text reaches WCAG’s 4.5:1 on every ground that it is used on', () => {
  const pairs = [
    ...Object.values(tone).flatMap(({ ink, tint }) => [
      [ink, tint],
      [ink, color.card],
      [ink, color.page],
      [color.muted, tint],
      [color.text, tint],
    ]),
    ...[color.accent, color.onDark, color.onDarkMuted, color.initials].map((ink) => [ink, color.brand]),
    [color.brand, color.divider],
  ];
  assert.deepEqual(
    pairs.filter((pair) => contrast(pair) < 4.5),
    [],
  );
  assert.ok(contrast([color.outline, color.card]) >= 3);
});

test('no text is under 11 points', () => {
  assert.equal(Math.min(...Object.values(type).map(({ fontSize }) => fontSize)), 11);
});
