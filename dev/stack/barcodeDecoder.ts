import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { ROOT } from './paths';

/** In a browser expo-camera would fetch its decoder from a CDN, so the dev entry serves its own. */
export async function publishBarcodeDecoder() {
  const decoder = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(decoder, join(ROOT, 'dev/public', basename(decoder)));
}
