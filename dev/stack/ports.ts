import { randomInt } from 'node:crypto';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { SetupError } from './command';

export const LOOPBACK = '127.0.0.1';

async function assignPorts(next: () => Promise<number>) {
  return {
    web: await next(),
    console: await next(),
    auth: await next(),
    firestore: await next(),
    functions: await next(),
    inspector: await next(),
    smtp: await next(),
    deadEnd: await next(),
    // The Firebase CLI opens these five whether or not anything uses them.
    firestoreWebsocket: await next(),
    hub: await next(),
    logging: await next(),
    eventarc: await next(),
    tasks: await next(),
  };
}

export type Ports = Awaited<ReturnType<typeof assignPorts>>;

/** Consecutive ports, so that addresses stay the same from one start to the next. */
export function portsFrom(first: number) {
  let next = first;
  return assignPorts(async () => {
    const port = next++;
    if ((await getPort({ port, host: LOOPBACK })) === port) return port;
    throw new SetupError(
      `Port ${port} is busy. Stop what uses it, or run "npm run dev -- --port ${first + 100}".`,
    );
  });
}

const BLOCKS = { first: 10_000, size: 20, count: 1000 };

/**
 * A free block, so that stacks run side by side. It lies below the ports that the system hands out,
 * one of which another program could be given while the emulators are still starting.
 */
export const freePorts = () =>
  retry(() => portsFrom(BLOCKS.first + BLOCKS.size * randomInt(BLOCKS.count)), { retries: 20 });
