import type { Phone } from '../scenarios/scenario';
import { setSwitches, type Switches } from '../standIns/switches';

/** An address that starts the app as this phone, in any tab. */
export function linkTo({ memberId, path = '/', switches }: Phone) {
  const address = new URL(path, window.location.origin);
  address.searchParams.set('as', memberId ?? '');
  if (switches) address.searchParams.set('switches', JSON.stringify(switches));
  return address.href;
}

export const restartAs = (phone: Phone) => window.location.assign(linkTo(phone));

export function takeSwitchesFromLink() {
  const address = new URL(window.location.href);
  const switches = address.searchParams.get('switches');
  if (!switches) return;
  setSwitches(JSON.parse(switches) as Partial<Switches>);
  address.searchParams.delete('switches');
  window.history.replaceState(null, '', address);
}
