import { BRAND } from '@linteau/core/brand.js';

/** Raw colours under named roles. Text colours reach 4.5:1 on the grounds that they are used on. */
export const color = {
  brand: BRAND.navy,
  night: BRAND.night,
  accent: BRAND.gold,
  text: BRAND.ink,
  muted: BRAND.slate,
  page: BRAND.page,
  card: BRAND.white,
  recess: BRAND.recess,
  divider: BRAND.divider,
  outline: '#8290A4',
  selected: '#3B58FE',
  onDark: BRAND.white,
  onDarkMuted: '#AFB6CE',
  initials: '#AFD2FA',
  abyss: '#050818',
  scrim: 'rgba(15, 23, 42, 0.62)',

  glass: 'rgba(255, 255, 255, 0.12)',
  clear: 'transparent',
};

/** Every icon and status is a hue on its own pale tint. */
export const tone = {
  navy: { ink: BRAND.navy, tint: BRAND.recess },
  white: { ink: BRAND.navy, tint: BRAND.white },
  grey: { ink: BRAND.slate, tint: BRAND.recess },
  blue: { ink: color.selected, tint: '#E8EEFF' },
  green: { ink: '#2E7D32', tint: '#E8F5E9' },
  orange: { ink: '#C54600', tint: '#FFF3E0' },
  red: { ink: '#CC2121', tint: '#FEE2E2' },
  teal: { ink: '#007A87', tint: '#E0F7FA' },
  purple: { ink: '#7B1FA2', tint: '#F3E5F5' },
  gold: { ink: '#86663B', tint: '#F5ECDD' },
};

export const mapColor = { areaLine: color.selected, areaFill: 'rgba(59, 88, 254, 0.16)' };

export const space = { none: 0, hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 28, wide: 32 };
export const radius = {
  fact: 6,
  mini: 8,
  small: 10,
  field: 12,
  card: 14,
  panel: 16,
  tile: 18,
  sheet: 26,
  entrance: 36,
  round: 999,
};
export const size = { touch: 44, control: 48, tabBar: 64, hero: 230, map: 210, thumb: 96 };
export const opacity = { pressed: 0.7, disabled: 0.5 };

export const shadow = {
  card: '0 4px 12px rgba(184, 196, 214, 0.28)',
  light: '0 2px 6px rgba(184, 196, 214, 0.3)',
  heavy: '0 8px 20px rgba(15, 24, 56, 0.18)',
  upward: '0 -4px 16px rgba(132, 146, 166, 0.14)',
};

const style = (fontSize, lineHeight, weight, more) => ({
  fontSize,
  lineHeight,
  fontFamily: `Inter_${weight}`,
  ...more,
});

export const type = {
  display: style(34, 42, '800ExtraBold', { letterSpacing: -0.5 }),
  headline: style(26, 32, '800ExtraBold', { letterSpacing: -0.4 }),
  figure: style(22, 28, '800ExtraBold', { letterSpacing: -0.3 }),
  title: style(19, 26, '800ExtraBold', { letterSpacing: -0.2 }),
  section: style(17, 22, '800ExtraBold', { letterSpacing: -0.2 }),
  name: style(15, 20, '700Bold'),
  input: style(15, 20, '500Medium'),
  body: style(14, 21, '400Regular'),
  strong: style(14, 20, '600SemiBold'),
  control: style(13, 18, '700Bold'),
  detail: style(13, 18, '500Medium'),
  label: style(12, 16, '600SemiBold'),
  caption: style(12, 16, '500Medium'),
  tag: style(11, 15, '700Bold'),
  eyebrow: style(11, 15, '700Bold', { letterSpacing: 0.6, textTransform: 'uppercase' }),
};
