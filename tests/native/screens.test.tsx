import { createApp } from '@bahane/app/src/createApp';
import { keychainPersistence } from '@bahane/app/src/platform/firebase/keychainPersistence';
import { productionPorts } from '@bahane/app/src/platform/productionPorts';
import { businessRoutes } from '@bahane/app/src/ui/business/routes';
import { en } from '@bahane/app/src/ui/design/strings/en';
import { tr } from '@bahane/app/src/ui/design/strings/tr';
import { screensFor } from '@bahane/app/src/ui/navigation/screens';
import { TABS } from '@bahane/app/src/ui/navigation/tabs';
import { TabsScreen } from '@bahane/app/src/ui/navigation/TabsScreen';
import { captureException } from '@sentry/react-native';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { uniqBy } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { emulatedFirebase, testLogin } from '../../dev/standIns/emulatedFirebase';
import { LISTENER_PATIENCE, SECOND_CHANCES } from '../support/patience.mts';

const ACCOUNTS = {
  guest: null,
  newcomer: 'newcomer',
  member: 'free',
  admin: 'admin',
  suspended: 'suspended',
};

const PARAMETERS = {
  ...JSON.parse(process.env.SCREEN_SUBJECTS),
  email: 'deniz@bahane.test',
  resendAt: 0,
  page: 'terms',
  gtin: '08690000000005',
};

const OWN_PARAMETERS = { Claim: { kind: 'venue', id: PARAMETERS.venueId } };

const firebase = emulatedFirebase(keychainPersistence, { name: 'emulated' });
const ports = {
  ...productionPorts({
    BAHANE_FIREBASE_PROJECT_ID: 'demo-bahane',
    BAHANE_FIREBASE_API_KEY: 'any',
    BAHANE_MAPBOX_TOKEN: 'pk.any',
    BAHANE_SENTRY_DSN: 'http://any@127.0.0.1/1',
    BAHANE_DOWNLOAD_URL: 'https://bahane.test',
    BAHANE_PUBLISHER: 'Bahane',
    BAHANE_CONTACT_EMAIL: 'merhaba@bahane.test',
  }),
  ...firebase.ports,
};
const App = createApp(ports);

configure({ asyncUtilTimeout: LISTENER_PATIENCE });
jest.retryTimes(SECOND_CHANCES, { logErrorsBeforeRetry: true });
// Each test gets a stream of its own, so that a garbled one spoils no other.
beforeEach(() => enableNetwork(firebase.connection.firestore));
afterEach(() => disableNetwork(firebase.connection.firestore));
// Replies from a real backend arrive when they will, not inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => captureException.mockClear());
afterAll(() => Promise.all(getApps().map(deleteApp)));

const inEitherLanguage = (pick) => new RegExp(`^(${pick(en)}|${pick(tr)})$`);

async function open(standing, name, parameters) {
  const uid = name in businessRoutes.screens ? 'business' : ACCOUNTS[standing];
  await (uid ? ports.identity.signIn(testLogin(uid)) : ports.identity.signOut());
  render(<App />);
  const first = ['member', 'admin'].includes(standing)
    ? TabsScreen
    : screensFor(standing)[0].component;
  const { navigation, route } = (await waitFor(() => screen.UNSAFE_getByType(first))).props;
  const isOpen = route.name === name && name !== 'Tabs';
  if (!isOpen) await act(async () => navigation.navigate(name, parameters));
}

async function expectLoaded(component) {
  await waitFor(() =>
    expect(screen.queryAllByLabelText(inEitherLanguage((words) => words.loading)).length).toBe(0),
  );
  expect(captureException.mock.calls).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
  expect(screen.queryAllByText(inEitherLanguage((words) => words.failure.title)).length).toBe(0);
}

it.each(TABS)('draws the $name tab with its data', async ({ name, component }) => {
  await open('member', 'Tabs', { screen: name });
  await expectLoaded(component);
});

const SCREENS = uniqBy(
  Object.keys(ACCOUNTS).flatMap((standing) =>
    screensFor(standing).map((route) => ({ ...route, standing })),
  ),
  ({ name }) => name,
);

it.each(SCREENS)('draws $name with its data', async ({ name, component, standing }) => {
  await open(standing, name, OWN_PARAMETERS[name] ?? PARAMETERS);
  await expectLoaded(component);
});
