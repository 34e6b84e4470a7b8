import type { forMembers as en } from './members.en';

export const forMembers: typeof en = {
  sanction: {
    warningTitle: 'Moderatörlerden bir uyarı',
    removalTitle: 'Bir içeriğini kaldırdık',
    about: {
      member: 'Hesabınla ilgili.',
      invite: 'Gönderdiğin bir davetle ilgili.',
      message: 'Gönderdiğin bir mesajla ilgili.',
      event: 'Oluşturduğun bir etkinlikle ilgili.',
      tip: 'Yazdığın bir tüyoyla ilgili.',
      venue: 'Eklediğin bir mekânla ilgili.',
      coffee: 'Eklediğin bir kahveyle ilgili.',
      brand: 'Eklediğin bir markayla ilgili.',
    },
    removed: 'Artık kimseye görünmüyor.',
    profileReset: 'Adını ve fotoğrafını sıfırladık; yenilerini Profil’den seçebilirsin.',
    moderatorsNote: 'Moderatörün notu',
    consequence: 'Tekrarlanırsa hesabın askıya alınabilir.',
    acknowledge: 'Anladım',
  },
  suspended: {
    title: 'Hesabın askıya alındı',
    message:
      'Kimseye görünmüyorsun; davet, mesaj ve etkinlikler kapalı. Yanıldığımızı düşünüyorsan {{email}} adresine yaz.',
    appeal: 'E-postayla itiraz et',
  },
  export: {
    title: 'Verilerini paket yapalım',
    message: 'Bahane’de seninle ilgili ne varsa tek bir JSON dosyasında.',
    profile: 'Profilin, fotoğrafın, üyeliğin ve ayarların',
    people: 'Davetlerin, eşleşmelerin, gönderdiğin mesaj ve fotoğraflar',
    coffee: 'Etkinliklerin, rafın, önerdiğin mekân ve kahveler',
    safety: 'Engellediklerin, şikâyetlerin ve varsa aldığın uyarılar',
    caution: 'Dosya sana özel ve şifreli değil. Nereye gönderdiğine dikkat et.',
    action: 'Dosyamı hazırla',
  },
  deletion: {
    subscribed: 'Aboneliğin sürüyor',
    subscription:
      'Hesabı silmek aboneliği iptal etmez. App Store ya da Google Play’den iptal etmezsen yenilenmeye devam eder.',
    manage: 'Aboneliği yönet',
    consequences: 'Silince ne olur?',
    atOnce: 'Profilin hemen gizlenir, tüm cihazlarda oturumun kapanır.',
    events: 'Düzenlediğin etkinlikler iptal olur, katıldıklarındaki yerin boşalır.',
    erased:
      'Eşleşmelerin, fotoğrafların, rafın ve tüyoların çoğunlukla birkaç dakikada, en geç {{days}} günde silinir.',
    kept: 'Gönderdiğin mesajlar karşı tarafta “Silinmiş üye” adıyla kalır. Eklediğin mekân ve kahveler de adın olmadan durur.',
    before: 'Gitmeden önce',
    pause: 'Silmek yerine mola ver',
    pauseHint: 'Yeni kişilere görünmezsin, sohbetlerin kalır.',
    done: 'Hesabın silindi.',
    paused: 'Profilin molada. İstediğin zaman Ayarlar’dan dönebilirsin.',
    action: 'Hesabımı sil',
    confirmTitle: 'Hesabın silinsin mi?',
    confirmMessage: 'Bunun geri dönüşü yok. İstersen sonra sıfırdan üye olabilirsin.',
    confirmSubscribed:
      'Bunun geri dönüşü yok. Aboneliğini mağazadan iptal etmezsen ücret alınmaya devam eder.',
    confirm: 'Kalıcı olarak sil',
  },
};
