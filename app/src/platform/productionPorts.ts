import { deployedFunctionsUrl, readSettings } from '@bahane/domain';
import { z } from 'zod/v3';
import type { Ports } from '../core/runtime';
import { sentryReporter } from './crashes/sentryReporter';
import { connectFirebase } from './firebase/connect';
import { firebasePorts } from './firebase/firebasePorts';
import { keychainPersistence } from './firebase/keychainPersistence';
import { mapboxView } from './map/mapboxView';
import { phonePorts } from './phonePorts';

const settingsSchema = z.object({
  BAHANE_FIREBASE_PROJECT_ID: z.string().min(1),
  BAHANE_FIREBASE_API_KEY: z.string().min(1),
  BAHANE_MAPBOX_TOKEN: z.string().startsWith('pk.'),
  BAHANE_SENTRY_DSN: z.string().url(),
  BAHANE_PUBLISHER: z.string().min(1),
  BAHANE_CONTACT_EMAIL: z.string().email(),
  BAHANE_DOWNLOAD_URL: z.string().url(),
});

export function productionPorts(configuration: unknown): Ports {
  const settings = readSettings(settingsSchema, configuration ?? {});
  const projectId = settings.BAHANE_FIREBASE_PROJECT_ID;
  const crashes = sentryReporter(settings.BAHANE_SENTRY_DSN);
  const firebase = connectFirebase({
    options: { projectId, apiKey: settings.BAHANE_FIREBASE_API_KEY },
    functionsUrl: deployedFunctionsUrl(projectId),
    persistence: keychainPersistence,
  });
  const publisher = {
    name: settings.BAHANE_PUBLISHER,
    email: settings.BAHANE_CONTACT_EMAIL,
    downloadUrl: settings.BAHANE_DOWNLOAD_URL,
  };
  return {
    ...firebasePorts(firebase),
    ...phonePorts(firebase.functionsUrl),
    crashes,
    publisher,
    MapView: mapboxView(settings.BAHANE_MAPBOX_TOKEN),
  };
}
