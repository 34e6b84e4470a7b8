export const forMembers = {
  sanction: {
    warningTitle: 'A warning from the moderators',
    removalTitle: 'We removed something of yours',
    about: {
      member: 'This is about your account.',
      invite: 'This is about an invite you sent.',
      message: 'This is about a message you sent.',
      event: 'This is about an event you created.',
      tip: 'This is about a tip you wrote.',
      venue: 'This is about a cafe you added.',
      coffee: 'This is about a coffee you added.',
      brand: 'This is about a brand you added.',
    },
    removed: 'It has been taken down.',
    profileReset: 'Your name and photo have been reset; choose new ones in Profile.',
    moderatorsNote: 'Moderator’s note',
    consequence: 'If it happens again, your account may be suspended.',
    acknowledge: 'I understand',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'Others can’t see you, and you can’t invite, write or join. If you think we got it wrong, write to {{email}}.',
    appeal: 'Appeal by e-mail',
  },
  export: {
    title: 'Your data, to take away',
    message: 'One JSON file with what Bahane holds about you.',
    profile: 'Your profile, photo, membership and settings',
    people: 'Your invites, matches and the messages you sent',
    coffee: 'Your events, shelf, recommendations and suggestions',
    safety: 'Your blocks, reports and any warnings',
    caution: 'The file is private and not encrypted. Take care where you send it.',
    action: 'Get my file',
  },
  deletion: {
    subscribed: 'You have a subscription',
    subscription:
      'Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play, or it will keep renewing.',
    manage: 'Manage subscription',
    consequences: 'What happens',
    atOnce: 'Your profile disappears at once, and you’re signed out everywhere.',
    events: 'Events you host are cancelled, and your seats are freed.',
    erased:
      'Your matches, photos, shelf and tips are erased within {{days}} days, usually in minutes.',
    kept: 'Messages you sent stay with their recipients, from “Deleted member”. Cafes and coffees you added stay, without your name.',
    before: 'Before you go',
    pause: 'Pause my profile instead',
    pauseHint: 'Nobody new sees you, and your chats stay.',
    paused: 'Your profile is paused. Come back any time from Settings.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone. You can sign up again later, from scratch.',
    confirmSubscribed:
      'This can’t be undone, and the store keeps charging you until you cancel your subscription there.',
    confirm: 'Delete for good',
  },
};
