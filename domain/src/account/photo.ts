import { z } from 'zod/v3';

/** The longer edge, in pixels, of each stored size. */
export const PHOTO_EDGES = { full: 1080, thumb: 192 } as const;
export type PhotoSize = keyof typeof PHOTO_EDGES;

// The phone resizes a photo before it uploads, so real uploads stay below both.
// Larger ones could exhaust the function's memory.
export const PHOTO_MAX_PIXELS = 3_000_000;
const PHOTO_MAX_BASE64_LENGTH = 1_500_000;

export const photoUploadSchema = z.string().min(1).max(PHOTO_MAX_BASE64_LENGTH);
