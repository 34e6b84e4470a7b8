import type { Holding } from '@bahane/domain';
import type { ContextRoutes } from '../runtime';
import { ClaimScreen } from './claims/ClaimScreen';
import { FindHoldingScreen } from './claims/FindHoldingScreen';
import { BrandCoffeesScreen } from './editing/BrandCoffeesScreen';
import { EditBrandScreen } from './editing/EditBrandScreen';
import { EditCoffeeScreen } from './editing/EditCoffeeScreen';
import { EditVenueScreen } from './editing/EditVenueScreen';
import { forBusiness } from './forBusiness';
import { GuestListScreen } from './hosting/GuestListScreen';
import { HostedEventsScreen } from './hosting/HostedEventsScreen';
import { PanelScreen } from './panel/PanelScreen';

declare module '../runtime/routes' {
  interface Routes {
    Business: { holdingId?: string } | undefined;
    FindHolding: undefined;
    Claim: Holding;
    EditVenue: { venueId: string };
    EditBrand: { brandId: string };
    BrandCoffees: { brandId: string };
    EditCoffee: { brandId: string; coffeeId?: string };
    HostedEvents: { venueId?: string } | undefined;
    GuestList: { eventId: string };
  }
}

export const businessRoutes: ContextRoutes = {
  screens: {
    Business: { component: forBusiness(PanelScreen), path: 'business' },
    FindHolding: { component: forBusiness(FindHoldingScreen), path: 'business/claim' },
    Claim: { component: forBusiness(ClaimScreen), path: 'business/claim/:kind/:id' },
    EditVenue: { component: forBusiness(EditVenueScreen), path: 'business/venues/:venueId' },
    EditBrand: { component: forBusiness(EditBrandScreen), path: 'business/brands/:brandId' },
    BrandCoffees: {
      component: forBusiness(BrandCoffeesScreen),
      path: 'business/brands/:brandId/coffees',
    },
    EditCoffee: {
      component: forBusiness(EditCoffeeScreen),
      path: 'business/brands/:brandId/coffee',
    },
    HostedEvents: { component: forBusiness(HostedEventsScreen), path: 'business/events' },
    GuestList: { component: forBusiness(GuestListScreen), path: 'business/events/:eventId' },
  },
};
