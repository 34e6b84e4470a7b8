import { randomUUID } from 'node:crypto';
import { escape } from 'es-toolkit';
import express from 'express';
import { UnsecuredJWT } from 'jose';

type Fields = Record<string, string>;

const hidden = (fields: Fields) =>
  Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`)
    .join('');

const page = (body: string) =>
  `<!doctype html><title>Stand-in provider</title><body style="font: 16px system-ui; margin: 3rem">${body}`;

const approvals = new Map<string, Fields>();
const revoked: string[] = [];

/** Stands for Apple and Google: an OpenID provider that vouches for any address typed into it. */
export const identityProvider = express
  .Router()
  .use(express.urlencoded({ extended: false }))
  .get('/authorise', ({ query }, response) => {
    response.send(
      page(`<h1>Stand-in for Apple and Google</h1><form method="post" action="answer">${hidden(query as Fields)}
        <label>E-mail <input name="email" value="someone@gmail.com"></label>
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="cancel">Cancel</button></form>`),
    );
  })
  .post('/answer', (request, response) => {
    const form = request.body as Fields;
    const { redirect_uri: relay = '', state = '' } = form;
    const code = randomUUID();
    approvals.set(code, form);
    const answer: Fields =
      form.decision === 'allow' ? { state, code } : { state, error: 'user_cancelled_authorize' };
    if (form.response_mode !== 'form_post')
      return response.redirect(303, `${relay}?${new URLSearchParams(answer).toString()}`);
    response.send(
      page(
        `<form method="post" action="${escape(relay)}">${hidden(answer)}</form><script>document.forms[0].submit()</script>`,
      ),
    );
  })
  .post('/token', (request, response) => {
    const {
      code = '',
      client_id: aud,
      redirect_uri: relay,
      client_secret: secret,
    } = request.body as Fields;
    const approval = approvals.get(code);
    approvals.delete(code);
    if (!secret || !approval || approval.client_id !== aud || approval.redirect_uri !== relay) {
      return void response.status(400).json({ error: 'invalid_grant' });
    }
    const { email = '', nonce } = approval;
    const claims = {
      iss: 'stand-in',
      aud,
      sub: `subject-of-${email}`,
      email,
      email_verified: true,
      nonce,
    };
    response.json({
      id_token: new UnsecuredJWT(claims).encode(),
      refresh_token: `refresh-${email}`,
    });
  })
  .post('/revoke', (request, response) => {
    revoked.push((request.body as Fields).token ?? '');
    response.end();
  })
  .get('/revoke', (_request, response) => {
    response.json(revoked);
  });
