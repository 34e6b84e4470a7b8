import {
  eventsOperations as operations,
  HOUR,
  NO_EVENT_FILTER,
  safetyOperations,
  type InputOf,
} from '@bahane/domain';
import { profiles } from '@bahane/functions/src/runtime';
import { range } from 'es-toolkit';
import { inventProfile, type MemberSpec } from '../../../dev/seed/account';
import { MODA } from '../../../dev/seed/events';
import { addPhone } from '../../../dev/seed/notifications';
import { useScriptedPush } from '../../support/scriptedPush';
import { outcomeOf, useStage } from '../../support/stage';

interface Named {
  id: string;
}

/** A stage with the steps that most tests of events take. */
export function useEventStage() {
  const push = useScriptedPush();
  const stage = useStage({ push });

  /** A member with a phone. `pushes` gives what that phone was sent, of one kind if asked. */
  async function addMember(spec?: MemberSpec) {
    const member = await stage.addMember(spec);
    const { token } = await addPhone(stage, member);
    const pushes = (kind?: string) =>
      push.sent.filter((sent) => sent.to.token === token && (!kind || sent.kind === kind));
    return { ...member, token, pushes };
  }

  /** Bare Profiles, written at once. */
  async function addCrowd(size: number) {
    const crowd = range(size).map((index) => inventProfile(stage.now(), { id: `guest-${index}` }));
    const batch = stage.db.batch();
    for (const member of crowd) batch.set(profiles(stage.db).doc(member.id), member);
    await batch.commit();
    return crowd;
  }

  const list = (member: Named, search: Partial<InputOf<typeof operations.listEvents>> = {}) =>
    stage.call(member, operations.listEvents, { ...NO_EVENT_FILTER, position: MODA, ...search });

  return {
    stage,
    push,
    addMember,
    addCrowd,
    list,
    titlesListed: async (...search: Parameters<typeof list>) =>
      (await list(...search)).events.map(({ title }) => title),
    hours: (from: number, to: number) => ({
      startsAt: stage.now() + from * HOUR,
      endsAt: stage.now() + to * HOUR,
    }),
    open: (member: Named, { id }: Named) =>
      stage.call(member, operations.getEvent, { eventId: id }),
    attendees: async (member: Named, { id }: Named) =>
      (await stage.call(member, operations.listAttendees, { eventId: id })).attendees,
    join: (member: Named, { id }: Named) =>
      outcomeOf(stage.call(member, operations.joinEvent, { eventId: id })),
    leave: (member: Named, { id }: Named) =>
      outcomeOf(stage.call(member, operations.leaveEvent, { eventId: id })),
    cancel: (member: Named, { id }: Named) =>
      outcomeOf(stage.call(member, operations.cancelEvent, { eventId: id })),
    block: (member: Named, { id }: Named) =>
      stage.call(member, safetyOperations.blockMember, { memberId: id }),
  };
}
