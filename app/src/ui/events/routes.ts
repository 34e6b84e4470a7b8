import type { EventType } from '@bahane/domain';
import type { ContextRoutes } from '../runtime';
import { EventScreen } from './detail/EventScreen';
import { EventFormScreen } from './form/EventFormScreen';
import { EventsScreen } from './list/EventsScreen';
import { MyEventsScreen } from './MyEventsScreen';
import { CoffeeNowScreen } from './now/CoffeeNowScreen';

declare module '../runtime/routes' {
  interface Routes {
    Event: { eventId: string };
    EventForm:
      | { eventId?: string; matchId?: string; venueId?: string; copyOf?: string; type?: EventType }
      | undefined;
    CoffeeNow: { venueId?: string } | undefined;
    MyEvents: undefined;
  }
}

const fromBelow = { animation: 'slide_from_bottom' } as const;

export const eventsRoutes: ContextRoutes = {
  tabs: { Events: { component: EventsScreen } },
  screens: {
    Event: { component: EventScreen, path: 'events/:eventId' },
    EventForm: { component: EventFormScreen, path: 'plan', options: fromBelow },
    CoffeeNow: { component: CoffeeNowScreen, path: 'coffee-now', options: fromBelow },
    MyEvents: { component: MyEventsScreen, path: 'my-events' },
  },
};
