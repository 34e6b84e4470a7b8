import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { devStack } from '../addresses';

const REFRESH_MS = 2000;

/** Asks `npm run dev`, through the page around the phone, which the offline switch leaves alone. */
export async function askLauncher<Reply>(path: string, method = 'GET') {
  const { host, console: port } = devStack();
  const response = await window.parent.fetch(`http://${host}:${port}${path}`, { method });
  if (!response.ok) throw new Error('The terminal of "npm run dev" says why this failed.');
  return (await response.json()) as Reply;
}

export function useLauncher<Reply>(path: string, meanwhile: Reply) {
  const [reply, setReply] = useState(meanwhile);
  useEffect(() => {
    const refresh = () => void askLauncher<Reply>(path).then(setReply, noop);
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [path]);
  return reply;
}
