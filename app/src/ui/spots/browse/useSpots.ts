import { BREW_METHODS, MAP_ZOOM, type BrewMethod, type Place } from '@bahane/domain';
import { intersection } from 'es-toolkit/array/intersection';
import { useState } from 'react';
import type { MapCamera } from '../../../core/places';
import { useNearbyVenues } from '../useVenues';
import { useVenueSearch } from '../useVenueSearch';

type View = { name: 'map'; focus?: MapCamera } | { name: 'list'; toSearch?: boolean };

export type Spots = ReturnType<typeof useSpots>;

/** What the map and the list share: the search, the filters and which of the two is showing. */
export function useSpots() {
  const [view, setView] = useState<View>({ name: 'map' });
  const [methods, setMethods] = useState<BrewMethod[]>([]);
  const [openNow, setOpenNow] = useState(false);
  const search = useVenueSearch();
  const query = { text: search.text, methods, openNow };
  const list = useNearbyVenues(query);

  return {
    view,
    search,
    query,
    list,
    isNarrowed: openNow || methods.length > 0 || search.text !== '',
    toggleOpenNow: () => setOpenNow(!openNow),
    chooseMethods: (chosen: BrewMethod[]) => setMethods(intersection(BREW_METHODS, chosen)),
    clear: () => {
      setMethods([]);
      setOpenNow(false);
      search.field.onChangeText('');
    },
    showList: () => setView({ name: 'list' }),
    showSearch: () => setView({ name: 'list', toSearch: true }),
    showMap: () => {
      const centre = search.text ? list.items?.[0]?.position : undefined;
      setView({ name: 'map', focus: centre && { centre, zoom: MAP_ZOOM.district } });
    },
    showPlace: ({ position, kind }: Place) => {
      search.field.onChangeText('');
      setView({ name: 'map', focus: { centre: position, zoom: MAP_ZOOM[kind] } });
    },
  };
}
