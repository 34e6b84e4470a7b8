import type { ServerContext } from '../runtime';
import { checkIn } from './checkIn';
import { createProfile } from './createProfile';
import { editProfile } from './editProfile';
import { revokeAppleTokens } from './providers/appleRevocation';
import { redeemGrant } from './providers/redeemGrant';
import { requestCode } from './requestCode';
import { setMood } from './setMood';
import { steps } from './steps';
import { tellTime } from './tellTime';
import { verifyCode } from './verifyCode';

export { barAddress } from './barredAddresses';
export { changeProfile, writeProfile } from './changeProfile';
export { photos } from './collections';
export { newProfile } from './createProfile';
export { encodePhoto } from './encodePhoto';
export { queueAppleRevocation } from './providers/appleRevocation';
export { relaySignIn } from './providers/relaySignIn';
export { readProfiles } from './readProfiles';
export { serveLegalPage } from './serveLegalPage';
export { servePhoto } from './servePhoto';

export const accountContext: ServerContext = {
  operations: [
    requestCode,
    verifyCode,
    redeemGrant,
    createProfile,
    editProfile,
    setMood,
    checkIn,
    tellTime,
  ],
  jobs: { everyHour: [revokeAppleTokens] },
  steps,
};
