import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locator } from '../../core/places';

export const expoLocator: Locator = {
  permission: async () => (await getForegroundPermissionsAsync()).status,
  ask: async () => (await requestForegroundPermissionsAsync()).status,
  async position() {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      // Android would otherwise open a dialog each time the app comes to the front.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
