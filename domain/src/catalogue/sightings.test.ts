import { expect, it } from 'vitest';
import { TICKS_UNTIL_OUT_OF_VIEW, trackSightings } from './sightings';

/** Letters are the camera's reports and dots are ticks. Returns the codes that are looked up. */
function lookUpsOf(events) {
  const { isNew, tick } = trackSightings();
  return [...events].filter((event) => (event === '.' ? !tick() : isNew(event))).join('');
}

const away = '.'.repeat(TICKS_UNTIL_OUT_OF_VIEW);

it.each([
  ['once when it is reported 30 times in a second', 'a'.repeat(30), 'a'],
  ['once however long it stays in view', 'a..'.repeat(100), 'a'],
  ['once when the camera loses it for a moment', `a${away.slice(1)}a`, 'a'],
  ['once each when two share the view', 'abab.abab', 'ab'],
  ['again when it is shown again', `aa${away}aa`, 'aa'],
])('looks a code up %s', (_, events, lookUps) => {
  expect(lookUpsOf(events)).toBe(lookUps);
});
