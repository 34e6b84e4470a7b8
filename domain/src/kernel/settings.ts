import type { z } from 'zod/v3';

/** Parses an entry point's configuration, or fails naming every setting that is wrong. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings, z.ZodTypeDef, unknown>,
  values: unknown,
): Settings {
  const parsed = schema.safeParse(values);
  if (parsed.success) return parsed.data;
  const names = new Set(parsed.error.issues.map(({ path }) => path.join('.')));
  throw new Error(`These settings are missing or invalid: ${[...names].join(', ')}`);
}
