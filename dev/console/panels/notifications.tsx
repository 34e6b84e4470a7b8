import { Fragment, useEffect, useState } from 'react';
import { receivedPushes, watchArrivals } from '../../standIns/push/tray';
import { setSwitches } from '../../standIns/switches';
import { Action, Choice, Row, Section } from '../controls';
import { useSwitches } from '../useSwitches';

const PUSHES_SHOWN = 3;

const coldStartFrom = (path: string) =>
  window.location.assign(`/?tapped=${encodeURIComponent(path)}`);

export function NotificationsPanel() {
  const { pushBanners } = useSwitches();
  const [pushes, show] = useState(receivedPushes);
  useEffect(() => watchArrivals(() => show(receivedPushes())), []);

  return (
    <Section title="Pushes">
      <Choice
        label="They arrive as if the app were"
        options={['in front', 'in the background']}
        value={pushBanners ? 'in the background' : 'in front'}
        onChange={(place) => setSwitches({ pushBanners: place === 'in the background' })}
      />
      {pushes.length === 0 && <p>What the server sends to this phone is listed here.</p>}
      {pushes.slice(0, PUSHES_SHOWN).map(({ id, title, body, path }) => (
        <Fragment key={id}>
          <p>
            <strong>{title}</strong>
            <br />
            {body}
          </p>
          <Row>
            <Action label="Open from a cold start" run={() => coldStartFrom(path)} />
          </Row>
        </Fragment>
      ))}
    </Section>
  );
}
