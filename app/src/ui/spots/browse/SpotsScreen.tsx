import { SpotsList } from './SpotsList';
import { SpotsMap } from './SpotsMap';
import { useSpots } from './useSpots';

export function SpotsScreen() {
  const spots = useSpots();
  const { view } = spots;
  return view.name === 'map' ? (
    <SpotsMap spots={spots} focus={view.focus} />
  ) : (
    <SpotsList spots={spots} toSearch={view.toSearch} />
  );
}
