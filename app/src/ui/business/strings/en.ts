export const en = {
  title: 'Business panel',
  kind: { venue: 'Cafe', brand: 'Brand' },
  remove: 'Remove {{name}}',
  save: { send: 'Save', sent: 'Saved' },
  locked: {
    title: 'This comes with Business',
    message:
      'If your membership has ended, your cafes, brands and coffees are waiting as you left them.',
    action: 'See Business',
  },
  unavailable: {
    title: 'This page isn’t available',
    message: 'It is no longer listed, or you don’t manage it.',
  },
  page: {
    isYours: { venue: 'Is this your cafe?', brand: 'Is this your brand?' },
    claim: 'Claim it and run its page.',
    manage: 'Manage this page',
  },
  panel: {
    emptyTitle: 'Put your name on the door',
    emptyMessage: 'Claim your cafe or brand to edit its page and see who is looking.',
    pages: 'Your pages',
    claims: 'Your claims',
    edit: 'Edit',
    events: 'Events',
    menu: 'More about this page',
    view: 'See it as members do',
  },
  find: {
    title: 'Find your business',
    search: { venue: 'Your cafe’s name', brand: 'Your brand’s name' },
    noVenue: 'No such cafe here yet',
    noVenueMessage: 'Add it first. Once it is listed, you can claim it.',
    addVenue: 'Add your cafe',
    noBrand: 'Look for your brand by name',
    noBrandMessage: 'Not there? Scan one of your bags and suggest it. The brand is listed with it.',
    scan: 'Scan a bag',
  },
  claim: {
    title: { venue: 'Claim this cafe', brand: 'Claim this brand' },
    gains: {
      venue:
        'Once a moderator approves, you can edit its page, see its analytics and get the Featured badge.',
      brand:
        'Once a moderator approves, you can list its coffees and barcodes and see its analytics.',
    },
    evidence: 'How can we tell it’s yours?',
    evidenceHint:
      'Your role, with a tax or MERSİS number, or a business phone that we can call. Only moderators read this.',
    contested: 'This page already has an owner. Say why it should pass to you.',
    waiting: 'Your claim is in review. Changing it keeps its place in the queue.',
    send: 'Send claim',
    sent: 'Claim sent',
    sentOn: 'Sent on {{day}}. The answer will show here.',
    status: { pending: 'In review', rejected: 'Not approved' },
    amend: 'Add evidence',
    again: 'Claim again',
    pushReason: 'Hear as soon as your claim is decided.',
  },
  release: {
    claim: { action: 'Withdraw', message: 'The claim and its evidence are deleted.' },
    page: {
      action: 'Stop managing',
      message:
        'The page stays listed, without you or a badge. To manage it again, you would need a new claim.',
    },
  },
  trends: {
    title: 'Last {{days}} days',
    metric: { views: 'Views', joins: 'Joins', recommends: 'Recommends' },
    count: {
      views_one: '1 view',
      views_other: '{{count}} views',
      joins_one: '1 join',
      joins_other: '{{count}} joins',
      recommends_one: '1 recommendation',
      recommends_other: '{{count}} recommendations',
    },
    about: {
      views: 'Each member is counted once a day. Your own visits aren’t.',
      recommends: 'Members who recommended your cafe.',
    },
    joinsOf: {
      venue: 'Seats taken at any event held here.',
      brand: 'Seats taken at the events that you host.',
    },
    before: 'The {{days}} days before: {{total}}.',
    up: 'Up {{value}}%',
    down: 'Down {{value}}%',
    new: 'New',
    chart: '{{metric}} by day',
    chosenDay: 'Chosen day',
    dayBefore: 'Day before',
    dayAfter: 'Day after',
  },
  insights: {
    title: 'Who is looking',
    visitors: '{{visitors}} members opened this page in {{days}} days.',
    methods: 'How they brew',
    notes: 'What they like',
    moods: 'Their mood when they looked',
    tooFew:
      'Once {{least}} members have opened this page, you will see how they brew and what they like.',
    noGroup: 'No group has reached {{least}} members yet.',
    privacy:
      'Updated once a day. Groups of fewer than {{least}} are left out, so nobody can be singled out.',
  },
  venue: {
    title: 'Edit cafe',
    roasters: 'Roasters you serve',
    roastersHint: 'People who scan their coffee will see your cafe.',
    findRoaster: 'Find a roaster',
  },
  brand: {
    title: 'Edit brand',
    nameHint: 'You can correct its capitals, accents and spacing.',
  },
  coffees: {
    title: 'Coffees',
    add: 'Add a coffee',
    edit: 'Edit coffee',
    remove: 'Remove coffee',
    removeMessage:
      'It leaves the catalogue and members’ shelves, and its barcodes stop finding it.',
    emptyTitle: 'No coffees yet',
    emptyMessage: 'Add one with its barcode, and members find it when they scan the bag.',
    noBarcode: 'No barcode',
    barcodes: 'Barcodes',
    barcodesHint: 'One for each size or grind of the pack.',
    newBarcode: 'Digits under the barcode',
    addBarcode: 'Add barcode',
  },
  hosting: {
    title: 'Event tools',
    create: 'New event',
    duplicate: 'Duplicate',
    emptyTitle: { upcoming: 'Nothing planned yet', past: 'No past events' },
    emptyMessage: 'Your public cuppings, workshops and festivals are promoted in their city too.',
  },
  guests: {
    title: 'Guest list',
    open: 'Guests',
    count_one: '1 guest',
    count_other: '{{count}} guests',
    joined: 'Joined: {{when}}',
    unnamed_one: '1 guest isn’t shown by name.',
    unnamed_other: '{{count}} guests aren’t shown by name.',
    search: 'Find a guest',
    share: 'Share the list',
    noMatch: 'Nobody by that name',
    emptyTitle: 'No names yet',
    emptyMessage: 'Share the event or invite your matches from its page.',
    openEvent: 'Open the event',
  },
  problems: {},
  refusals: {
    'needs-business': 'This needs an active Business membership.',
    'already-yours': 'You already manage this page.',
    'too-many-claims': 'An account can hold {{most}} claims. Withdraw one first.',
    'brand-renamed':
      'Only capitals, accents and spacing can change. Another name is another brand.',
    'barcode-taken':
      '{{barcode}} already belongs to “{{coffee}}”. If that is wrong, report that coffee.',
    'barcode-suggested':
      'A member has suggested {{barcode}}, and it is in review. Save without it for now.',
  },
};
