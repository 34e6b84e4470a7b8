import {
  deployedFunctionsUrl,
  readSettings,
  SIGN_IN_RELAY,
  SIGN_IN_RETURN_URL,
} from '@bahane/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { GoogleAuth } from 'google-auth-library';
import type { Services } from './services';
import { appleProvider } from './services/identity/appleProvider';
import { googleProvider } from './services/identity/googleProvider';
import { smtpMailer } from './services/mail/smtpMailer';
import { apnsSender } from './services/push/apnsSender';
import { fcmSender } from './services/push/fcmSender';
import { phonePush } from './services/push/phonePush';
import { cryptoRandom } from './services/random';
import { appStore } from './services/stores/appStore';
import { PLAY_SCOPE, playStore } from './services/stores/playStore';
import { settingsSchema } from './settings';

export function productionServices(environment: NodeJS.ProcessEnv): Services {
  const settings = readSettings(settingsSchema, environment);
  const app = initializeApp();
  const playAuth = new GoogleAuth({ scopes: PLAY_SCOPE });
  const relayUrl = `${deployedFunctionsUrl(settings.GCLOUD_PROJECT)}/${SIGN_IN_RELAY}`;
  const teamId = settings.APPLE_TEAM_ID;

  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    random: cryptoRandom,
    hashSecret: settings.HASH_SECRET,
    publisher: {
      name: settings.PUBLISHER,
      email: settings.CONTACT_EMAIL,
      downloadUrl: settings.DOWNLOAD_URL,
    },
    mail: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    push: phonePush({
      ios: apnsSender({ key: settings.APNS_KEY, keyId: settings.APNS_KEY_ID, teamId }),
      android: fcmSender(getMessaging(app)),
    }),
    stores: {
      apple: appStore({
        key: settings.APP_STORE_KEY,
        keyId: settings.APP_STORE_KEY_ID,
        issuerId: settings.APP_STORE_ISSUER_ID,
      }),
      google: playStore({ accessToken: () => playAuth.getAccessToken(), clock: Date }),
    },
    providers: {
      apple: appleProvider({
        relayUrl,
        teamId,
        clientId: settings.APPLE_SERVICES_ID,
        key: settings.APPLE_SIGN_IN_KEY,
        keyId: settings.APPLE_SIGN_IN_KEY_ID,
      }),
      google: googleProvider({
        relayUrl,
        clientId: settings.GOOGLE_CLIENT_ID,
        clientSecret: settings.GOOGLE_CLIENT_SECRET,
      }),
      isAppAddress: (address) => address === SIGN_IN_RETURN_URL,
    },
  };
}
