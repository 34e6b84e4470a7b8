import {
  MAX_VENUES_ON_MAP,
  passesVenueFilter,
  spotsOperations,
  venueNameSearch,
} from '@bahane/domain';
import { pick } from 'es-toolkit';
import { operation } from '../runtime';
import { walkTiles } from './walkTiles';

export const mapVenues = operation(
  spotsOperations.mapVenues,
  async ({ db, clock }, _caller, { position, radiusKm, text, ...filter }) => {
    const search = venueNameSearch(text);
    const found = await walkTiles(db, {
      position,
      radiusKm,
      limit: MAX_VENUES_ON_MAP + 1,
      methods: filter.methods,
      accepts: (entry) =>
        search.matches(entry.name) && passesVenueFilter(entry, filter, clock.now()),
    });
    const shown = found.slice(0, MAX_VENUES_ON_MAP);
    return {
      pins: shown.map((entry) => pick(entry, ['id', 'name', 'position', 'featuredUntil'])),
      hasMore: found.length > shown.length,
    };
  },
);
