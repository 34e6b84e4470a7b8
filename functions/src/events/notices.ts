import {
  eventPath,
  formatTime,
  isShownToStrangers,
  type CoffeeEvent,
  type Language,
  type NoticeKind,
  type Profile,
} from '@bahane/domain';
import type { Notice } from '../notifications';

interface Facts {
  title: string;
  place: string;
  time: string;
  when: string;
  /** The member behind the notice. */
  name: string;
}

type Wording = (facts: Facts) => [title: string, body: string];

const SOMEONE = { tr: 'Bir kahvesever', en: 'A coffee lover' };

const NEWS = {
  soon: {
    kind: 'reminder',
    tr: ({ title, time, place }) => [`Az kaldı: ${title}`, `Başlangıç ${time} · ${place}`],
    en: ({ title, time, place }) => [`Coming up: ${title}`, `Starts at ${time} · ${place}`],
  },
  underWay: {
    kind: 'reminder',
    tr: ({ title, place }) => [`Başladı: ${title}`, `Yerin seni bekliyor · ${place}`],
    en: ({ title, place }) => [`Under way: ${title}`, `Your seat is waiting · ${place}`],
  },
  moved: {
    kind: 'eventChange',
    tr: ({ title, when, place }) => [`Plan değişti: ${title}`, `Yeni plan: ${when} · ${place}`],
    en: ({ title, when, place }) => [`Change of plan: ${title}`, `Now ${when} · ${place}`],
  },
  cancelled: {
    kind: 'eventChange',
    tr: ({ title, when }) => [`İptal edildi: ${title}`, `${when} için planlanmıştı.`],
    en: ({ title, when }) => [`Cancelled: ${title}`, `It was planned for ${when}.`],
  },
  removed: {
    kind: 'eventChange',
    tr: ({ title }) => [title, 'Ev sahibi seni katılımcı listesinden çıkardı.'],
    en: ({ title }) => [title, 'The host took you off the guest list.'],
  },
  joined: {
    kind: 'eventChange',
    tr: ({ title, name }) => [`${name} masana katıldı`, title],
    en: ({ title, name }) => [`${name} is joining you`, title],
  },
  left: {
    kind: 'eventChange',
    tr: ({ title, name }) => [`${name} masandan ayrıldı`, title],
    en: ({ title, name }) => [`${name} gave up their seat`, title],
  },
  onMyWay: {
    kind: 'eventChange',
    tr: ({ title, name }) => [`${name} yolda`, title],
    en: ({ title, name }) => [`${name} is on the way`, title],
  },
  here: {
    kind: 'eventChange',
    tr: ({ title, place, name }) => [`${name} geldi`, `${title} · ${place}`],
    en: ({ title, place, name }) => [`${name} has arrived`, `${title} · ${place}`],
  },
  cantCome: {
    kind: 'eventChange',
    tr: ({ title, name }) => [`${name} gelemiyor`, title],
    en: ({ title, name }) => [`${name} can’t come`, title],
  },
  invited: {
    kind: 'eventInvite',
    tr: ({ title, when, place, name }) => [
      `${name} seni davet ediyor`,
      `${title} · ${when} · ${place}`,
    ],
    en: ({ title, when, place, name }) => [`${name} invites you`, `${title} · ${when} · ${place}`],
  },
  seatOpen: {
    kind: 'seatOpen',
    tr: ({ title }) => [`Yer açıldı: ${title}`, 'İlk katılan kapar.'],
    en: ({ title }) => [`A seat opened: ${title}`, 'It goes to whoever joins first.'],
  },
  coffeeNow: {
    kind: 'coffeeNow',
    tr: ({ title, time, place, name }) => [
      `${name} yakınlarda kahveye çıkıyor`,
      `${title} · ${time} · ${place}`,
    ],
    en: ({ title, time, place, name }) => [
      `${name} is out for coffee near you`,
      `${title} · ${time} · ${place}`,
    ],
  },
} satisfies Record<string, { kind: NoticeKind } & Record<Language, Wording>>;

/** A push about an event, which opens that event. It names a sender whom strangers may see. */
export function noticeOf(news: keyof typeof NEWS, event: CoffeeEvent, sender?: Profile): Notice {
  return {
    kind: NEWS[news].kind,
    path: eventPath(event.id),
    staleAt: event.endsAt,
    ...(sender && { senderId: sender.id }),
    text(language) {
      const time = formatTime(event.startsAt, 'time', language);
      const isNamed = sender && (news === 'invited' || isShownToStrangers(sender));
      const [title, body] = NEWS[news][language]({
        title: event.title,
        place: event.place.name,
        time,
        when: `${formatTime(event.startsAt, 'day', language)}, ${time}`,
        name: isNamed ? sender.displayName : SOMEONE[language],
      });
      return { title, body };
    },
  };
}
