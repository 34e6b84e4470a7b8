import { expoPush } from '@bahane/app/src/platform/push/expoPush';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const system = jest.mocked(Notifications);
const pushTo = (path) => ({
  request: { identifier: `to ${path}`, content: { data: { kind: 'message', path } } },
});

it('asks only when told to, and then gives the device’s own token with its environment', async () => {
  system.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  system.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  expect(await expoPush.register({ ask: false })).toEqual({ permission: 'undetermined' });
  expect(await expoPush.register({ ask: false })).toEqual({ permission: 'denied' });
  expect(await expoPush.register({ ask: true })).toEqual({
    permission: 'granted',
    address: { token: 'device-token', platform: Platform.OS, sandbox: Platform.OS === 'ios' },
  });
});

it('opens the push that started the app and later taps, but no link that leaves the app', () => {
  const open = jest.fn();
  system.getLastNotificationResponse.mockReturnValue({ notification: pushTo('/chats/1') });
  expoPush.onOpen(open);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();

  const [tap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  tap({ notification: pushTo('https://example.test') });
  tap({ notification: pushTo('/chats/2') });
  expect(open.mock.calls).toEqual([['/chats/1'], ['/chats/2']]);
});

it('clears one chat’s pushes from the tray and leaves the others', async () => {
  system.getPresentedNotificationsAsync.mockResolvedValue([pushTo('/chats/1'), pushTo('/chats/2')]);
  await expoPush.dismiss('/chats/2');
  expect(system.dismissNotificationAsync.mock.calls).toEqual([['to /chats/2']]);
});
