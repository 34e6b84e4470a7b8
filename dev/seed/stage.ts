import {
  COMMON_REFUSALS,
  Refusal,
  type InputOf,
  type Operation,
  type OutputOf,
} from '@bahane/domain';
import { createServer } from '@bahane/functions/src/createServer';
import type { Services } from '@bahane/functions/src/services';
import { DEV_PROJECT } from '../addresses';
import { devServices } from '../functions/devServices';
import { addMember, type MemberSpec } from './account';

export type Stage = ReturnType<typeof openStage>;

/** A member, or just an id for someone without a Profile, or null for someone signed out. */
export type Actor = { id: string; role?: string } | null;

export const credentialsOf = (actor: Actor, ip = 'local') => ({
  uid: actor?.id ?? null,
  hasAdminClaim: actor?.role === 'admin',
  ip,
});

const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

/** The whole server in this process, on the emulators: for the seed, tests and benchmarks. */
export function openStage({
  projectId = DEV_PROJECT,
  ...overrides
}: Partial<Services> & { projectId?: string } = {}) {
  const { services, meter } = devServices(projectId);
  const server = createServer({ ...services, ...overrides });
  const { backend } = server;

  async function call<Op extends Operation>(
    actor: Actor,
    operation: Op,
    input: InputOf<Op>,
    ip?: string,
  ) {
    const credentials = credentialsOf(actor, ip);
    try {
      return overTheWire(
        await server.call(operation.name, credentials, overTheWire(input)),
      ) as OutputOf<Op>;
    } catch (error) {
      const declared = [...COMMON_REFUSALS, ...(operation.refusals ?? [])];
      if (!(error instanceof Refusal) || declared.includes(error.code)) throw error;
      throw new Error(`The contract of ${operation.name} lacks a refusal that it gave`, {
        cause: error,
      });
    }
  }

  async function wipe() {
    const { FIRESTORE_EMULATOR_HOST: firestore = '', FIREBASE_AUTH_EMULATOR_HOST: auth = '' } =
      process.env;
    const addresses = [
      `http://${firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      `http://${auth}/emulator/v1/projects/${projectId}/accounts`,
    ];
    await Promise.all(addresses.map((address) => fetch(address, { method: 'DELETE' })));
  }

  return {
    projectId,
    backend,
    db: backend.db,
    meter,
    now: () => backend.clock.now(),
    call,
    addMember: (spec?: MemberSpec) => addMember(backend, spec),
    async runJobs() {
      await server.runJobs('everyMinute');
      await server.runJobs('everyHour');
    },
    wipe,
    close: () => backend.db.terminate(),
  };
}
