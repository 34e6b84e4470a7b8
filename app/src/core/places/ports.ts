import type { Position } from '@bahane/domain';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Locator {
  permission(): Promise<LocationPermission>;
  /** Shows the system's question, if the system still allows one. */
  ask(): Promise<LocationPermission>;
  /** It may fail, or never answer. */
  position(): Promise<Position>;
}

declare module '../runtime/ports' {
  interface Ports {
    locator: Locator;
  }
}
