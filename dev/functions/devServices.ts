import { randomUUID } from 'node:crypto';
import type { Services } from '@bahane/functions/src/services';
import { smtpMailer } from '@bahane/functions/src/services/mail/smtpMailer';
import { cryptoRandom } from '@bahane/functions/src/services/random';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT } from '../addresses';
import { devClock } from '../stack/devClock';
import { tapFirestore } from '../stack/firestore/tap';
import { DEV_PUBLISHER } from '../standIns/publisher';
import { devProviders } from './devProviders';
import { fakePushService } from './fakePushService';
import { fakeStore } from './fakeStore';

/** The server's services on the emulators and the local inbox. */
export function devServices(projectId = DEV_PROJECT) {
  const { FIRESTORE_EMULATOR_HOST, SMTP_PORT } = process.env;
  if (!FIRESTORE_EMULATOR_HOST || !SMTP_PORT) throw new Error('The emulators are not running.');

  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const { settings, meter } = tapFirestore();
  db.settings(settings);

  const services: Services = {
    db,
    auth: getAuth(app),
    clock: devClock,
    random: cryptoRandom,
    mail: smtpMailer({ url: `smtp://127.0.0.1:${SMTP_PORT}`, from: 'Bahane <kod@bahane.test>' }),
    push: fakePushService(db),
    stores: { apple: fakeStore, google: fakeStore },
    providers: devProviders(),
    publisher: DEV_PUBLISHER,
    hashSecret: 'known-to-every-developer',
  };
  return { services, meter };
}
