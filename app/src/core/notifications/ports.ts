import type { NoticeGroup, PushAddress, PushContent } from '@bahane/domain';
import type { Stop } from '../runtime';

/** `undetermined` can still be asked for; `denied` changes only in the phone's settings. */
export type PushRegistration =
  { permission: 'granted'; address: PushAddress } | { permission: 'undetermined' | 'denied' };

export interface Push {
  /** Shows the system's permission dialog only when told to `ask`. */
  register(options: { ask: boolean }): Promise<PushRegistration>;
  /** Voids this phone's token and clears its tray. */
  unregister(): Promise<void>;
  /** A push that arrives while the app is in front, which the system does not show. */
  onMessage(listener: (push: PushContent) => void): Stop;
  /** A tap on a push, the one that started the app included. */
  onOpen(listener: (path: string) => void): Stop;
  /** Clears from the tray the pushes that lead to a screen. */
  dismiss(path: string): Promise<void>;
  /** Names Android's channels. They must exist before the permission is asked. */
  nameChannels(nameOf: (group: NoticeGroup) => string): Promise<void>;
}

declare module '../runtime/ports' {
  interface Ports {
    push: Push;
  }
}
