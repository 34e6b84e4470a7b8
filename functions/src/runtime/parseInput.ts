import { Refusal, type Operation } from '@bahane/domain';

/** Twice the largest real input. A schema would build an error for each of millions of items. */
const MAX_INPUT_VALUES = 10_000;

function holdsTooMany(input: unknown): boolean {
  const values = [input];
  for (const value of values) {
    const inner: unknown[] = value && typeof value === 'object' ? Object.values(value) : [];
    if (values.length + inner.length > MAX_INPUT_VALUES) return true;
    values.push(...inner);
  }
  return false;
}

export function parseInput(contract: Operation, input: unknown): unknown {
  if (holdsTooMany(input)) throw new Refusal('invalid-input');
  const { data, error } = contract.input.safeParse(input);
  if (error) throw new Refusal('invalid-input', { field: error.issues[0]?.path.join('.') ?? '' });
  return data;
}
