import { loadStoreBilling } from '../../modules/store-billing';
import { serverClock } from '../core/runtime';
import { storeBilling } from './billing/storeBilling';
import { expoCamera } from './camera/expoCamera';
import { NativeDateTimeInput } from './dates/NativeDateTimeInput';
import { expoDevice } from './device/expoDevice';
import { expoHaptics } from './device/expoHaptics';
import { expoLocator } from './location/expoLocator';
import { expoPhotoPicker } from './photos/expoPhotoPicker';
import { expoPush } from './push/expoPush';
import { relayAuthoriser } from './signIn/relayAuthoriser';
import { mmkvStorage } from './storage/mmkvStorage';

/** The ports that the phone itself serves. */
export function phonePorts(functionsUrl: string) {
  return {
    clock: serverClock(Date),
    device: expoDevice(),
    haptics: expoHaptics,
    storage: mmkvStorage(),
    locator: expoLocator,
    billing: storeBilling(loadStoreBilling()),
    push: expoPush,
    camera: expoCamera,
    DateTimeInput: NativeDateTimeInput,
    authoriser: relayAuthoriser(functionsUrl),
    photoPicker: expoPhotoPicker,
  };
}
