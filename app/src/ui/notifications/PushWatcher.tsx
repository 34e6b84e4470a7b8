import { useLinkTo } from '@react-navigation/native';
import { attempt } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { watchPushes } from '../../core/notifications';
import { showToast } from '../design';
import { useAppDispatch, usePorts } from '../runtime';

/** Opens the screen of a tapped push, and shows as a toast one that arrives in front. */
export function PushWatcher() {
  const { t } = useTranslation('notifications');
  const { push } = usePorts();
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();

  useEffect(() => void push.nameChannels((group) => t(`group.${group}`)), [push, t]);

  useEffect(() => {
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
  }, [dispatch, linkTo, push, t]);

  return null;
}
