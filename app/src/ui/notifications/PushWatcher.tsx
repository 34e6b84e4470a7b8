import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { attempt } from 'es-toolkit/util/attempt';
import { noop } from 'es-toolkit/function/noop';
import { use, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { watchPushes } from '../../core/notifications';
import { showToast } from '../design';
import { useAppDispatch, usePorts } from '../runtime';

/** At a cold start this component's effects run before the navigator takes actions. */
function useIsNavigationReady(): boolean {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onReady) => container?.addListener('ready', onReady) ?? noop,
    () => container?.isReady() ?? false,
  );
}

/** Opens the screen of a tapped push, and shows as a toast one that arrives in front. */
export function PushWatcher() {
  const { t } = useTranslation('notifications');
  const { push } = usePorts();
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const isReady = useIsNavigationReady();

  useEffect(() => void push.nameChannels((group) => t(`group.${group}`)), [push, t]);

  useEffect(() => {
    if (!isReady) return;
    // A push can outlive its screen, as when a moderator has lost the role.
    const open = (path: string) => attempt(() => linkTo(path));
    const stops = [
      push.onOpen(open),
      dispatch(
        watchPushes(({ title, body, path }) =>
          showToast(body, {
            title,
            icon: 'bell',
            action: { label: t('open'), onPress: () => open(path) },
          }),
        ),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [dispatch, isReady, linkTo, push, t]);

  return null;
}
