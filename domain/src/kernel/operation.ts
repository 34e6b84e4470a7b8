import type { z } from 'zod/v3';
import { DAY, HOUR } from './time';

/** Who may call: `signedIn` needs no Profile, `member` an active one, `admin` the role as well. */
export type Access = 'anyone' | 'signedIn' | 'member' | 'admin';

export interface RateLimit {
  max: number;
  windowMs: number;
}

export const perHour = (max: number): RateLimit => ({ max, windowMs: HOUR });
export const perDay = (max: number): RateLimit => ({ max, windowMs: DAY });

interface Returns<Output> {
  /** Never set: it only carries the type. */
  readonly type?: [Output];
}

/** Declares an output. Replies come from our own server, so they are typed but not parsed. */
export function returns<Output = void>(): Returns<Output> {
  return {};
}

export interface Operation {
  name: string;
  access: Access;
  input: z.ZodType<unknown, z.ZodTypeDef, unknown>;
  output: Returns<unknown>;
  /** Its own refusal codes, beside the common ones. */
  refusals?: readonly string[];
  /** Calls allowed per caller. */
  rate?: RateLimit;
}

/** What a caller sends. */
export type InputOf<Op extends Operation> = z.input<Op['input']>;
/** What the handler receives. */
export type ParsedInputOf<Op extends Operation> = z.output<Op['input']>;
export type OutputOf<Op extends Operation> = NonNullable<Op['output']['type']>[0];

type Named<Specs> = { [Name in keyof Specs]: Specs[Name] & { name: Name } };

/** Declares a context's operations. Each takes its key as its name, unique in the whole app. */
export function defineOperations<const Specs extends Record<string, Omit<Operation, 'name'>>>(
  specs: Specs,
): Named<Specs> {
  const named = Object.entries(specs).map(([name, spec]) => [name, { ...spec, name }]);
  return Object.fromEntries(named) as Named<Specs>;
}
