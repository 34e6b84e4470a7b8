import { addEventListener, configure } from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Share } from 'react-native';
import type { Device } from '../../core/runtime';

export function expoDevice(): Device {
  // Left alone, NetInfo probes a Google host every minute; aimed at us, each probe would be billed.
  // A network that leads nowhere shows up as a failed request instead.
  configure({ reachabilityShouldRun: () => false });
  return {
    watchConnection: (onChange) =>
      addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    watchForeground(onChange) {
      const subscription = AppState.addEventListener('change', (state) =>
        onChange(state === 'active'),
      );
      return () => subscription.remove();
    },
    newId: randomUUID,
    copy: setStringAsync,
    async share(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, write }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      await write((text) => file.write(text, { append: true }));
      await shareAsync(file.uri, { mimeType });
    },
    openSettings: () => Linking.openSettings(),
  };
}
