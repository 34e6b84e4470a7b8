import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { followSessions } from './core/followSessions';
import type { Session } from './core/openSession';
import { selectMemberId, type Ports } from './core/runtime';
import { startLanguage } from './ui/language/startLanguage';
import { Root } from './ui/navigation/Root';
import { holdSplash } from './ui/navigation/splash';
import { PortsContext } from './ui/runtime';

/** Adapters in, app out. */
export function createApp(ports: Ports) {
  holdSplash();
  const i18n = startLanguage();

  return function App() {
    const [session, setSession] = useState<Session>();
    useEffect(() => followSessions(ports, setSession), []);
    if (!session) return null;

    return (
      <PortsContext value={ports}>
        <I18nextProvider i18n={i18n}>
          <Provider key={selectMemberId(session.store.getState())} store={session.store}>
            <Root />
          </Provider>
        </I18nextProvider>
      </PortsContext>
    );
  };
}
