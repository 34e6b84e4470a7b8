import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { LOOPBACK } from './ports';

/** Serves HTTP until the returned function is called. */
export async function serve(listener: RequestListener, port: number) {
  const server = createServer(listener).listen(port, LOOPBACK);
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
