import type { Attendance, CoffeeEvent, LiveSeats } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { collection } from '../runtime';
import type { Axes } from './area';

/** An event with what queries find it by. `writeEvent` derives all of that. */
export interface StoredEvent extends CoffeeEvent {
  listedUnder: string[];
  axes: Axes;
  /** Every member whom the document names. */
  memberIds: string[];
  remindAt: number | null;
}

export const events = collection<StoredEvent>('events');
export const eventSeats = collection<LiveSeats>('eventSeats');
export const attendances = collection<Attendance>('attendances');
export const seatAlerts = collection<Pick<Attendance, 'eventId' | 'userId'>>('seatAlerts');
/** By host: their latest Coffee now. It is the lock that keeps them to one at a time. */
export const coffeeNowHosts = collection<{ eventId: string }>('coffeeNowHosts');
/** By member: the Coffee now alerts that they were sent on one day. */
export const coffeeNowAlerts = collection<{ day: string; count: number }>('coffeeNowAlerts');

export const attendanceOf = (db: Firestore, eventId: string, memberId: string) =>
  attendances(db).doc(`${eventId}_${memberId}`);

export const seatAlertOf = (db: Firestore, eventId: string, memberId: string) =>
  seatAlerts(db).doc(`${eventId}_${memberId}`);
