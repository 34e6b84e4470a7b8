import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

/** A path under `.local`, which holds everything that development leaves behind. */
export const localPath = (...parts: string[]) => join(ROOT, '.local', ...parts);
