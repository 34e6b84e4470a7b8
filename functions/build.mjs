// Writes the package that `firebase deploy` uploads. Cloud Build knows nothing of the workspace, so
// all but the `dependencies` is bundled, and the manifest pins those to the versions tested here.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { mapValues } from 'es-toolkit';

process.chdir(import.meta.dirname);
const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));
const { name, dependencies } = await readJson('package.json');
const { packages } = await readJson('../package-lock.json');

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/index.ts'],
  outfile: 'dist/index.js',
  absWorkingDir: import.meta.dirname,
  bundle: true,
  platform: 'node',
  sourcemap: true,
  external: Object.keys(dependencies),
});

const manifest = {
  name,
  private: true,
  main: 'index.js',
  dependencies: mapValues(
    dependencies,
    (_, library) => packages[`node_modules/${library}`].version,
  ),
};
await writeFile('dist/package.json', JSON.stringify(manifest, null, 2));
