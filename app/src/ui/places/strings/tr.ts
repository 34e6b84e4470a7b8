import type { en } from './en';

export const tr: typeof en = {
  distance: {
    metres: '{{value}}\u00a0m',
    kilometres: '{{value}}\u00a0km',
    fromCentre: 'Şehir merkezine {{distance}}',
  },
  cities: {
    title: 'Şehrini seç',
    search: 'İl ya da ilçe ara',
    none: 'Bu adda bir il ya da ilçe yok. Yazımı kontrol et.',
  },
  map: {
    cluster: 'Burada {{size}} yer var. Yakınlaştır',
    you: 'Buradasın',
    locate: 'Konumumu göster',
    denied: 'Konum izni kapalı, mesafeleri şehir merkezinden ölçüyoruz.',
    unavailable: 'Konumunu bulamadık. Birazdan tekrar dene.',
    settings: 'Ayarlar',
  },
  directions: { label: 'Yol tarifi', failed: 'Harita uygulaması açılamadı.' },
  problems: {},
  refusals: {},
};
