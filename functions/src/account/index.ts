import type { ServerContext } from '../runtime';
import { checkIn } from './checkIn';
import { createProfile } from './createProfile';
import { editProfile } from './editProfile';
import { requestCode } from './requestCode';
import { setMood } from './setMood';
import { steps } from './steps';
import { verifyCode } from './verifyCode';

export { changeProfile, writeProfile } from './changeProfile';
export { photos } from './collections';
export { newProfile } from './createProfile';
export { readProfiles } from './readProfiles';
export { servePhoto } from './servePhoto';

export const accountContext: ServerContext = {
  operations: [requestCode, verifyCode, createProfile, editProfile, setMood, checkIn],
  steps,
};
