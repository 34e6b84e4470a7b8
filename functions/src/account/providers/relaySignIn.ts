import { SIGN_IN_PROVIDERS } from '@bahane/domain';
import type { Request, Response } from 'express';
import { z } from 'zod/v3';
import type { Backend } from '../../runtime';
import { seal, unseal } from './seal';

const token = z.string().regex(/^[\w-]{10,128}$/);

const fromApp = z.object({
  provider: z.enum(SIGN_IN_PROVIDERS),
  redirect_uri: z.string(),
  state: token,
  nonce: token,
  code_challenge: token,
});

const fromProvider = z.object({ state: z.string(), code: z.string().max(1024).optional() });

async function toProvider(backend: Backend, request: z.infer<typeof fromApp>) {
  const { provider, state, nonce, redirect_uri: returnTo, code_challenge: challenge } = request;
  if (!backend.providers.isAppAddress(returnTo)) return null;
  const sealed = await seal(backend, { provider, returnTo, state, nonce, challenge });
  return backend.providers[provider].authorisationUrl({ state: sealed, nonce });
}

async function backToApp(backend: Backend, parameters: unknown) {
  const { data: answer } = fromProvider.safeParse(parameters);
  const attempt = answer && (await unseal(backend, answer.state));
  if (!attempt) return null;
  const query = new URLSearchParams({ state: attempt.state });
  if (answer.code) query.set('code', await seal(backend, { ...attempt, code: answer.code }));
  else query.set('error', 'access_denied');
  return `${attempt.returnTo}?${query.toString()}`;
}

/**
 * Stands between the app and Apple or Google, neither of which will redirect to an app's own
 * scheme. The app's browser passes through twice: on the way there, and on the way back.
 */
export async function relaySignIn(backend: Backend, request: Request, response: Response) {
  const parameters: unknown = request.method === 'POST' ? request.body : request.query;
  const { data: start } = fromApp.safeParse(parameters);
  const next = await (start ? toProvider(backend, start) : backToApp(backend, parameters));
  if (next) response.set('Cache-Control', 'no-store').redirect(303, next);
  else response.status(400).type('text').send(START_OVER);
}

const START_OVER =
  'Bu bağlantı artık geçerli değil. Bahane’ye dönüp yeniden dene.\n\nThis link is no longer valid. Go back to Bahane and try again.';
