import type { en } from './en';

export const tr: typeof en = {
  label: 'Reklam',
  menu: 'Bu reklam hakkında',
  remove: 'Premium ile reklamları kaldır',
  premium: { title: 'Bahane Premium', detail: 'Sınırsız davet, erken erişim, sıfır reklam.' },
  problems: {},
  refusals: {},
};
