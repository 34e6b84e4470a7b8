import type { en } from './en';

export const tr: typeof en = {
  back: 'Geri',
  close: 'Kapat',
  cancel: 'Vazgeç',
  retry: 'Tekrar dene',
  loading: 'Yükleniyor',
  clearSearch: 'Aramayı temizle',
  increase: 'Artır: {{label}}',
  decrease: 'Azalt: {{label}}',
  badge: { new: '{{label}}, {{badge}} yeni', active: '{{label}}, {{badge}} açık' },
  locked: '{{label}}, Premium ile',
  percent: '%{{value}}',
  score: '%{{value}} uyum',
  offline: {
    banner: 'Çevrimdışısın. Kayıtlı bilgileri görüyorsun.',
    title: 'Bağlantı yok',
    message: 'Burası henüz telefonunda kayıtlı değil. Görmek için internete bağlan.',
    section: 'Bağlantın gelince burası da yüklenecek.',
  },
  failure: {
    title: 'Yükleyemedik',
    message: 'Bağlantını kontrol edip tekrar dene.',
    section: 'Bu bölüm yüklenemedi.',
    stale: 'Son hâlini getiremedik.',
  },
  crash: {
    title: 'Kahveyi döktük',
    message: 'Bizden kaynaklı bir sorun çıktı. Hesabın ve sohbetlerin yerinde duruyor.',
  },
  discard: {
    title: 'Kaydetmeden çıkıyor musun?',
    message: 'Buraya girdiklerin silinecek.',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye dön',
  },
  method: {
    espresso: 'Espresso',
    pourOver: 'Pour over',
    coldBrew: 'Cold brew',
    frenchPress: 'French press',
    aeroPress: 'AeroPress',
  },
  note: {
    fruity: 'Meyvemsi',
    chocolatey: 'Çikolatamsı',
    nutty: 'Fındıksı',
    floral: 'Çiçeksi',
    bold: 'Yoğun',
  },
  mood: {
    chatty: 'Konuşkan',
    focused: 'Odaklı',
    curious: 'Meraklı',
    relaxed: 'Sakin',
    energetic: 'Enerjik',
  },
};
