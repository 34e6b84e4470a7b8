import { OUT_OF_VIEW_AFTER, parseBarcode, trackSightings, type Symbology } from '@bahane/domain';
import { useIsFocused } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { selectIsInFront } from '../../../core/runtime';
import { useHaptics } from '../../design';
import { useAppSelector, usePorts } from '../../runtime';
import type { LookUp } from './useLookUp';

/** Turns the camera's stream of reports into one look-up for each showing of a bag. */
export function useLiveScan(lookUp: LookUp['lookUp']) {
  const { clock } = usePorts();
  const haptics = useHaptics();
  const isInFront = useAppSelector(selectIsInFront);
  const isRunning = useIsFocused() && isInFront;
  const [isLocked, setLocked] = useState(false);
  const [sightings] = useState(trackSightings);
  const [unlockWhenGone] = useState(() => debounce(() => setLocked(false), OUT_OF_VIEW_AFTER));

  useEffect(() => unlockWhenGone.cancel, [unlockWhenGone]);
  useEffect(() => {
    if (!isRunning) sightings.pause(clock.now());
  }, [isRunning, sightings, clock]);

  function onCode(text: string, symbology?: Symbology) {
    const code = parseBarcode(text, symbology);
    // A misread is not the member's mistake, and the next frame is on its way.
    if (!code.valid) return;
    setLocked(true);
    unlockWhenGone();
    if (!sightings.isNew(code.gtins[0], clock.now())) return;
    haptics.play('impact');
    void lookUp(code);
  }

  return { isRunning, isLocked, onCode, onReady: () => sightings.resume(clock.now()) };
}
