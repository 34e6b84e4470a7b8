import type { en } from './en';

export const tr: typeof en = {
  distance: {
    metres: '{{value}}\u00a0m',
    kilometres: '{{value}}\u00a0km',
    fromCentre: 'Şehir merkezine {{distance}}',
    under: '{{toKm}}\u00a0km’den yakın',
    between: '{{fromKm}}–{{toKm}}\u00a0km',
    over: '{{fromKm}}\u00a0km’den uzak',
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
    unavailable: 'Konumunu bulamadık. Birazdan yeniden dene.',
    settings: 'Ayarlar',
  },
  directions: { label: 'Yol tarifi', failed: 'Harita uygulaması açılamadı.' },
  problems: {},
  refusals: {},
};
