import { SECOND } from '@bahane/domain';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Short enough that the member hears of a silent mail server before the app stops waiting.
const SMTP_TIMEOUT = 8 * SECOND;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
