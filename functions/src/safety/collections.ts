import type { BlockList, Report } from '@bahane/domain';
import { collection, type Purgeable } from '../runtime';

export const blockLists = collection<BlockList>('blockLists');

/** Per member, everyone whom a block in either direction keeps from them. No client reads it. */
export const separations = collection<{ memberIds: string[] }>('separations');

export interface StoredReport extends Report, Partial<Purgeable> {
  /** The keyed hash of the author's address, which can be barred even after they have left. */
  authorAddress?: string;
}

// Both get their `purgeAt` when the report is resolved, or its author erased.
export const reports = collection<StoredReport>('reports');
export const reportPhotos = collection<{ webp: Buffer } & Partial<Purgeable>>('reportPhotos');
