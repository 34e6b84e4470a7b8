import type { Language } from '../kernel';

/** What a moderator can give, with one tap, as the reason for turning something down. */
export const READY_REASONS = {
  spam: {
    tr: 'Bahane reklam yapma, satış ya da para isteme yeri değil.',
    en: 'Bahane isn’t for advertising, selling or asking for money.',
  },
  closed: { tr: 'Kapanmış ya da artık bulunmuyor.', en: 'This is closed or no longer available.' },
  duplicate: { tr: 'Bu zaten Bahane’de kayıtlı.', en: 'This is already on Bahane.' },
  unverified: { tr: 'Bu bilgileri doğrulayamadık.', en: 'We couldn’t confirm these details.' },
  notCoffee: {
    tr: 'Bu barkod bir kahveye ait değil.',
    en: 'This barcode doesn’t belong to a coffee.',
  },
};

/** A ready-made reason in its reader's language. A moderator's own words stay as they are. */
export function reasonIn(language: Language, reason: string): string {
  const ready = Object.values(READY_REASONS).find((texts) => Object.values(texts).includes(reason));
  return ready?.[language] ?? reason;
}
