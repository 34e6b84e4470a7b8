import { useTranslation } from 'react-i18next';
import { registerDevice, selectPushPermission } from '../../core/notifications';
import type { Action } from '../design';
import { useAppDispatch, useAppSelector, usePorts } from '../runtime';

/** Whether the phone keeps pushes away, and the one step that changes it. */
export function usePushPermission() {
  const { t } = useTranslation('notifications');
  const { device } = usePorts();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  const isDenied = permission === 'denied';
  const remedy: Action = isDenied
    ? { label: t('permission.openSettings'), onPress: () => device.openSettings() }
    : { label: t('permission.turnOn'), onPress: () => dispatch(registerDevice({ ask: true })) };
  return { isMissing: isDenied || permission === 'undetermined', isDenied, remedy };
}
