import { DAY, eventPath, eventsOperations, HOUR, REMINDER_LEAD } from '@bahane/domain';
import { addEvent } from '../seed/events';
import type { Scenario } from './scenario';

const lasting = (startsAt: number) => ({ startsAt, endsAt: startsAt + 2 * HOUR });

export const earlyAccess = {
  check: 6,
  title: 'Early access',
  steps: 'Look for “New harvest cupping” on both phones. Only the Premium member sees it.',
  async load(stage) {
    const host = await stage.addMember({ displayName: 'Selin', tier: 'business' });
    const free = await stage.addMember({ displayName: 'Ece' });
    const premium = await stage.addMember({ displayName: 'Can', tier: 'premium' });
    await addEvent(stage, host, {
      title: 'New harvest cupping',
      type: 'cupping',
      mood: 'curious',
      time: lasting(stage.now() + 2 * DAY),
      earlyAccess: true,
    });
    return {
      Free: { memberId: free.id, path: '/events' },
      Premium: { memberId: premium.id, path: '/events' },
    };
  },
} satisfies Scenario;

export const capacity = {
  check: 7,
  title: 'Capacity',
  steps:
    'Both seats are taken, so the third member’s button says “Full”. It opens when the guest leaves.',
  async load(stage) {
    const host = await stage.addMember({ displayName: 'Selin' });
    const guest = await stage.addMember({ displayName: 'Can' });
    const third = await stage.addMember({ displayName: 'Ece' });
    const { id } = await addEvent(stage, host, { title: 'Coffee for two', capacity: 2 });
    await stage.call(guest, eventsOperations.joinEvent, { eventId: id });
    const path = eventPath(id);
    return { Third: { memberId: third.id, path }, Guest: { memberId: guest.id, path } };
  },
} satisfies Scenario;

export const reminderLanguage = {
  check: 10,
  title: 'Reminder language',
  steps:
    'Tap “Katıl”. The event starts in two hours, so the next sweep sends one reminder, in Turkish.',
  async load(stage) {
    const host = await stage.addMember({ displayName: 'Selin' });
    const member = await stage.addMember({ displayName: 'Ece', language: 'tr' });
    const { id } = await addEvent(stage, host, {
      title: 'Moda’da filtre molası',
      time: lasting(stage.now() + REMINDER_LEAD),
    });
    return {
      Member: { memberId: member.id, path: eventPath(id), switches: { pushBanners: true } },
    };
  },
} satisfies Scenario;

export const offlineEvents = {
  check: 12,
  title: 'Offline',
  steps: 'Turn on airplane mode and reload. The events stay, under a banner, and Join is disabled.',
  async load(stage) {
    const host = await stage.addMember({ displayName: 'Selin' });
    const member = await stage.addMember({ displayName: 'Ece' });
    await addEvent(stage, host, { title: 'Ferry-side flat whites' });
    return { Member: { memberId: member.id, path: '/events' } };
  },
} satisfies Scenario;

export const eventsScenarios: Scenario[] = [earlyAccess, capacity, reminderLanguage, offlineEvents];
