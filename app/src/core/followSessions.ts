import { idSchema } from '@bahane/domain';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod/v3';
import { openSession, type Session } from './openSession';
import type { Ports, Stop } from './runtime';

const LAST_MEMBER = 'lastMember';
const lastMemberSchema = z.object({ memberId: idSchema });

/** Keeps one session open: that of whoever is signed in. */
export function followSessions(ports: Ports, onOpen: (session: Session) => void): Stop {
  let current: { memberId: string | null; session: Session } | undefined;

  function turnTo(memberId: string | null) {
    if (current?.memberId === memberId) return;
    current?.session.close();
    current = { memberId, session: openSession(ports, memberId) };
    if (memberId) ports.storage.write(LAST_MEMBER, JSON.stringify({ memberId }));
    onOpen(current.session);
  }

  // Firebase asks its server before it names the member, and on a dead network waits a minute.
  // The saved screens need not wait: requests still do, and its answer overrules this guess.
  const [, last] = attempt(() =>
    lastMemberSchema.parse(JSON.parse(ports.storage.read(LAST_MEMBER) ?? '')),
  );
  if (last) turnTo(last.memberId);

  const stopWatching = ports.identity.watch(turnTo);
  return () => {
    stopWatching();
    current?.session.close();
  };
}
