import { capitalize } from 'es-toolkit';
import { PERSONAS } from '../../seed/personas';
import { DEFAULT_SWITCHES } from '../../standIns/switches';
import { Action, Row, Section } from '../controls';
import { restartAs } from '../links';

export function SignInPanel() {
  return (
    <Section title="Sign in as">
      <Row>
        {Object.entries(PERSONAS).map(([kind, { id, displayName }]) => (
          <Action
            key={id}
            label={capitalize(kind)}
            detail={displayName}
            run={() => restartAs({ memberId: id, switches: DEFAULT_SWITCHES })}
          />
        ))}
        <Action
          label="New member"
          detail="Before onboarding"
          run={() => restartAs({ memberId: crypto.randomUUID() })}
        />
        <Action label="Nobody" detail="Signed out" run={() => restartAs({ memberId: null })} />
      </Row>
    </Section>
  );
}
