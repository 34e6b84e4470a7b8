import type { LegalTexts } from './page';

export const en: LegalTexts = ({ name, email }) => ({
  terms: {
    title: 'Terms of use',
    sections: [
      [
        'The service',
        `Bahane is run by ${name} and helps coffee people in Turkey find each other, talk and meet. By creating a profile you accept these terms.`,
      ],
      [
        'Your account',
        'You must be 18 or older, give true information and keep one account, for your own use. You can delete it in Settings at any time.',
      ],
      [
        'How we behave here',
        'There is no tolerance for harassment, hate, threats, sexual content, spam, impersonation or anything unlawful. Do not share another person’s details or photos without their consent.',
        'You can block any member and report any content from its menu. Moderators may remove content, warn its author or suspend an account, and they give their reason.',
      ],
      [
        'What you post',
        'Your words and photos stay yours. You allow us to store them and show them in Bahane for as long as you keep them there. Venues and coffees that you add join the shared catalogue and stay in it.',
      ],
      [
        'Meeting in person',
        'We do not check members’ identities, and hosts answer for their own events. Meet in public places, and tell a friend where you are going.',
      ],
      [
        'Subscriptions',
        'Premium and Business are monthly subscriptions, charged by the App Store or Google Play. They renew unless you cancel there at least 24 hours before the period ends. The store handles refunds. Deleting your account does not cancel a subscription.',
      ],
      [
        'Changes and disputes',
        `We tell you in advance of important changes to these terms. Turkish law applies, and your rights as a consumer are unaffected. For questions, or to appeal a moderator’s decision, write to ${email}.`,
      ],
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      [
        'Who is responsible',
        `${name} is the data controller under the Personal Data Protection Law no. 6698 (KVKK). You can reach us at ${email}.`,
      ],
      [
        'What we collect',
        'From you, in the app: your e-mail address, name, birth year, photo, barista flag, taste, mood, city and district; your invites, messages, events, scans, likes, recommendations, reports and blocks. When you open a page that a business runs, we keep the day, with your taste and mood, until 60 days after you last opened it.',
        'From your phone, if you allow it: your position and a notification token. The position is rounded to about 1 km before it is stored; the exact one is used only to measure distances, and is never stored. From the store: the state of your subscription, never your card. Crash reports hold the phone’s model and where the fault was.',
      ],
      [
        'Why, and on what ground',
        'To open your account, match you and deliver your messages and notifications (performing our contract, article 5/2-c); to keep the community safe and the app working (legitimate interest, article 5/2-f); and to meet legal duties (article 5/2-ç).',
      ],
      [
        'What other members see',
        'Your name, age, photo, barista flag, taste, mood and city, a rough distance band, the events that you attend and the tips that you write. They never see your e-mail address, birth year or position. Businesses see only totals, and tastes only for groups of five or more.',
      ],
      [
        'Who else handles it',
        'Google (Firebase) stores the data in Frankfurt and runs sign-in. Apple and Google deliver notifications and handle purchases, Mapbox draws the maps, Sentry receives crash reports, and our mail provider sends your codes. These providers are outside Turkey. We sell no data and use no ad network. Authorities receive data only where the law requires it.',
      ],
      [
        'How long we keep it',
        'For as long as you have an account. When you delete it, your profile is hidden at once and erased within 30 days.',
        'What stays afterwards: the text of your messages, shown to the other member under “Deleted member”; the venues, coffees and brands that you added; reports that you filed; and the record of moderators’ decisions. None of them carries your name or account. Keyed hashes that limit sign-in attempts stay for at most 2 days. If the account was suspended, a keyed hash of its address stays for 2 years, so that it cannot sign up again.',
        'A report keeps a copy of what was reported, and a keyed hash of its author’s address, until 180 days after its decision. Moderators’ decisions are kept for 2 years.',
        'If a report about you is still open when you delete your account, it stays until it is decided, and no longer than those 30 days. A decision to suspend then bars your address for 2 years. If you sign up again before the decision, the report passes to your new account.',
      ],
      [
        'Your rights',
        `Under article 11 you can learn what is processed and why, have it corrected or erased, learn who received it, object to a result that comes from automated analysis alone, and claim compensation for unlawful processing. Settings lets you export your data and delete your account. For anything else write to ${email}; we answer within 30 days.`,
      ],
    ],
  },
  deletion: {
    title: 'Deleting your account',
    sections: [
      ['In the app', 'Open Profile, then Settings, then Delete account.'],
      [
        'Without the app',
        `Write to ${email} from the address that you sign in with, and ask for your Bahane account to be deleted.`,
      ],
      [
        'What happens',
        'Your profile is hidden and you are signed out at once. Your events are cancelled and your seats freed. The rest is erased within 30 days; the Privacy notice lists the little that stays, without your name.',
        'A subscription must be cancelled separately, in the App Store or Google Play.',
      ],
    ],
  },
  'child-safety': {
    title: 'Child safety',
    sections: [
      [
        'Adults only',
        `Bahane, run by ${name}, is for people aged 18 and over. An account found to belong to a child is closed.`,
      ],
      [
        'What is forbidden',
        'Any content or conduct that sexualises, exploits or endangers a child. We remove such content as soon as we learn of it, suspend the account, and report it to the authorities.',
      ],
      [
        'How to report',
        `Use Report in the menu of any person, message or event, or write to our child-safety contact at ${email}. If a child is in danger now, call 112. You can also call ALO 183 or report at ihbarweb.org.tr.`,
      ],
    ],
  },
});
