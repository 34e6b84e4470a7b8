import { distanceKm, isFeatured, snapToGrid, VENUE_REACH_KM, type Position } from '@bahane/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import type { MapRegion } from '../../../core/places';
import { spotsApi } from '../../../core/spots';
import type { MapPin } from '../../places';
import { useIsOnline, useNow } from '../../runtime';
import type { Spots } from './useSpots';

/** Pins are fetched this far beyond the screen, so that a small pan needs no request. */
const MARGIN_KM = 1.5;

interface Area {
  position: Position;
  radiusKm: number;
}

const reachOf = ({ centre, northEast }: MapRegion) => distanceKm(centre, northEast);

const areaAround = (region: MapRegion): Area => ({
  position: snapToGrid(region.centre),
  radiusKm: Math.min(VENUE_REACH_KM, Math.ceil(reachOf(region) + MARGIN_KM)),
});

const covers = ({ position, radiusKm }: Area, region: MapRegion) =>
  distanceKm(position, region.centre) + reachOf(region) <= radiusKm;

export function useSpotsMap({ query, list, isNarrowed }: Spots) {
  const now = useNow();
  const isOnline = useIsOnline();
  const [area, setArea] = useState<Area>();
  // A choice ends with the filters that it was made under: the next ones may leave it out.
  const [choice, setChoice] = useState<{ pin: MapPin | null; query: typeof query }>();
  if (choice && !isEqual(choice.query, query)) setChoice(undefined);
  const { data, currentData, isError, refetch } = spotsApi.useVenuePinsQuery(
    area ? { ...query, ...area } : skipToken,
  );

  const venues = (isError ? currentData : data)?.pins ?? list.items;
  const pins = useMemo(
    () =>
      (venues ?? []).map((venue): MapPin => ({
        id: venue.id,
        label: venue.name,
        position: venue.position,
        featured: isFeatured(venue, now),
      })),
    [venues, now],
  );

  const isPartial = data?.hasMore === true || area?.radiusKm === VENUE_REACH_KM;

  function note() {
    if (!venues) return isOnline ? 'map.loading' : 'map.offline';
    if (isPartial) return 'map.zoomIn';
    if (currentData?.pins.length === 0) return isNarrowed ? 'map.noMatch' : 'map.none';
    return query.openNow ? 'filter.openNowNote' : null;
  }

  return {
    note: note(),
    retry: isError && isOnline ? refetch : null,
    map: {
      pins,
      selected: choice?.pin,
      onSelect: (pin: MapPin | null) => setChoice({ pin, query }),
      onRegionChange(region: MapRegion) {
        if (!area || !covers(area, region) || isPartial) setArea(areaAround(region));
      },
    },
  } as const;
}
