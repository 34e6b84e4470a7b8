import { accountCore } from './account';
import { catalogueCore } from './catalogue';
import { chatCore } from './chat';
import { eventsCore } from './events';
import { matchingCore } from './matching';
import { membershipCore } from './membership';
import { moderationCore } from './moderation';
import { notificationsCore } from './notifications';
import { placesCore } from './places';
import { safetyCore } from './safety';
import { spotsCore } from './spots';
import { openStore, type Ports } from './runtime';

const CONTEXTS = [
  placesCore,
  accountCore,
  membershipCore,
  safetyCore,
  notificationsCore,
  matchingCore,
  catalogueCore,
  spotsCore,
  chatCore,
  eventsCore,
  moderationCore,
];

export type Session = ReturnType<typeof openSession>;

export function openSession(ports: Ports, memberId: string | null) {
  return openStore(CONTEXTS, ports, memberId);
}
