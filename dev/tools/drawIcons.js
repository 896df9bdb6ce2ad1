import sharp from 'sharp';
import { BRAND, MARK } from '@linteau/core/brand.js';

const stones = MARK.map(
  ({ x, y, width, height, rx }) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}"/>`,
);

/** The mark with `margin` around its 100 × 100 box. */
const picture = (margin) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" fill="${BRAND.gold}"
    viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">${stones.join('')}</svg>`),
  );

await picture(24).flatten({ background: BRAND.navy }).toFile('assets/icon.png');
// Android crops an adaptive icon to its middle two thirds.
await picture(52).toFile('assets/mark.png');
