import type { Language, Profile } from '@bahane/domain';
import { error as logError } from 'firebase-functions/logger';
import type { Backend } from '../runtime';

type Letter = Record<Language, { subject: string; text: string }>;

export const suspensionLetter = (reason: string): Letter => ({
  tr: {
    subject: 'Bahane hesabın askıya alındı',
    text: `Moderatörün notu:\n${reason}\n\nİtiraz etmek, verilerini indirmek ya da hesabını silmek için uygulamayı aç.`,
  },
  en: {
    subject: 'Your Bahane account is suspended',
    text: `The moderator’s note:\n${reason}\n\nOpen the app to appeal, export your data or delete your account.`,
  },
});

export const reinstatementLetter: Letter = {
  tr: { subject: 'Bahane hesabın yeniden açıldı', text: 'Kaldığın yerden devam edebilirsin.' },
  en: { subject: 'Your Bahane account is open again', text: 'You can pick up where you left off.' },
};

/** A suspended member gets no pushes. The decision stands whether or not the mail goes out. */
export async function mailStanding(
  { auth, mail }: Backend,
  member: Profile,
  letter: Letter,
): Promise<void> {
  try {
    const { email } = await auth.getUser(member.id);
    if (email) await mail.send({ to: email, ...letter[member.language] });
  } catch {
    // Without the error, which would quote the address.
    logError('A member was not mailed about their standing');
  }
}
