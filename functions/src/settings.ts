import { z } from 'zod/v3';

const text = z.string().min(1);
const privateKey = z.string().startsWith('-----BEGIN PRIVATE KEY-----');

const secrets = z.object({
  SMTP_URL: z.string().url(),
  HASH_SECRET: z.string().min(32),
  APNS_KEY: privateKey,
  APP_STORE_KEY: privateKey,
  APPLE_SIGN_IN_KEY: privateKey,
  GOOGLE_CLIENT_SECRET: text,
});

export const SECRET_NAMES = Object.keys(secrets.shape);

export const settingsSchema = secrets.extend({
  GCLOUD_PROJECT: text,
  PUBLISHER: text,
  CONTACT_EMAIL: z.string().email(),
  DOWNLOAD_URL: z.string().url(),
  MAIL_FROM: text,
  APPLE_TEAM_ID: text,
  APNS_KEY_ID: text,
  APP_STORE_KEY_ID: text,
  APP_STORE_ISSUER_ID: text,
  APPLE_SERVICES_ID: text,
  APPLE_SIGN_IN_KEY_ID: text,
  GOOGLE_CLIENT_ID: text,
});
