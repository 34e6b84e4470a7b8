import { expoCamera } from '@bahane/app/src/platform/camera/expoCamera';
import { expoLocator } from '@bahane/app/src/platform/location/expoLocator';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40.6, longitude: 43.1 } })),
}));

it('finds the position without opening any dialog, and asks only when told to', async () => {
  expect(await expoLocator.permission()).toBe('undetermined');
  expect(await expoLocator.position()).toEqual({ lat: 40.6, lng: 43.1 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await expoLocator.ask()).toBe('denied');
});

it('offers to ask for the camera again for as long as the system allows it', async () => {
  jest
    .spyOn(Camera, 'getCameraPermissionsAsync')
    .mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain: true })
    .mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain: false });
  expect(await expoCamera.permission()).toBe('undetermined');
  expect(await expoCamera.permission()).toBe('denied');
});
