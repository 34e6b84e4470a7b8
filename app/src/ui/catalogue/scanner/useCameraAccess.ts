import { useEffect, useState } from 'react';
import type { CameraPermission } from '../../../core/catalogue';
import { selectIsInFront } from '../../../core/runtime';
import { useAppSelector, usePorts } from '../../runtime';

export type CameraAccess = CameraPermission | 'checking' | 'broken';

export function useCameraAccess() {
  const { camera } = usePorts();
  const isInFront = useAppSelector(selectIsInFront);
  const [access, setAccess] = useState<CameraAccess>('checking');
  const reportBroken = () => setAccess('broken');

  // The member may be coming back from Settings.
  useEffect(() => {
    if (isInFront) camera.permission().then(setAccess, () => setAccess('broken'));
  }, [camera, isInFront]);

  return { access, reportBroken, ask: () => camera.ask().then(setAccess, reportBroken) };
}
