import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { context, type BuildOptions } from 'esbuild';
import manifest from '../../functions/package.json';
import { ROOT } from './paths';

const { dependencies } = manifest;

export const SERVER_BUNDLING: BuildOptions = {
  bundle: true,
  platform: 'node',
  external: [...Object.keys(dependencies), 'google-gax'],
};

/** Bundles the dev entry of the functions into `folder`, as a package that the emulator can load. */
export async function bundleDevFunctions(folder: string, { watch }: { watch: boolean }) {
  const bundler = await context({
    entryPoints: [join(ROOT, 'dev/functions/index.ts')],
    outfile: join(folder, 'index.js'),
    ...SERVER_BUNDLING,
  });
  const stop = () => bundler.dispose();
  try {
    await bundler.rebuild();
  } catch (error) {
    await stop();
    throw error;
  }
  await writeFile(join(folder, 'package.json'), JSON.stringify({ main: 'index.js', dependencies }));
  if (watch) await bundler.watch();
  return stop;
}
