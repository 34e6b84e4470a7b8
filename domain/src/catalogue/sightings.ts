export const SIGHTING_TICK_MS = 250;
/** A code has to be out of view for this many ticks before it counts as shown again. */
export const TICKS_UNTIL_OUT_OF_VIEW = 10;

/**
 * A camera reports a code many times a second; this tells a new showing from a continuing one.
 * It counts ticks, not time, so that a stopped camera or a stalled phone does not pass for the
 * bag being taken away.
 */
export function trackSightings() {
  const ticksUnseen = new Map<string, number>();
  return {
    isNew(code: string): boolean {
      const wasInView = ticksUnseen.has(code);
      ticksUnseen.set(code, 0);
      return !wasInView;
    },
    tick(): { isAnyInView: boolean } {
      for (const [code, ticks] of ticksUnseen) {
        if (ticks + 1 < TICKS_UNTIL_OUT_OF_VIEW) ticksUnseen.set(code, ticks + 1);
        else ticksUnseen.delete(code);
      }
      return { isAnyInView: ticksUnseen.size > 0 };
    },
  };
}
