import { SECOND } from '../kernel';

/** A code has to be out of view this long before it counts as shown again. */
export const OUT_OF_VIEW_AFTER = 2.5 * SECOND;

/** A camera reports a code many times a second. This tells a new showing from a continuing one. */
export function trackSightings() {
  const lastSeen = new Map<string, number>();
  let inViewAtPause: string[] = [];
  const isInView = (code: string, now: number) =>
    now - (lastSeen.get(code) ?? -Infinity) < OUT_OF_VIEW_AFTER;

  function resume(now: number) {
    for (const code of inViewAtPause.splice(0)) lastSeen.set(code, now);
  }

  return {
    isNew(code: string, now: number): boolean {
      resume(now);
      const wasInView = isInView(code, now);
      lastSeen.set(code, now);
      return !wasInView;
    },
    /** Time with the camera off is not time out of view: the bag may still be there afterwards. */
    pause(now: number) {
      resume(now);
      inViewAtPause = [...lastSeen.keys()].filter((code) => isInView(code, now));
    },
    resume,
  };
}
