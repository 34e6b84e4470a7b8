import type { Position } from '@bahane/domain';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { locateDevice } from '../../../core/places';
import { IconButton, showToast } from '../../design';
import { useAppDispatch, usePorts } from '../../runtime';

export function LocateButton({ onFound }: { onFound: (position: Position) => void }) {
  const { t } = useTranslation('places');
  const dispatch = useAppDispatch();
  const { device } = usePorts();
  const [busy, run] = useTransition();

  const locate = async () => {
    const fix = await dispatch(locateDevice({ ask: true }));
    if (fix.status === 'found') return onFound(fix.position);
    const settings = { label: t('map.settings'), onPress: () => device.openSettings() };
    showToast(t(`map.${fix.status}`), { action: fix.status === 'denied' ? settings : undefined });
  };

  return (
    <IconButton
      icon="crosshair"
      variant="overlay"
      label={t('map.locate')}
      busy={busy}
      onPress={() => run(locate)}
    />
  );
}
