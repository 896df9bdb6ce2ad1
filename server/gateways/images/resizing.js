import sharp from 'sharp';
import { BRAND } from '@linteau/core/brand.js';
import { PHOTO_LIMITS, PHOTO_SIZES } from '@linteau/core/photos.js';
import { Refusal } from '@linteau/core/refusal.js';

// sharp calls AVIF "heif". It also reads SVG, which is a document and not a photo.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

// Each upload is seen once, so a cache would only hold memory.
sharp.cache(false);

async function orRefuse(work) {
  try {
    return await work();
  } catch (cause) {
    throw Object.assign(new Refusal('not_an_image'), { cause });
  }
}

// sharp writes no metadata unless asked, so GPS tags go no further.
const toJpeg = (bytes, side, quality = 82) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: BRAND.white })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });

export const shrink = async (bytes, { side, quality }) => (await toJpeg(bytes, side, quality)).data;

// Sizes are read from the header, before any decoding.
export async function renderPhoto(bytes) {
  const { format, width, height } = await orRefuse(() => sharp(bytes, { limitInputPixels: false }).metadata());
  if (!PHOTO_FORMATS.includes(format)) throw new Refusal('not_an_image');
  if (width * height > PHOTO_LIMITS.megapixels * 1e6) throw new Refusal('too_many_pixels', { params: PHOTO_LIMITS });

  const full = await orRefuse(() => toJpeg(bytes, PHOTO_SIZES.full));
  const thumb = await toJpeg(full.data, PHOTO_SIZES.thumb);
  return { width: full.info.width, height: full.info.height, full: full.data, thumb: thumb.data };
}
