import type { en } from './en';

export const tr: typeof en = {
  today: 'Bugün',
  tomorrow: 'Yarın',
  yesterday: 'Dün',
  tab: {
    Discover: 'Keşfet',
    Chats: 'Sohbetler',
    Events: 'Etkinlikler',
    Spots: 'Mekânlar',
    Profile: 'Profil',
  },
  failure: {
    offline: 'Çevrimdışısın. Bağlanıp tekrar dene.',
    slow: 'Beklediğimizden uzun sürdü. Tekrar dene.',
    unavailable: 'Bahane’ye ulaşamadık. Bağlantını kontrol edip tekrar dene.',
  },
  field: {
    required: 'Burayı boş bırakma.',
    invalid: 'Yazdığını kontrol et.',
    tooShort: 'En az {{limit}} karakter yaz.',
    tooLong: 'En fazla {{limit}} karakter yazabilirsin.',
    tooFew: 'En az {{limit}} tane seç.',
    tooMany: 'En fazla {{limit}} tane seçebilirsin.',
    tooSmall: 'En az {{limit}} olmalı.',
    tooBig: 'En fazla {{limit}} olabilir.',
  },
  problems: { abusive: 'Bu sözlere burada yer yok. Başka türlü yazmayı dene.' },
  refusals: {
    'signed-out': 'Oturumun kapandı. Devam etmek için yeniden giriş yap.',
    'no-profile': 'Önce profilini tamamla.',
    suspended: 'Hesabın askıya alındı.',
    forbidden: 'Bunu yapmaya yetkin yok.',
    'invalid-input': 'Girdiğin bilgilerden biri geçersiz. Kontrol edip tekrar dene.',
    'rate-limited': 'Kısa sürede çok fazla işlem yaptın. Bir kahve molası ver, sonra tekrar dene.',
    'not-found': 'Buna artık ulaşılamıyor.',
  },
};
