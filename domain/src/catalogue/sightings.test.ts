import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { MINUTE, SECOND } from '../kernel';
import { OUT_OF_VIEW_AFTER, trackSightings } from './sightings';

it('counts a code once, however often and long the camera reports it', () => {
  const { isNew } = trackSightings();
  expect(range(0, 10 * SECOND, 33).filter((at) => isNew('a', at))).toEqual([0]);
});

it('counts each of two codes in one view once', () => {
  const { isNew } = trackSightings();
  expect([...'ababab'].filter((code, at) => isNew(code, at))).toEqual(['a', 'b']);
});

it('ignores a bag that is still there after a pause, and scans it when it is shown again', () => {
  const { isNew, pause, resume } = trackSightings();
  isNew('a', 0);
  pause(100);
  resume(MINUTE);
  expect(isNew('a', MINUTE + 300)).toBe(false);
  expect(isNew('a', MINUTE + 300 + OUT_OF_VIEW_AFTER)).toBe(true);
});

it('scans another bag at once after a pause', () => {
  const { isNew, pause } = trackSightings();
  isNew('a', 0);
  pause(100);
  expect(isNew('b', MINUTE)).toBe(true);
});
