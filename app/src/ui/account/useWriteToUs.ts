import { Linking } from 'react-native';
import { usePorts } from '../runtime';

/** Opens a new e-mail to us. A phone without a mail app gets the address to copy. */
export function useWriteToUs() {
  const { publisher, device } = usePorts();
  return () =>
    Linking.openURL(`mailto:${publisher.email}`).catch(() => device.share(publisher.email));
}
