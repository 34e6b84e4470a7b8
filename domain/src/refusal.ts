import type { accountOperations } from './account';
import type { adsOperations } from './ads';
import type { businessOperations } from './business';
import type { catalogueOperations } from './catalogue';
import type { chatOperations } from './chat';
import type { eventsOperations } from './events';
import type { matchingOperations } from './matching';
import type { membershipOperations } from './membership';
import type { moderationOperations } from './moderation';
import type { notificationsOperations } from './notifications';
import type { safetyOperations } from './safety';
import type { spotsOperations } from './spots';

/** Any operation can answer with these. */
export const COMMON_REFUSALS = [
  'signed-out',
  'no-profile',
  'suspended',
  'forbidden',
  'invalid-input',
  'rate-limited',
  'not-found',
] as const;

type Contract =
  | typeof accountOperations
  | typeof membershipOperations
  | typeof safetyOperations
  | typeof notificationsOperations
  | typeof matchingOperations
  | typeof catalogueOperations
  | typeof spotsOperations
  | typeof chatOperations
  | typeof eventsOperations
  | typeof businessOperations
  | typeof adsOperations
  | typeof moderationOperations;

type OperationsOf<Operations> = Operations extends unknown ? Operations[keyof Operations] : never;
type CodesOf<Op> = Op extends { refusals: readonly (infer Code)[] } ? Code : never;

export type RefusalCode = (typeof COMMON_REFUSALS)[number] | CodesOf<OperationsOf<Contract>>;

/** Values for the message that the member reads, such as the tries left. */
export type RefusalDetails = Record<string, string | number>;

/** The server's final, coded "no". Unlike a failure, trying again will not change it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
    this.name = 'Refusal';
  }
}
