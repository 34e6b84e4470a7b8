import { approvePendingPurchase } from '../../standIns/fakeBilling';
import { setSwitches } from '../../standIns/switches';
import { Action, Choice, Row, Section } from '../controls';
import { useSwitches } from '../useSwitches';

export function MembershipPanel() {
  return (
    <Section title="Store">
      <Choice
        label="Next purchase"
        options={['success', 'cancel', 'failure', 'delay', 'pending']}
        value={useSwitches().billing}
        onChange={(billing) => setSwitches({ billing })}
      />
      <Row>
        <Action label="Approve the pending purchase" run={approvePendingPurchase} />
      </Row>
    </Section>
  );
}
