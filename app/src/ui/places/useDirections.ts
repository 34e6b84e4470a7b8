import type { Position } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from '../design';

/** An action that opens the way to a position in the phone's own maps app. */
export function useDirections({ lat, lng }: Position) {
  const { t } = useTranslation('places');
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
  });
  const onPress = () =>
    Linking.openURL(url).catch(() => showToast(t('directions.failed'), { tone: 'danger' }));
  return { label: t('directions.label'), icon: 'navigation', onPress } as const;
}
