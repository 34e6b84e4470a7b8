import { createHmac } from 'node:crypto';
import type { Services } from '../services';

/** A keyed hash: it can be stored and compared, but not guessed back without the secret. */
export function fingerprint({ hashSecret }: Services, ...parts: string[]): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex');
}
