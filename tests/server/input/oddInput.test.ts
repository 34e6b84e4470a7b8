import { Refusal } from '@bahane/domain';
import { OPERATIONS } from '@bahane/functions/src/createServer';
import * as rateLimit from '@bahane/functions/src/runtime/rateLimit';
import { forEachAsync, partition, uniqBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { useStage } from '../../support/stage';
import { spoiled, spoilersOf, typicalOf } from './inputsOf';
import { addRealValues } from './realValues';

const stage = useStage({ mail: { send: async () => {} } });

/** These take away what other operations need, so they go last. */
const DESTRUCTIVE = /^(block|unmatch|cancel|remove|release|resolve|delete)/;
const OPERATIONS_AT_ONCE = 6;

async function faultsOf(contract, { caller, known, unusedFor }) {
  const typical = typicalOf(contract.input, known);
  if (!contract.input.safeParse(typical).success) return [`${contract.name} needs a real value`];

  const cases = [...spoilersOf(contract.input, known)].map((spoiler) => ({
    spoiler,
    parsed: contract.input.safeParse(spoiled(typical, spoiler)),
  }));
  // The schema has judged them all. The server gets each that passed, and one per field that did not.
  const distinct = uniqBy(cases, ({ spoiler, parsed }) =>
    parsed.success ? JSON.stringify(parsed.data) : spoiler.path[0],
  );
  const faults = [];
  for (const { spoiler, parsed } of distinct) {
    const base = { ...typical, ...(parsed.success && (await unusedFor(contract.name))) };
    const error = await stage.call(caller, contract, spoiled(base, spoiler)).then(
      () => null,
      (thrown) => thrown,
    );
    const isRight = parsed.success
      ? !error || error instanceof Refusal
      : error?.code === 'invalid-input';
    const value = JSON.stringify([spoiler.value]).slice(0, 80);
    if (!isRight) faults.push(`${contract.name} ${spoiler.path.join('.')} ${value}: ${error}`);
  }
  return faults;
}

test('every operation answers odd input with a reply or a coded refusal', async () => {
  // A rate limit would answer in the handlers' place.
  vi.spyOn(rateLimit, 'spendCall').mockResolvedValue();
  const world = await addRealValues(stage);
  const faults = [];
  const tryOut = async ({ contract }) => void faults.push(...(await faultsOf(contract, world)));
  const [last, first] = partition(OPERATIONS, ({ contract }) => DESTRUCTIVE.test(contract.name));
  await forEachAsync(first, tryOut, { concurrency: OPERATIONS_AT_ONCE });
  for (const operation of last) await tryOut(operation);
  expect(faults).toEqual([]);
  expect(rateLimit.spendCall).toHaveBeenCalled();
});
