import type { Operation, OutputOf, ParsedInputOf } from '@bahane/domain';
import type { Backend } from './backend';
import { admit, type Callers, type Credentials } from './caller';
import { parseInput } from './parseInput';
import { spendCall } from './rateLimit';

export interface ServedOperation {
  contract: Operation;
  run(backend: Backend, credentials: Credentials, input: unknown): Promise<unknown>;
}

/** Serves a contract. Its handler runs only for an admitted caller with valid input. */
export function operation<Op extends Operation>(
  contract: Op,
  handle: (
    backend: Backend,
    caller: Callers[Op['access']],
    input: ParsedInputOf<Op>,
  ) => Promise<OutputOf<Op>>,
): ServedOperation {
  return {
    contract,
    async run(backend, credentials, input) {
      const caller = await admit(backend, contract.access, credentials);
      const parsed = parseInput(contract, input);
      if (contract.rate) {
        const key = `${contract.name} ${credentials.uid ?? credentials.ip}`;
        await spendCall(backend, key, contract.rate);
      }
      return handle(backend, caller as Callers[Op['access']], parsed);
    },
  };
}
