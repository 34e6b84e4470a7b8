import type { Mail } from '../../stack/inbox';
import { Section } from '../controls';
import { useLauncher } from '../launcher';

const MAILS_SHOWN = 3;

export function InboxPanel() {
  const mails = useLauncher<Mail[]>('/inbox', []).slice(0, MAILS_SHOWN);
  return (
    <Section title="Mailed codes">
      {mails.length === 0 && <p>Sign in with any e-mail address, and its code arrives here.</p>}
      {mails.map(({ receivedAt, to, code, subject }) => (
        <p key={receivedAt}>
          {code ? <code>{code}</code> : subject}
          <br />
          {to.join(', ')} at {new Date(receivedAt).toLocaleTimeString()}
        </p>
      ))}
    </Section>
  );
}
