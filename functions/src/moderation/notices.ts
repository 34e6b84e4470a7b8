import { SANCTION_PATH, reasonIn, type Language, type NoticeText } from '@bahane/domain';
import type { Notice } from '../notifications';

const notice = (
  kind: Notice['kind'],
  path: string,
  texts: Record<Language, NoticeText>,
): Notice => ({
  kind,
  path,
  text: (language) => texts[language],
});

export const workWaitsNotice = (count: number) =>
  notice('moderation', '/admin', {
    tr: { title: 'İncelenecekler var', body: `Kuyrukta ${count} yeni kayıt bekliyor.` },
    en: { title: 'There’s work in the queue', body: `New since the last alert: ${count}.` },
  });

export const approvalNotice = (name: string, path: string) =>
  notice('review', path, {
    tr: { title: 'Önerin yayında', body: `${name} artık Bahane’de. Eline sağlık!` },
    en: { title: 'Your suggestion is live', body: `${name} is now on Bahane. Thank you!` },
  });

export const rejectionNotice = (name: string, reason: string, path: string) =>
  notice('review', path, {
    tr: { title: 'Önerini ekleyemedik', body: `${name}: ${reasonIn('tr', reason)}` },
    en: { title: 'We couldn’t add your suggestion', body: `${name}: ${reasonIn('en', reason)}` },
  });

// These two show on a lock screen, so the particulars stay in the app.

export const sanctionNotice = notice('review', SANCTION_PATH, {
  tr: { title: 'Moderatörlerden bir mesajın var', body: 'Okumak için Bahane’yi aç.' },
  en: { title: 'A message from the moderators', body: 'Open Bahane to read it.' },
});

export const reportOutcomeNotice = (wasUpheld: boolean) =>
  notice('review', '/profile', {
    tr: {
      title: 'Şikâyetini inceledik',
      body: wasUpheld
        ? 'Gerekeni yaptık. Haber verdiğin için teşekkürler.'
        : 'Kurallara aykırı bir şey bulmadık. Yine de haber verdiğin için teşekkürler.',
    },
    en: {
      title: 'We reviewed your report',
      body: wasUpheld
        ? 'We’ve acted on it. Thank you for telling us.'
        : 'We found nothing against the rules. Thank you for telling us all the same.',
    },
  });
