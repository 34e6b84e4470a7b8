import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from './ports';

export interface Mail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, if the message holds one. */
  code: string | undefined;
  receivedAt: number;
}

/** A real SMTP server that keeps what it receives, newest first, and delivers nothing. */
export async function startInbox(port: number) {
  const messages: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.unshift({
          to: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || '',
          code: /\b\d{6}\b/.exec(text)?.[0],
          receivedAt: Date.now(),
        });
        done();
      }, done);
    },
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  server.on('error', (error) => console.warn(`Inbox: ${error.message}`));
  return { messages, stop: () => new Promise<void>((resolve) => server.close(resolve)) };
}
