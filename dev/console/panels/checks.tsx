import { mapValues } from 'es-toolkit';
import type { Phone, Scenario } from '../../scenarios/scenario';
import { DEFAULT_SWITCHES } from '../../standIns/switches';
import { Action, Row, Section } from '../controls';
import { askLauncher, useLauncher } from '../launcher';
import { linkTo, restartAs } from '../links';

// Loading a check restarts the app, and the console with it.
const KEY = 'bahane.console.check';

interface Loaded {
  title: string;
  steps: string;
  phones: Record<string, Phone>;
}

/** Undoes what an earlier check may have switched. */
const afresh = (phone: Phone): Phone => ({
  ...phone,
  switches: { ...DEFAULT_SWITCHES, ...phone.switches },
});

async function load({ title, steps }: Omit<Scenario, 'load'>, position: number) {
  const phones = mapValues(
    await askLauncher<Loaded['phones']>(`/scenarios/${position}`, 'POST'),
    afresh,
  );
  sessionStorage.setItem(KEY, JSON.stringify({ title, steps, phones } satisfies Loaded));
  const [first] = Object.values(phones);
  if (first) restartAs(first);
}

export function ChecksPanel() {
  const scenarios = useLauncher<Omit<Scenario, 'load'>[]>('/scenarios', []);
  const loaded = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as Loaded | null;
  return (
    <Section title="Acceptance checks">
      <p>
        {loaded
          ? `${loaded.title}: ${loaded.steps}`
          : 'Each loads its starting state, with members of its own.'}
      </p>
      {Object.entries(loaded?.phones ?? {})
        .slice(1)
        .map(([label, phone]) => (
          <Action
            key={label}
            label={`Open ${label} in a new tab`}
            run={() => window.open(linkTo(phone), '_blank', 'noopener')}
          />
        ))}
      <Row>
        {scenarios.map((scenario, position) => (
          <Action
            key={scenario.title}
            label={`${scenario.check}. ${scenario.title}`}
            run={() => load(scenario, position)}
          />
        ))}
      </Row>
    </Section>
  );
}
