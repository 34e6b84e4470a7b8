export const en = {
  title: 'Notifications',
  open: 'Open',
  permission: {
    title: 'Notifications are off',
    message: 'This phone can’t show them until you allow it.',
    turnOn: 'Notify me',
    openSettings: 'Open Settings',
    notNow: 'Not now',
  },
  location: {
    needed: 'To know what’s near you, we need your rough location. Nobody else sees it.',
    share: 'Use my location',
  },
  group: { people: 'People', meetups: 'Meetups', contributions: 'Community' },
  kind: {
    invite: { label: 'Coffee invites', hint: 'Someone invites you for a coffee' },
    match: { label: 'Matches', hint: 'Your invite is accepted' },
    message: { label: 'Messages', hint: 'A match writes to you' },
    newcomer: { label: 'Newcomers', hint: 'Someone joins your city, if you asked to hear' },
    coffeeNow: {
      label: 'Coffee now',
      hint: 'Someone nearby who shares your taste is out for coffee. Never at night.',
    },
    eventInvite: { label: 'Meetup invites', hint: 'A match invites you to a meetup' },
    reminder: { label: 'Reminders', hint: 'An event that you joined is coming up' },
    eventChange: {
      label: 'Changes of plan',
      hint: 'A new time or place, a cancellation, and who is coming to a small meetup',
    },
    seatOpen: { label: 'Open seats', hint: 'A seat opens at a full event that you’re waiting for' },
    review: {
      label: 'Your suggestions',
      hint: 'A coffee or a cafe that you suggested is reviewed',
    },
    moderation: { label: 'Admin queue', hint: 'Something is waiting for a moderator' },
  },
  problems: {},
  refusals: {},
};
