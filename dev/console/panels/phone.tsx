import type { Position } from '@bahane/domain';
import { capitalize, findKey, isEqual } from 'es-toolkit';
import { setPermission, setSwitches } from '../../standIns/switches';
import { Action, Choice, Row, Section } from '../controls';
import { useSwitches } from '../useSwitches';

const POSITIONS: Record<string, Position | null> = {
  Kadıköy: { lat: 40.9869, lng: 29.0264 },
  Karaköy: { lat: 41.0245, lng: 28.9778 },
  Ankara: { lat: 39.9086, lng: 32.8606 },
  İzmir: { lat: 38.4371, lng: 27.1433 },
  Berlin: { lat: 52.4993, lng: 13.4183 },
  'No fix': null,
};

export function PhonePanel() {
  const { offline, position, permissions } = useSwitches();
  return (
    <Section title="This phone">
      <Choice
        label="Network"
        options={['online', 'offline']}
        value={offline ? 'offline' : 'online'}
        onChange={(network) => setSwitches({ offline: network === 'offline' })}
      />
      <Choice
        label="Position"
        options={Object.keys(POSITIONS)}
        value={findKey(POSITIONS, (known) => isEqual(known, position))}
        onChange={(place) => setSwitches({ position: POSITIONS[place] })}
      />
      {(['location', 'camera', 'notifications'] as const).map((name) => (
        <Choice
          key={name}
          label={`${capitalize(name)} permission`}
          options={['granted', 'denied', 'undetermined']}
          value={permissions[name]}
          onChange={(state) => setPermission(name, state)}
        />
      ))}
      <Row>
        <Action label="Restart the app" run={() => window.location.reload()} />
      </Row>
    </Section>
  );
}
