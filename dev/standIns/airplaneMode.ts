import type { Device } from '@bahane/app/src/core/runtime';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { readSwitches, watchSwitches } from './switches';

const isOnline = () => navigator.onLine && !readSwitches().offline;

/** Lets the console's switch cut the app's connection, as the browser's own offline mode does. */
export function withAirplaneMode(device: Device, firestore: Firestore): Device {
  const connectedFetch = window.fetch.bind(window);
  window.fetch = (...request) =>
    readSwitches().offline
      ? Promise.reject(new TypeError('Failed to fetch'))
      : connectedFetch(...request);

  const watchConnection: Device['watchConnection'] = (onChange) => {
    const report = () => onChange(isOnline());
    const events = new AbortController();
    window.addEventListener('online', report, events);
    window.addEventListener('offline', report, events);
    const stopWatching = watchSwitches(report);
    report();
    return () => {
      events.abort();
      stopWatching();
    };
  };
  // Enabling a network that is enabled already would break Firestore's listeners.
  let wasOnline = true;
  watchConnection((online) => {
    if (online !== wasOnline) void (online ? enableNetwork : disableNetwork)(firestore);
    wasOnline = online;
  });
  return { ...device, watchConnection };
}
