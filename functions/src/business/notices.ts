import { BUSINESS_PANEL_PATH, reasonIn, type Language, type NoticeText } from '@bahane/domain';
import type { Notice } from '../notifications';

const panelNotice = (texts: Record<Language, NoticeText>): Notice => ({
  kind: 'review',
  path: BUSINESS_PANEL_PATH,
  text: (language) => texts[language],
});

export const claimApprovedNotice = (name: string) =>
  panelNotice({
    tr: { title: 'Başvurun onaylandı', body: `${name} sayfasını artık sen yönetiyorsun.` },
    en: { title: 'Your claim is approved', body: `You now manage ${name}.` },
  });

export const claimRejectedNotice = (name: string, reason: string) =>
  panelNotice({
    tr: { title: 'Başvurunu onaylayamadık', body: `${name}: ${reasonIn('tr', reason)}` },
    en: { title: 'We couldn’t approve your claim', body: `${name}: ${reasonIn('en', reason)}` },
  });

export const handedOverNotice = (name: string) =>
  panelNotice({
    tr: { title: `${name} el değiştirdi`, body: 'Bir yanlışlık varsa yeniden başvurabilirsin.' },
    en: { title: `${name} has a new owner`, body: 'If that is a mistake, claim it again.' },
  });
