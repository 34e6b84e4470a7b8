import { parseBarcode, SIGHTING_TICK_MS, trackSightings, type Symbology } from '@bahane/domain';
import { useEffect, useRef, useState } from 'react';
import { useHaptics } from '../../design';
import { useIsInView } from '../../runtime';
import type { LookUp } from './useLookUp';

/** Turns the camera's stream of reports into one look-up for each showing of a bag. */
export function useLiveScan(lookUp: LookUp['lookUp']) {
  const haptics = useHaptics();
  const isRunning = useIsInView();
  const [isLocked, setLocked] = useState(false);
  const [sightings] = useState(trackSightings);
  const isFilming = useRef(false);

  useEffect(() => {
    if (!isRunning) return;
    const ticking = setInterval(() => {
      if (isFilming.current && !sightings.tick().isAnyInView) setLocked(false);
    }, SIGHTING_TICK_MS);
    return () => {
      clearInterval(ticking);
      isFilming.current = false;
      setLocked(false);
    };
  }, [isRunning, sightings]);

  function onReady() {
    isFilming.current = true;
  }

  function onCode(text: string, symbology?: Symbology) {
    const code = parseBarcode(text, symbology);
    // A misread is not the member's mistake, and the next frame is on its way.
    if (!code.valid) return;
    setLocked(true);
    if (!sightings.isNew(code.gtins[0])) return;
    haptics.play('impact');
    void lookUp(code);
  }

  return { isRunning, isLocked, onCode, onReady };
}
