import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { LOOPBACK } from './ports';

/** Serves HTTP until the returned function is called. */
export async function serve(listener: RequestListener, port: number, host = LOOPBACK) {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
