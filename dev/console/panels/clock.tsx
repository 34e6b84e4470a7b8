import { DAY, HOUR, startOfIstanbulDay } from '@bahane/domain';
import { Action, Row, Section } from '../controls';
import { askLauncher, useLauncher } from '../launcher';

const NOON = 12 * HOUR;
const nextNoon = (now: number) => startOfIstanbulDay(now - NOON) + DAY + NOON;

/** The app takes the server's time when it starts. */
async function moveTo(epochMs: number) {
  await askLauncher(`/clock/${epochMs}`, 'POST');
  window.location.reload();
}

export function ClockPanel() {
  const now = useLauncher<number | null>('/clock', null);
  if (now === null) return null;
  const time = new Date(now).toLocaleString('en-GB', {
    timeZone: 'Europe/Istanbul',
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (
    <Section title="The server’s clock">
      <p>{time} in İstanbul</p>
      <Row>
        <Action label="Add an hour" run={() => moveTo(now + HOUR)} />
        <Action label="Skip to noon" run={() => moveTo(nextNoon(now))} />
        <Action label="Real time" run={() => moveTo(Date.now())} />
      </Row>
    </Section>
  );
}
