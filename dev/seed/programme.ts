import type { CoffeeEvent, Mood } from '@bahane/domain';

interface Planned extends Partial<CoffeeEvent> {
  cafe: number;
  /** Days from today, and the hour of that day. */
  at: [day: number, hour: number];
  hours: number;
  guests: number;
}

/** Invented events at the invented cafes. */
export const PROGRAMME: Planned[] = [
  {
    title: 'Moda’da filtre molası',
    cafe: 1,
    at: [1, 11],
    hours: 2,
    guests: 2,
    capacity: 6,
    mood: 'relaxed',
    description: 'Herkes sevdiği çekirdekten bir avuç getirsin; sırayla demleyip sahile yürüyelim.',
  },
  {
    title: 'Etiyopya hasadı tadımı',
    cafe: 10,
    at: [2, 14],
    hours: 2,
    guests: 5,
    capacity: 12,
    type: 'cupping',
    mood: 'curious',
    ticketNote: '350 ₺, kapıda ödenir',
    description:
      'Guji, Sidama ve Yirgacheffe’den altı yeni lot. Daha önce hiç cupping yapmadıysan da gel: kaşığı nasıl tutacağını ilk on dakikada gösteriyoruz.',
  },
  {
    title: 'Coffee and Turkish practice',
    cafe: 7,
    at: [1, 19],
    hours: 2,
    guests: 3,
    capacity: 4,
    description: 'Half an hour in Turkish, half an hour in English. Mistakes are welcome.',
  },
  {
    title: 'Evde V60: ilk adımlar',
    cafe: 6,
    at: [3, 13],
    hours: 3,
    guests: 6,
    capacity: 10,
    type: 'workshop',
    mood: 'focused',
    ticketNote: '600 ₺, 250 g çekirdek dahil',
    description: 'Öğütme, su ve döküş. Her katılımcı üç kez demler, farkı kendi fincanında tadar.',
  },
  {
    title: 'Bomonti kavurucular pazarı',
    cafe: 22,
    at: [5, 10],
    hours: 32,
    guests: 17,
    capacity: 200,
    type: 'festival',
    mood: 'relaxed',
    ticketNote: 'Giriş ücretsiz',
    description: 'Yirmi küçük kavurucu, iki gün, sınırsız tadım. Kendi fincanını getir.',
  },
  {
    title: 'Sabah koşusu ve espresso',
    cafe: 9,
    at: [4, 8],
    hours: 1,
    guests: 4,
    capacity: 8,
    mood: 'energetic',
  },
  {
    title: 'Kitap takası, yanında cortado',
    cafe: 18,
    at: [6, 16],
    hours: 2,
    guests: 1,
    capacity: 6,
    mood: 'curious',
  },
  {
    title: 'Latte art: kalpten rozetaya',
    cafe: 19,
    at: [9, 18],
    hours: 2,
    guests: 3,
    capacity: 8,
    type: 'workshop',
    mood: 'energetic',
  },
];

export const OPEN_TABLES: [title: string, mood: Mood, cafe: number, startsInMinutes: number][] = [
  ['Kahve bahane, sohbet şahane', 'chatty', 2, 45],
  ['Sessiz çalışma masası', 'focused', 5, 0],
];
