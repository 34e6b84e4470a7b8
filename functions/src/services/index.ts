import type { Clock, Publisher } from '@bahane/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { IdentityProviders } from './identity/identityProviders';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/pushSender';
import type { Random } from './random';
import type { Stores } from './stores/stores';

/** Everything outside the server's own logic. An entry point hands these in. */
export interface Services {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  random: Random;
  mail: Mailer;
  push: PushSender;
  stores: Stores;
  providers: IdentityProviders;
  publisher: Publisher;
  /** Keys the stored hashes of sign-in codes, e-mail addresses and IP addresses. */
  hashSecret: string;
}
