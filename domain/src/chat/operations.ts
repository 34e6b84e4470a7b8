import { z } from 'zod/v3';
import { photoUploadSchema } from '../account';
import { defineOperations, idSchema, perHour, returns } from '../kernel';

const messageAddress = z.object({ matchId: idSchema, id: idSchema });

export const chatOperations = defineOperations({
  /** Sending the same id again changes nothing. */
  sendPhoto: {
    access: 'member',
    input: messageAddress.extend({ photo: photoUploadSchema }),
    output: returns(),
    refusals: ['premium-photos', 'not-a-photo'],
    rate: perHour(60),
  },
  /** A message's photo as base64 WebP, for the members of its chat alone. */
  getChatPhoto: {
    access: 'member',
    input: messageAddress,
    output: returns<string>(),
  },
});
