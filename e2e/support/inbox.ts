import { expect } from '@playwright/test';
import { devStack } from '../../dev/addresses';
import type { Mail } from '../../dev/stack/inbox';

const address = () => `http://${devStack().host}:${devStack().console}/inbox`;

/** What the server has mailed to someone, newest first. */
async function mailTo(email: string) {
  const messages = (await (await fetch(address())).json()) as Mail[];
  return messages.filter(({ to }) => to.includes(email));
}

export const inbox = {
  mailTo,
  empty: () => fetch(address(), { method: 'DELETE' }),

  /** Waits for someone's `nth` message, and gives the code in it. */
  async codeFor(email: string, nth = 1) {
    const read = async () => (await mailTo(email)).at(-nth)?.code ?? '';
    await expect.poll(read, { message: `code ${nth} reaches ${email}` }).not.toBe('');
    return read();
  },
};
