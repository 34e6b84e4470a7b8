import type { en } from './en';

export const tr: typeof en = {
  title: 'Üyelik',
  tier: { free: 'Ücretsiz', premium: 'Premium', business: 'İşletme' },
  reason: {
    none: 'Daha çok kahve, daha çok muhabbet.',
    invites: 'Bugünkü {{invites}} davetini kullandın.',
    profiles: 'Bugünkü {{profiles}} profilin hepsini gördün.',
    filters: 'Tam kafana göre kahveseverleri bul.',
    earlyAccess: 'Yerini herkesten önce ayır.',
    photos: 'Fincanında ne var, göster.',
    ads: 'Sade kahve, reklamsız.',
    eventTypes: 'Tadım, atölye ve festival düzenle.',
    business: 'Kahveseverleri mekânına getir.',
  },
  perks: {
    free: [
      'Günde {{invites}} davet ve {{profiles}} profil',
      'Etkinlikler, kökenler ve mekânlar',
      'Yazılı mesajlaşma',
      'Reklamlı',
    ],
    premium: [
      'Sınırsız davet ve eşleşme',
      'Uyum, yöntem ve mesafe filtreleri',
      'Etkinliklere erken erişim',
      'Fotoğraflı mesajlar',
      'Reklam yok',
    ],
    business: [
      'Premium’daki her şey',
      'Mekânların ve markaların için panel',
      'Tadım, atölye ve festivaller',
      'İstatistikler ve müşteri içgörüleri',
      'Öne çıkan mekân rozeti',
    ],
  },
  monthly: 'Ayda {{price}}',
  current: 'Şu anki planın',
  buy: '{{tier}} üyeliğine geç',
  welcome: '{{tier}} üyeliğin başladı.',
  pending: 'Mağaza onay bekliyor. Onay gelince üyeliğin başlar.',
  restore: 'Satın alımı geri yükle',
  restored: 'Üyeliğin geri yüklendi.',
  nothingToRestore: 'Bu mağaza hesabında etkin bir abonelik yok.',
  storeClosed: 'Mağazada şu an sunulan bir plan yok.',
  refusals: {
    'purchase-not-valid': 'Mağaza etkin bir abonelik doğrulayamadı.',
    'purchase-of-another-member': 'Bu abonelik başka bir Bahane hesabına ait.',
  },
};
