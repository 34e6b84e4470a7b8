import { CODE_LIFETIME, MINUTE, type Language } from '@bahane/domain';

const minutes = CODE_LIFETIME / MINUTE;

export const CODE_MAILS: Record<Language, (code: string) => { subject: string; text: string }> = {
  tr: (code) => ({
    subject: `Bahane giriş kodun: ${code}`,
    text: [
      `Giriş kodun: ${code}`,
      `Kod ${minutes} dakika geçerli ve yalnızca bir kez kullanılabilir. Kimseyle paylaşma.`,
      'Bu kodu sen istemediysen bir şey yapmana gerek yok.',
    ].join('\n\n'),
  }),
  en: (code) => ({
    subject: `Your Bahane sign-in code: ${code}`,
    text: [
      `Your sign-in code: ${code}`,
      `It works once, within ${minutes} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, there is nothing you need to do.",
    ].join('\n\n'),
  }),
};
