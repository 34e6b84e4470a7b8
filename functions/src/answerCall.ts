import { Refusal } from '@bahane/domain';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod/v3';
import type { Server } from './createServer';
import type { Credentials } from './runtime';

const envelope = z.object({ operation: z.string(), input: z.unknown() });

function credentialsOf({ auth, rawRequest }: CallableRequest<unknown>): Credentials {
  // Google's front end appends the peer's address; earlier entries are the caller's own claims.
  const peer = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    uid: auth?.uid ?? null,
    hasAdminClaim: auth?.token.role === 'admin',
    ip: peer ?? rawRequest.socket.remoteAddress ?? '',
  };
}

/** Carries one callable request to its operation, and a refusal back with its code. */
export async function answerCall(server: Server, request: CallableRequest<unknown>) {
  try {
    const { data } = envelope.safeParse(request.data);
    if (!data) throw new Refusal('invalid-input');
    return await server.call(data.operation, credentialsOf(request), data.input);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, details } = error;
    throw new HttpsError('failed-precondition', code, { code, details });
  }
}
