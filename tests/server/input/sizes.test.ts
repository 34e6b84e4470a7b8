import { createHash } from 'node:crypto';
import { DECLINE_COOLDOWN, INVITE_LIFETIME, matchingOperations, PHOTO_EDGES } from '@bahane/domain';
import { encodePhoto } from '@bahane/functions/src/account';
import { parseInput } from '@bahane/functions/src/runtime/parseInput';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

const DOCUMENT_BYTES = 2 ** 20;

test('a list of a million items is refused before its schema sees it', () => {
  const { saveSkips } = matchingOperations;
  const parse = vi.spyOn(saveSkips.input, 'safeParse');
  expect(() => parseInput(saveSkips, { skipped: Array(1e6).fill(0) })).toThrow('invalid-input');
  expect(parse).not.toHaveBeenCalled();
});

test('a photo of pure noise still fits its document', async () => {
  const raw = { width: PHOTO_EDGES.full, height: PHOTO_EDGES.full, channels: 3 };
  const bytes = createHash('shake256', { outputLength: raw.width * raw.height * 3 }).digest();
  const noise = sharp(
    bytes.map((byte) => (byte % 2) * 255),
    { raw },
  );
  const { full, thumb } = await encodePhoto((await noise.png().toBuffer()).toString('base64'));
  expect(full.length + thumb.length).toBeLessThan(0.99 * DOCUMENT_BYTES);
});

test('the ties of a member who invites as fast as allowed fit their document', () => {
  const { max, windowMs } = matchingOperations.sendInvite.rate;
  // A Firebase uid with its terminator, and a number.
  const bytesPerTie = 29 + 8;
  const ties = (max * (INVITE_LIFETIME + DECLINE_COOLDOWN)) / windowMs;
  expect(ties * bytesPerTie).toBeLessThan(DOCUMENT_BYTES);
});
