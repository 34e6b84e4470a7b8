import { silenceBackend, type Stops, type WORDS } from './guide';
import type { World } from './world';

type Plan = (words: (typeof WORDS)['en'], world: World) => Stops;

const typing = (label: string, text: string) => (page) =>
  page.getByLabel(label, { exact: true }).fill(text);

const seeing = (text: string) => (page) => page.getByText(text).first().waitFor();

const toTheEnd = async (page) => {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 10_000);
};

/** Where each visitor goes. A visitor's name is their account's id. */
export const VISITS: Record<string, Plan> = {
  guest: ({ account }) => ({
    Welcome: [],
    SignIn: [account.welcome.email],
    Code: [typing(account.signIn.email, 'deniz@bahane.test'), account.signIn.send],
  }),
  newcomer: ({ account, design }) => ({
    Onboarding: [typing(account.about.name, 'Deniz'), typing(account.about.birthYear, '1996')],
    'Onboarding taste': [account.onboarding.next, design.method.pourOver],
    'Onboarding home': [account.onboarding.next],
    'Onboarding cities': [account.home.pick],
  }),
  suspended: () => ({ Suspended: [] }),
  free: ({ account, events, spots }, world) => ({
    Discover: [],
    Events: ['/events'],
    'Events map': [events.list.showMap],
    Spots: ['/spots'],
    'Spots preview': ['Lodos Kavurma Evi'],
    'Spots list': [spots.showList],
    Chats: ['/chats'],
    Chat: ['Cumartesi Moda'],
    'Chat with a photo': [`/chats/${world.photoChat}`],
    'Chat with a note': [`/chats/${world.chatWithNote}`],
    Profile: ['/profile'],
    Invites: ['/invites'],
    Member: ['/members/business'],
    MatchMoment: [`/matches/${world.chatWithNote}`],
    Event: [`/events/${world.event}`],
    EventForm: ['/plan'],
    CoffeeNow: ['/coffee-now'],
    Venue: [`/venues/${world.venue}`],
    'Venue end': [toTheEnd],
    'Venue as imported': [`/venues/${world.bareVenue}`],
    AddVenue: ['/add-venue'],
    Scanner: ['/scan'],
    Coffee: [`/coffees/${world.coffee}`],
    Brand: [`/brands/${world.brand}`],
    SuggestCoffee: ['/suggest/08690000000005'],
    Shelf: ['/shelf'],
    Origins: ['/origins'],
    Origin: [`/origins/${world.origin}`],
    Paywall: ['/membership'],
    EditProfile: ['/profile/edit'],
    Settings: ['/settings'],
    Legal: [account.legal.terms],
    Credits: ['/credits'],
    NotificationSettings: ['/settings/notifications'],
    ExportData: ['/settings/export'],
    DeleteAccount: ['/settings/delete'],
  }),
  premium: ({ chat, matching }, world) => ({
    ChatPhoto: [`/chats/${world.photoChat}`, `${chat.you}: ${chat.preview.photo}`],
    'Discover filters': ['/discover', matching.filters.title],
  }),
  business: (_, { venue, bareVenue, brand, event }) => ({
    Business: ['/business'],
    'Business end': [toTheEnd],
    FindHolding: ['/business/claim'],
    Claim: [`/business/claim/venue/${bareVenue}`],
    EditVenue: [`/business/venues/${venue}`],
    EditBrand: [`/business/brands/${brand}`],
    BrandCoffees: [`/business/brands/${brand}/coffees`],
    EditCoffee: [`/business/brands/${brand}/coffee`],
    HostedEvents: ['/business/events'],
    GuestList: [`/business/events/${event}`],
  }),
  admin: ({ moderation: { report, review } }, { queued }) => ({
    AdminQueue: ['/admin'],
    'Review photo': [`/admin/report/${queued.report}`, report.showPhoto],
    'Review venue': [`/admin/venue/${queued.venue}`],
    'Review coffee': [`/admin/coffee/${queued.coffee}`],
    'Review coffee correction': [review.correct],
    'Review brand': [`/admin/brand/${queued.brand}`],
    'Review brand correction': [review.correct],
    'Review claim': [`/admin/claim/${queued.claim}`],
    SuspendedMembers: ['/admin/suspended'],
    AuditLog: ['/admin/log'],
  }),
  kars: ({ spots }) => ({
    Discover: [],
    Chats: ['/chats'],
    Events: ['/events'],
    Spots: ['/spots'],
    'Spots list': [spots.showList],
    CoffeeNow: ['/coffee-now'],
    Invites: ['/invites'],
    MyEvents: ['/my-events'],
    MyRecommendations: ['/recommendations'],
    Shelf: ['/shelf'],
    BlockedMembers: ['/blocked'],
    'Member gone': ['/members/gone'],
    'Chat gone': ['/chats/gone'],
    'Event gone': ['/events/gone'],
    'Venue gone': ['/venues/gone'],
    'Coffee gone': ['/coffees/gone'],
  }),
};

/** Each of these is pictured while it loads, once it has failed, and offline. */
export const UNANSWERED_VISITS: Record<string, Plan> = {
  free: ({ matching: { filters }, spots }, world) => ({
    Discover: [filters.title, filters.baristasOnly, silenceBackend, filters.apply],
    Events: ['/events'],
    Spots: ['/spots'],
    'Spots list': [spots.showList],
    Chat: [`/chats/${world.chatWithNote}`],
    Member: ['/members/business'],
    Event: [`/events/${world.event}`],
    MyEvents: ['/my-events'],
    Venue: [`/venues/${world.venue}`],
    MyRecommendations: ['/recommendations'],
    Coffee: [`/coffees/${world.coffee}`],
    Brand: [`/brands/${world.brand}`],
    Shelf: ['/shelf'],
    Origins: ['/origins'],
    Origin: [`/origins/${world.origin}`],
  }),
  business: ({ spots }, { brand, event }) => ({
    'Venue from its row': ['/spots', spots.showList, seeing('Kuytu'), silenceBackend, 'Kuytu'],
    Business: ['/business'],
    BrandCoffees: [`/business/brands/${brand}/coffees`],
    HostedEvents: ['/business/events'],
    GuestList: [`/business/events/${event}`],
  }),
  admin: () => ({
    AdminQueue: [silenceBackend, '/admin'],
    SuspendedMembers: ['/admin/suspended'],
    AuditLog: ['/admin/log'],
  }),
};
