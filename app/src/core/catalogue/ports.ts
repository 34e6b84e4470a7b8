import type { Symbology } from '@bahane/domain';
import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface PreviewProps {
  torch: boolean;
  onReady: () => void;
  /** Called again and again for as long as a code is in view. */
  onCode: (text: string, symbology?: Symbology) => void;
  /** There is no camera, or another app holds it. */
  onFailure: () => void;
}

export interface Camera {
  permission(): Promise<CameraPermission>;
  ask(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs for as long as it is mounted. */
  Preview: ComponentType<PreviewProps>;
}

declare module '../runtime/ports' {
  interface Ports {
    camera: Camera;
  }
}
