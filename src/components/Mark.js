import Svg, { Rect } from 'react-native-svg';
import { MARK } from '@linteau/core/brand.js';
import { color } from '../constants/theme.js';

export function Mark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {MARK.map((stone) => (
        <Rect key={`${stone.x} ${stone.y}`} {...stone} fill={color.accent} />
      ))}
    </Svg>
  );
}
