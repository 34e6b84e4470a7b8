import { mapValues } from 'es-toolkit';
import { z } from 'zod/v3';

const ODD_TEXTS = [
  ...['', ' ', 'unknown', 'constructor', '__proto__', 'a/b', '..', '\0\r\n'],
  // Half an emoji, letters of two code units each, and the syntax of other languages.
  ...['Kahve \ud83d', 'a𝓚𝓪𝓱𝓿𝓮 𠮷野家', '"=1+1";\\ <b>{{x}}</b> $& %s `a.b`'],
];
const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 53 - 1, 1 - 2 ** 53, 1e308, -1e308];
const WRONG_SHAPES = [
  undefined,
  null,
  true,
  false,
  [],
  [[]],
  {},
  JSON.parse('{"__proto__":{"a":1}}'),
];
const OVERSIZED = ['x'.repeat(128), 'x'.repeat(200_000), Array(6000).fill('x')];
const ODD_VALUES = [...ODD_TEXTS, ...ODD_NUMBERS, ...WRONG_SHAPES, ...OVERSIZED];

const PLAIN_VALUES = ['Kuytu-Demleme-Evi-Moda', '123456', 3, true];

/** The schemas that a value must pass, without their wrappers. A union gives its first. */
function coresOf(schema) {
  const { innerType, schema: refined, left, right, in: first, out, options } = schema._def;
  const inner = [innerType, refined, left, right, first, out, options?.[0]].filter(Boolean);
  return inner.length > 0 ? inner.flatMap(coresOf) : [schema];
}

const shapeOf = (schema) => Object.assign({}, ...coresOf(schema).map((core) => core.shape));

/** What the schema itself names: its options, and values at and just past its limits. */
function edgesOf(schema) {
  return coresOf(schema).flatMap((core) => {
    const limits = (core._def.checks ?? []).flatMap(({ value }) =>
      typeof value === 'number' ? [value - 1, value, value + 1] : [],
    );
    if (core instanceof z.ZodString) return limits.map((length) => 'ğ'.repeat(Math.abs(length)));
    return core.options ?? core.value ?? limits;
  });
}

/** An input that passes, with every optional field. `known` gives real values by field name. */
export function typicalOf(schema, known, field = '') {
  const passes = (value) => value !== undefined && schema.safeParse(value).success;
  if (passes(known[field])) return known[field];
  const [core] = coresOf(schema);
  if (core instanceof z.ZodArray) return [typicalOf(core.element, known, field.replace(/s$/, ''))];
  if (core instanceof z.ZodObject) {
    return mapValues(shapeOf(schema), (inner, name) => typicalOf(inner, known, name));
  }
  return [...PLAIN_VALUES, ...edgesOf(schema)].find(passes);
}

/** Every way to spoil one part of an input, as its path and the value to put there. */
export function* spoilersOf(schema, known, path = []) {
  for (const value of [...ODD_VALUES, ...edgesOf(schema)]) yield { path, value };
  const [core] = coresOf(schema);
  if (core instanceof z.ZodArray) yield* spoilersOf(core.element, known, [...path, 0]);
  for (const [name, inner] of Object.entries(shapeOf(schema))) {
    yield* spoilersOf(inner, known, [...path, name]);
  }
  const union = schema instanceof z.ZodNullable ? schema.unwrap() : schema;
  for (const other of union._def.options?.slice(1) ?? []) {
    for (const spoiler of spoilersOf(other, known)) {
      yield { path, value: spoiled(typicalOf(other, known), spoiler) };
    }
  }
}

export function spoiled(input, { path: [step, ...rest], value }) {
  if (step === undefined) return value;
  const inner = spoiled(input?.[step], { path: rest, value });
  return step === 0 ? [inner] : { ...input, [step]: inner };
}
