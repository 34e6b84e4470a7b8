import type { en } from './en';

export const tr: typeof en = {
  title: 'Bildirimler',
  open: 'Aç',
  permission: {
    title: 'Bildirimler kapalı',
    message: 'Sen izin vermeden bu telefona bildirim gelmez.',
    turnOn: 'Bana haber ver',
    openSettings: 'Ayarları aç',
    notNow: 'Şimdi değil',
  },
  location: {
    needed:
      'Yakınında ne olduğunu bilmemiz için yaklaşık konumun gerekiyor. Konumunu kimse görmez.',
    share: 'Konumumu kullan',
  },
  group: { people: 'Tanışma ve sohbet', meetups: 'Buluşmalar', contributions: 'Topluluk' },
  kind: {
    invite: { label: 'Kahve davetleri', hint: 'Biri seni kahveye çağırdığında' },
    match: { label: 'Eşleşmeler', hint: 'Davetin kabul edildiğinde' },
    message: { label: 'Mesajlar', hint: 'Eşleştiğin biri yazdığında' },
    newcomer: { label: 'Yeni gelenler', hint: 'Şehrinden biri katıldığında (haber istediysen)' },
    coffeeNow: {
      label: 'Şimdi kahve',
      hint: 'Yakınında, damak tadı sana uyan biri kahveye çıktığında. Gece rahatsız etmeyiz.',
    },
    eventInvite: {
      label: 'Buluşma davetleri',
      hint: 'Eşleştiğin biri seni buluşmaya çağırdığında',
    },
    reminder: { label: 'Hatırlatmalar', hint: 'Katıldığın etkinlik yaklaştığında' },
    eventChange: {
      label: 'Plan değişiklikleri',
      hint: 'Plan değiştiğinde, iptal olduğunda ya da masana biri geldiğinde',
    },
    seatOpen: { label: 'Boşalan yerler', hint: 'Beklediğin etkinlikte yer açıldığında' },
    review: { label: 'Önerilerin', hint: 'Önerdiğin kahve ya da eklediğin mekân incelendiğinde' },
    moderation: { label: 'Moderasyon kuyruğu', hint: 'İncelenecek bir şey olduğunda' },
  },
  problems: {},
  refusals: {},
};
