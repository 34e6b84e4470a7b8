import type { Place } from '@bahane/domain';
import { ListRow } from '../design';

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const isCity = place.kind === 'city';
  return (
    <ListRow
      icon={isCity ? 'map' : 'map-pin'}
      title={place.name}
      subtitle={isCity ? undefined : place.cityName}
      onPress={onPress}
    />
  );
}
