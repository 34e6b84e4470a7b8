import { losingCalls, switching, toTheEnd, typing } from '../steps';
import { NO_FORM, NO_LIST, NO_READS, withoutOutages, type Plan } from '../stops';

const PLAIN = { ...NO_LIST, ...NO_FORM, ...NO_READS };

/** With the settings of membership, safety and notifications. */
export const account: Plan = ({ account: words, design, places, membership, safety }) => {
  const { welcome, signIn, code, about, onboarding, home, consent, profile } = words;
  const email = typing(signIn.email, 'deniz@bahane.test');
  const toTaste = [typing(about.name, 'Deniz'), typing(about.birthYear, '1996'), onboarding.next];
  const toHome = [...toTaste, design.method.pourOver, onboarding.next];
  const renaming = typing(about.name, 'Elif Su');
  return {
    Welcome: { way: ['@guest'], ...PLAIN },
    SignIn: {
      way: ['@guest', welcome.email],
      invalid: [typing(signIn.email, 'deniz@'), signIn.send],
      unsaved: [email, losingCalls, signIn.send],
      ...NO_LIST,
      ...NO_READS,
    },
    Code: {
      way: ['@guest', welcome.email, email, signIn.send],
      invalid: [typing(code.label, '000000')],
      unsaved: [typing(code.label, '0'), losingCalls, typing(code.label, '000000')],
      ...NO_LIST,
      ...NO_READS,
    },
    Onboarding: {
      way: ['@newcomer'],
      invalid: [onboarding.next],
      taste: [...toTaste, design.method.pourOver, design.note.fruity],
      home: toHome,
      'invalid home': [...toHome, onboarding.finish],
      cities: [...toHome, home.pick],
      empty: [...toHome, home.pick, typing(places.cities.search, 'Paris')],
      unsaved: [
        ...toHome,
        home.locate,
        consent.terms,
        consent.privacy,
        losingCalls,
        onboarding.finish,
      ],
    },
    Profile: { way: ['/profile'], end: ['@business', toTheEnd], long: ['@long'], ...PLAIN },
    EditProfile: {
      way: ['/profile/edit'],
      end: [toTheEnd],
      invalid: [typing(about.name, ''), profile.save],
      unsaved: [renaming, losingCalls, profile.save],
      discard: [renaming, design.back],
      ...NO_LIST,
      ...NO_READS,
    },
    Settings: { way: ['/settings'], end: [toTheEnd], 'sign out': [words.signOut.action], ...PLAIN },
    Legal: { way: ['/settings', words.legal.terms], ...PLAIN },
    Credits: { way: ['/credits'], ...PLAIN },
    Paywall: {
      way: ['/membership'],
      end: [toTheEnd],
      'at the limit': ['/membership?reason=invites'],
      subscribed: ['@business'],
      'purchase failed': [switching({ billing: 'failure' }), membership.buy],
      ...NO_FORM,
      ...NO_LIST,
      ...withoutOutages('Its prices come from the phone’s store.'),
    },
    NotificationSettings: {
      way: ['/settings/notifications'],
      ...NO_LIST,
      ...NO_FORM,
    },
    BlockedMembers: {
      way: ['@long', '/blocked'],
      empty: ['@kars'],
      unblock: [safety.unblock.label],
      ...NO_FORM,
    },
  };
};
