import type { ContextRoutes } from '../runtime';
import { AddVenueScreen } from './add/AddVenueScreen';
import { SpotsScreen } from './browse/SpotsScreen';
import { MyRecommendationsScreen } from './mine/MyRecommendationsScreen';
import { VenueScreen } from './venue/VenueScreen';

declare module '../runtime/routes' {
  interface Routes {
    Venue: { venueId: string };
    AddVenue: undefined;
    MyRecommendations: undefined;
  }
}

export const spotsRoutes: ContextRoutes = {
  tabs: { Spots: { component: SpotsScreen } },
  screens: {
    Venue: { component: VenueScreen, path: 'venues/:venueId' },
    AddVenue: { component: AddVenueScreen, path: 'add-venue' },
    MyRecommendations: { component: MyRecommendationsScreen, path: 'recommendations' },
  },
};
