import { serverClock, type Ports } from '@bahane/app/src/core/runtime';
import { expoDevice } from '@bahane/app/src/platform/device/expoDevice';
import { expoPhotoPicker } from '@bahane/app/src/platform/photos/expoPhotoPicker';
import { relayAuthoriser } from '@bahane/app/src/platform/signIn/relayAuthoriser';
import { noop } from 'es-toolkit';
import { browserSessionPersistence } from 'firebase/auth';
import { withAirplaneMode } from './standIns/airplaneMode';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { browserSystem } from './standIns/browserSystem';
import { emulatedFirebase } from './standIns/emulatedFirebase';
import { fakeBilling } from './standIns/fakeBilling';
import { withLinkLogin } from './standIns/linkLogin';
import { LibreMapView } from './standIns/map/LibreMapView';
import { DEV_PUBLISHER } from './standIns/publisher';
import { browserPush } from './standIns/push/browserPush';
import { countingReads } from './standIns/readCounter';
import { switchedLocator } from './standIns/switchedLocator';
import { tabStorage } from './standIns/tabStorage';
import { webcam } from './standIns/webcam/webcam';

/** The real adapters wherever a browser can run them, and stand-ins for the rest. */
export function browserPorts(): Ports {
  const { connection, ports } = emulatedFirebase(browserSessionPersistence);
  const clock = serverClock(Date);
  return {
    ...ports,
    identity: withLinkLogin(ports.identity),
    documents: countingReads(ports.documents),
    clock,
    device: withAirplaneMode({ ...expoDevice(), ...browserSystem }, connection.firestore),
    haptics: { play: noop },
    storage: tabStorage,
    crashes: { report: (error) => reportError(error) },
    publisher: DEV_PUBLISHER,
    locator: switchedLocator,
    billing: fakeBilling(clock),
    push: browserPush(),
    MapView: LibreMapView,
    camera: webcam(),
    DateTimeInput: BrowserDateTimeInput,
    authoriser: relayAuthoriser(connection.functionsUrl, `${window.location.origin}/sign-in`),
    photoPicker: expoPhotoPicker,
  };
}
