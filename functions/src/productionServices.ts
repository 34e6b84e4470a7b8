import { readSettings } from '@bahane/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { z } from 'zod/v3';
import type { Services } from './services';
import { smtpMailer } from './services/mail/smtpMailer';
import { apnsSender } from './services/push/apnsSender';
import { fcmSender } from './services/push/fcmSender';
import { phonePush } from './services/push/phonePush';
import { cryptoRandom } from './services/random';

const secrets = z.object({
  SMTP_URL: z.string().url(),
  HASH_SECRET: z.string().min(32),
  APNS_KEY: z.string().min(1),
});

const settingsSchema = secrets.extend({
  MAIL_FROM: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1),
  APNS_KEY_ID: z.string().min(1),
});

export const SECRET_NAMES = Object.keys(secrets.shape);

export function productionServices(environment: NodeJS.ProcessEnv): Services {
  const settings = readSettings(settingsSchema, environment);
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    random: cryptoRandom,
    mail: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    push: phonePush({
      ios: apnsSender({
        key: settings.APNS_KEY,
        keyId: settings.APNS_KEY_ID,
        teamId: settings.APPLE_TEAM_ID,
      }),
      android: fcmSender(getMessaging(app)),
    }),
    stores: {},
    hashSecret: settings.HASH_SECRET,
  };
}
