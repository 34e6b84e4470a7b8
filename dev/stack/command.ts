import { parseArgs } from 'node:util';
import { mapValues } from 'es-toolkit';
import type { z } from 'zod/v3';

/** A problem that the developer can fix, told in one line and without a stack trace. */
export class SetupError extends Error {}

const isBadArgument = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

/** Runs the body of an npm script, and ends the process when it is done. */
export function runCommand(main: () => Promise<unknown>) {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof SetupError || isBadArgument(error) ? error.message : error);
      process.exit(1);
    },
  );
}

/** Reads `--name value` flags as the schema describes them, or lists them for `--help`. */
export function readFlags<Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) {
  const shape: z.ZodRawShape = schema.shape;
  if (process.argv.includes('--help')) {
    for (const [name, { description = '' }] of Object.entries(shape))
      console.log(`--${name}  ${description}`);
    process.exit();
  }
  const { values } = parseArgs({ options: mapValues(shape, () => ({ type: 'string' }) as const) });
  const flags = schema.safeParse(values);
  if (flags.success) return flags.data;
  throw new SetupError(
    flags.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join('\n'),
  );
}
