import { locateCity } from '@bahane/domain';
import { useState } from 'react';
import { locateDevice } from '../../../core/places';
import { useSheet } from '../../design';
import { useAppDispatch } from '../../runtime';
import { useAnswer } from './profileForm';

/** Finds the member's city from their position. Whatever prevents that leads to the city list. */
export function useHomeFinder() {
  const dispatch = useAppDispatch();
  const home = useAnswer('home');
  const cityList = useSheet();
  const [isLocating, setIsLocating] = useState(false);
  const [obstacle, setObstacle] = useState<'denied' | 'unavailable' | 'abroad'>();

  const locate = async () => {
    setObstacle(undefined);
    setIsLocating(true);
    const fix = await dispatch(locateDevice({ ask: true }));
    setIsLocating(false);
    const city = fix.status === 'found' ? locateCity(fix.position) : null;
    if (city) return home.onChange({ cityId: city.id, district: city.district });
    setObstacle(fix.status === 'found' ? 'abroad' : fix.status);
    cityList.show();
  };

  return { home, cityList, isLocating, obstacle, locate };
}
