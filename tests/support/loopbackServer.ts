import getPort from 'get-port';
import { afterAll } from 'vitest';
import { LOOPBACK } from '../../dev/stack/ports';
import { serve } from '../../dev/stack/serve';

/** Serves `listener` until the test file ends, and resolves to its address. */
export async function loopbackServer(listener) {
  const port = await getPort({ host: LOOPBACK });
  afterAll(await serve(listener, port));
  return `http://${LOOPBACK}:${port}`;
}
