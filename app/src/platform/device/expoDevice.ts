import { addEventListener, configure } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { Device } from '../../core/runtime';

export function expoDevice(): Device {
  // Left alone, NetInfo probes a Google host every minute; aimed at us, each probe would be billed.
  // A network that leads nowhere shows up as a failed request instead.
  configure({ reachabilityShouldRun: () => false });
  return {
    watchConnection: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    watchForeground(onChange) {
      const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
      return () => subscription.remove();
    },
    newId: randomUUID,
  };
}
