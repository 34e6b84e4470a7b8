import { distanceKm, roundedDistance, type Position } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { selectViewpoint } from '../../core/account';
import { useAppSelector, useLanguage } from '../runtime';

export function useDistanceText() {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const viewpoint = useAppSelector(selectViewpoint);

  /** "350 m" or "1,4 km" to a venue or an event, saying so when that is from the city centre. */
  const to = (position: Position): string => {
    if (!viewpoint) return '';
    const { value, unit } = roundedDistance(distanceKm(viewpoint.position, position));
    const distance = t(`distance.${unit}`, { value: value.toLocaleString(language) });
    return viewpoint.isCityCentre ? t('distance.fromCentre', { distance }) : distance;
  };

  return { to };
}
