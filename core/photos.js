import { z } from 'zod';

export const PHOTO_LIMITS = { megabytes: 20, megapixels: 50, perProperty: 60 };

/** The longest side, in pixels, of a stored photo and of its thumbnail. */
export const PHOTO_SIZES = { full: 2048, thumb: 720 };

export const mediaKey = z.string().regex(/^[0-9a-f]{32}$/);
