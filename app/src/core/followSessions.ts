import { openSession, type Session } from './openSession';
import type { Ports, Stop } from './runtime';

/** Keeps one session open: that of whoever is signed in. */
export function followSessions(ports: Ports, onOpen: (session: Session) => void): Stop {
  let session: Session | undefined;
  const stopWatching = ports.identity.watch((memberId) => {
    session?.close();
    session = openSession(ports, memberId);
    onOpen(session);
  });
  return () => {
    stopWatching();
    session?.close();
  };
}
