import type { Position } from '@bahane/domain';

/** `undetermined` is granted when the app asks; `denied` stays denied. */
export type Permission = 'undetermined' | 'granted' | 'denied';

/** What the dev console and the journeys can change about the pretend phone. */
export interface Switches {
  offline: boolean;
  /** Null is a phone that never gets a fix. */
  position: Position | null;
  permissions: Record<'location' | 'camera' | 'notifications', Permission>;
  /** Pushes come as the phone's banners, as they do while the tab is hidden. */
  pushBanners: boolean;
  /** How the next purchase turns out. */
  billing: 'success' | 'cancel' | 'failure' | 'delay' | 'pending';
}

export const SWITCHES_KEY = 'bahane.switches';
export const SWITCHES_CHANGED = 'bahane:switches';

export const DEFAULT_SWITCHES: Switches = {
  offline: false,
  position: { lat: 40.9869, lng: 29.0264 },
  permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
  pushBanners: false,
  billing: 'success',
};

// The console and the phone frame are two windows of one tab: they share its session storage, and
// meet in the top window to hear of changes.
const tab = () => window.top ?? window;

export function readSwitches(): Switches {
  return {
    ...DEFAULT_SWITCHES,
    ...(JSON.parse(sessionStorage.getItem(SWITCHES_KEY) ?? '{}') as Partial<Switches>),
  };
}

export function setSwitches(changes: Partial<Switches>): void {
  sessionStorage.setItem(SWITCHES_KEY, JSON.stringify({ ...readSwitches(), ...changes }));
  tab().dispatchEvent(new Event(SWITCHES_CHANGED));
}

export function watchSwitches(onChange: (switches: Switches) => void): () => void {
  const notify = () => onChange(readSwitches());
  tab().addEventListener(SWITCHES_CHANGED, notify);
  return () => tab().removeEventListener(SWITCHES_CHANGED, notify);
}

export function setPermission(name: keyof Switches['permissions'], state: Permission): void {
  setSwitches({ permissions: { ...readSwitches().permissions, [name]: state } });
}

/** The system's permission dialog, answered "allow" unless it was refused before. */
export function askPermission(name: keyof Switches['permissions']): Permission {
  if (readSwitches().permissions[name] === 'undetermined') setPermission(name, 'granted');
  return readSwitches().permissions[name];
}
