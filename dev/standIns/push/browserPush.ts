import type { Push } from '@bahane/app/src/core/notifications';
import { askPermission, readSwitches } from '../switches';
import { dismissBanners, showBanner } from './banners';
import { tabToken, voidTabToken } from './sentPushes';
import { keepReceiving, watchArrivals } from './tray';

const isOutsideTheApp = () => document.hidden || readSwitches().pushBanners;

/** Shows what the server really sent. `?tapped=<path>` in the address is a cold start from a push. */
export function browserPush(): Push {
  let unopened = new URLSearchParams(window.location.search).get('tapped');
  const keepForLater = (path: string) => void (unopened = path);
  let open: (path: string) => void = keepForLater;

  void keepReceiving();
  watchArrivals((push) => {
    const isAllowed = readSwitches().permissions.notifications === 'granted';
    if (isAllowed && isOutsideTheApp()) showBanner({ ...push, onTap: () => open(push.path) });
  });

  return {
    register({ ask }) {
      const permission = ask
        ? askPermission('notifications')
        : readSwitches().permissions.notifications;
      const address = { token: tabToken(), platform: 'ios', sandbox: true } as const;
      return Promise.resolve(permission === 'granted' ? { permission, address } : { permission });
    },
    unregister() {
      voidTabToken();
      dismissBanners(() => true);
      return Promise.resolve();
    },
    onMessage: (listener) =>
      watchArrivals((push) => {
        if (!isOutsideTheApp()) listener(push);
      }),
    onOpen(listener) {
      if (unopened) listener(unopened);
      unopened = null;
      open = listener;
      return () => void (open = keepForLater);
    },
    dismiss(path) {
      dismissBanners((banner) => banner.path === path);
      return Promise.resolve();
    },
    nameChannels: () => Promise.resolve(),
  };
}
