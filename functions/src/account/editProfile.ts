import { accountOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { changeProfile } from './changeProfile';
import { encodePhoto } from './encodePhoto';
import { storePhoto } from './storePhoto';

export const editProfile = operation(
  accountOperations.editProfile,
  async (backend, caller, { photo, home, ...fields }) => {
    const encoded = photo ? await encodePhoto(photo) : null;
    await changeProfile(backend, caller.id, ({ photoId }, change) => ({
      ...fields,
      ...home,
      photoId:
        photo === undefined ? photoId : encoded && storePhoto(backend, change, caller.id, encoded),
    }));
  },
);
