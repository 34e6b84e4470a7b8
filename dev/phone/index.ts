import { createApp } from '@bahane/app/src/createApp';
import { keychainPersistence } from '@bahane/app/src/platform/firebase/keychainPersistence';
import { mapboxView } from '@bahane/app/src/platform/map/mapboxView';
import { phonePorts } from '@bahane/app/src/platform/phonePorts';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { devStack, functionsUrlOf } from '../addresses';
import { emulatedFirebase } from '../standIns/emulatedFirebase';
import { DEV_PUBLISHER } from '../standIns/publisher';

const mapToken: unknown = Constants.expoConfig?.extra?.BAHANE_MAPBOX_TOKEN;

// A development build: the phone's real adapters, on the emulators of `npm run dev -- --lan`.
registerRootComponent(
  createApp({
    ...emulatedFirebase(keychainPersistence).ports,
    ...phonePorts(functionsUrlOf(devStack())),
    crashes: { report: console.error },
    publisher: DEV_PUBLISHER,
    MapView: typeof mapToken === 'string' ? mapboxView(mapToken) : () => null,
  }),
);
