import type { BlockList, Report } from '@bahane/domain';
import { collection, type Purgeable } from '../runtime';

export const blockLists = collection<BlockList>('blockLists');

/** Per member, everyone whom a block in either direction keeps from them. No client reads it. */
export const separations = collection<{ memberIds: string[] }>('separations');

// Both get their `purgeAt` when the report is resolved.
export const reports = collection<Report & Partial<Purgeable>>('reports');
export const reportPhotos = collection<{ webp: Buffer } & Partial<Purgeable>>('reportPhotos');
