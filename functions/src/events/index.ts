import type { ServerContext } from '../runtime';
import { cancelEvent } from './cancelEvent';
import { createEvent } from './createEvent';
import { editEvent } from './editEvent';
import { getEvent } from './getEvent';
import { getEventCalendar } from './getEventCalendar';
import { hostCoffeeNow } from './hostCoffeeNow';
import { inviteToEvent } from './inviteToEvent';
import { joinEvent } from './joinEvent';
import { leaveEvent } from './leaveEvent';
import { listAttendees } from './listAttendees';
import { listCoffeeNow } from './listCoffeeNow';
import { listEvents } from './listEvents';
import { listMyEvents } from './listMyEvents';
import { listVenueEvents } from './listVenueEvents';
import { markArrival } from './markArrival';
import { removeAttendee } from './removeAttendee';
import { setSeatAlert } from './setSeatAlert';
import { steps } from './steps';
import { suggestCoffeeNowCafe } from './suggestCoffeeNowCafe';
import { endEvents, sendReminders } from './sweeps';

export { attendanceOf, attendances, events, eventSeats } from './collections';
export { newEvent, resolvePlace } from './plan';
export { newAttendance } from './seats';
export { serveEventLink } from './serveEventLink';
export { readViewer, readVisibleEvent } from './viewer';
export { storedEventOf } from './writeEvent';

export const eventsContext: ServerContext = {
  operations: [
    listEvents,
    listCoffeeNow,
    listVenueEvents,
    listMyEvents,
    getEvent,
    listAttendees,
    getEventCalendar,
    suggestCoffeeNowCafe,
    createEvent,
    hostCoffeeNow,
    editEvent,
    cancelEvent,
    inviteToEvent,
    removeAttendee,
    joinEvent,
    leaveEvent,
    markArrival,
    setSeatAlert,
  ],
  jobs: { everyMinute: [sendReminders, endEvents] },
  steps,
};
