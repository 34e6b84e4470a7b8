import { readSettings } from '@bahane/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import type { Services } from './services';
import { smtpMailer } from './services/mail/smtpMailer';
import { cryptoRandom } from './services/random';

const secrets = z.object({
  SMTP_URL: z.string().url(),
  HASH_SECRET: z.string().min(32),
});

const settingsSchema = secrets.extend({
  MAIL_FROM: z.string().min(1),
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
    stores: {},
    hashSecret: settings.HASH_SECRET,
  };
}
