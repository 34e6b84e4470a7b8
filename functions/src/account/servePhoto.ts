import { idSchema } from '@bahane/domain';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod/v3';
import type { Backend } from '../runtime';
import { photos } from './collections';

const photoAddress = z.object({ id: idSchema, size: z.enum(['full', 'thumb']) });

// Private: a shared cache would go on serving a photo after its owner removed it.
const CACHE_FOREVER = 'private, max-age=31536000, immutable';

/** `GET photo?id=…&size=full|thumb` */
export async function servePhoto({ db }: Backend, request: Request, response: Response) {
  const { data: address } = photoAddress.safeParse(request.query);
  const bytes = address && (await photos(db).doc(address.id).get()).data()?.[address.size];
  if (bytes) response.type('webp').set('Cache-Control', CACHE_FOREVER).send(bytes);
  else response.sendStatus(404);
}
