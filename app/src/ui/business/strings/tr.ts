import type { en } from './en';

export const tr: typeof en = {
  title: 'İşletme paneli',
  kind: { venue: 'Mekân', brand: 'Marka' },
  remove: 'Kaldır: {{name}}',
  save: { send: 'Kaydet', sent: 'Kaydedildi' },
  locked: {
    title: 'Burası İşletme üyelerine özel',
    message:
      'Üyeliğin bittiyse merak etme: mekânların, markaların ve kahvelerin bıraktığın gibi duruyor.',
    action: 'İşletme üyeliğini incele',
  },
  unavailable: {
    title: 'Bu sayfa açılamıyor',
    message: 'Artık listede değil ya da yöneticisi sen değilsin.',
  },
  page: {
    isYours: { venue: 'Bu mekân senin mi?', brand: 'Bu marka senin mi?' },
    claim: 'Sahiplen, sayfasını sen yönet.',
    manage: 'Bu sayfayı yönet',
  },
  panel: {
    emptyTitle: 'Tabelanı as',
    emptyMessage: 'Mekânını ya da markanı sahiplen; sayfasını düzenle, kimlerin ilgilendiğini gör.',
    pages: 'Sayfaların',
    claims: 'Başvuruların',
    edit: 'Düzenle',
    events: 'Etkinlikler',
    menu: 'Sayfa seçenekleri',
    view: 'Üyelerin gözünden gör',
  },
  find: {
    title: 'İşletmeni bul',
    search: { venue: 'Mekânın adı', brand: 'Markanın adı' },
    noVenue: 'Böyle bir mekân henüz yok',
    noVenueMessage: 'Önce ekle. Listeye girince sahiplenebilirsin.',
    addVenue: 'Mekânını ekle',
    noBrand: 'Markanı adıyla ara',
    noBrandMessage:
      'Çıkmıyorsa paketlerinden birini okutup öner. Markan da onunla birlikte listeye girer.',
    scan: 'Paket okut',
  },
  claim: {
    title: { venue: 'Mekânı sahiplen', brand: 'Markayı sahiplen' },
    gains: {
      venue:
        'Başvurun onaylanınca sayfayı düzenleyebilir, istatistiklerini görebilirsin. “Öne çıkan” rozeti de senin olur.',
      brand:
        'Başvurun onaylanınca kahvelerini barkodlarıyla ekleyebilir, istatistiklerini görebilirsin.',
    },
    evidence: 'Senin olduğunu nasıl anlarız?',
    evidenceHint:
      'Görevini yaz; vergi ya da MERSİS numarası veya arayabileceğimiz bir iş telefonu ekle. Bunu yalnızca moderatörler okur.',
    contested: 'Bu sayfanın zaten bir sahibi var. Neden sana geçmesi gerektiğini anlat.',
    waiting: 'Başvurun inceleniyor. Değişiklik yaparsan sıranı kaybetmezsin.',
    send: 'Başvuruyu gönder',
    sent: 'Başvurun gönderildi',
    sentOn: '{{day}} tarihinde gönderdin. Sonucu burada göreceksin.',
    status: { pending: 'İnceleniyor', rejected: 'Onaylanmadı' },
    amend: 'Bilgi ekle',
    again: 'Yeniden başvur',
    pushReason: 'Başvurun sonuçlanınca hemen haberin olsun.',
  },
  release: {
    claim: { action: 'Geri çek', message: 'Başvurun ve yazdıkların silinir.' },
    page: {
      action: 'Yönetmeyi bırak',
      message:
        'Sayfa sahipsiz ve rozetsiz olarak listede kalır. Yeniden yönetmek için tekrar başvurman gerekir.',
    },
  },
  trends: {
    title: 'Son {{days}} gün',
    metric: { views: 'Ziyaret', joins: 'Katılım', recommends: 'Öneri' },
    count: {
      views_one: '1 ziyaret',
      views_other: '{{count}} ziyaret',
      joins_one: '1 katılım',
      joins_other: '{{count}} katılım',
      recommends_one: '1 öneri',
      recommends_other: '{{count}} öneri',
    },
    about: {
      views: 'Sayfanı açan her üye günde bir kez sayılır, sen sayılmazsın.',
      recommends: 'Mekânını öneren üyeler.',
    },
    joinsOf: {
      venue: 'Mekânındaki etkinliklere katılanlar.',
      brand: 'Düzenlediğin etkinliklere katılanlar.',
    },
    before: 'Önceki {{days}} gün: {{total}}.',
    up: '%{{value}} arttı',
    down: '%{{value}} azaldı',
    new: 'Yeni',
    chart: '{{metric}}, gün gün',
    chosenDay: 'Seçili gün',
    dayBefore: 'Önceki gün',
    dayAfter: 'Sonraki gün',
  },
  insights: {
    title: 'Kimler ilgileniyor?',
    visitors: 'Son {{days}} günde {{visitors}} üye bu sayfayı açtı.',
    methods: 'Nasıl demliyorlar?',
    notes: 'Hangi tatları seviyorlar?',
    moods: 'Hangi moddayken bakıyorlar?',
    tooFew:
      'Sayfanı {{least}} üye açtığında nasıl demlediklerini ve neyi sevdiklerini burada göreceksin.',
    noGroup: 'Henüz {{least}} kişiye ulaşan bir grup yok.',
    privacy:
      'Günde bir kez güncellenir. Kimsenin kimliği anlaşılmasın diye {{least}} kişiden küçük grupları göstermiyoruz.',
  },
  venue: {
    title: 'Mekânı düzenle',
    roasters: 'Çalıştığın kavurucular',
    roastersHint: 'Onların kahvesini okutanlar senin mekânını da görür.',
    findRoaster: 'Kavurucu ara',
  },
  brand: {
    title: 'Markayı düzenle',
    nameHint: 'Büyük-küçük harfleri, Türkçe karakterleri ve boşlukları düzeltebilirsin.',
  },
  coffees: {
    title: 'Kahveler',
    add: 'Kahve ekle',
    edit: 'Kahveyi düzenle',
    remove: 'Kahveyi kaldır',
    removeMessage: 'Katalogdan ve üyelerin raflarından kalkar; barkodu okutulunca artık bulunmaz.',
    emptyTitle: 'Henüz kahve yok',
    emptyMessage: 'Barkoduyla birlikte ekle, paketi okutan hemen bulsun.',
    noBarcode: 'Barkodu yok',
    barcodes: 'Barkodlar',
    barcodesHint: 'Her gramaj ve öğütüm için ayrı barkod ekleyebilirsin.',
    newBarcode: 'Barkodun rakamları',
    addBarcode: 'Barkodu ekle',
  },
  hosting: {
    title: 'Etkinlik araçları',
    create: 'Yeni etkinlik',
    duplicate: 'Kopyala',
    emptyTitle: { upcoming: 'Henüz planladığın bir şey yok', past: 'Geçmiş etkinliğin yok' },
    emptyMessage: 'Herkese açık cupping, atölye ve festivallerini o şehirde ayrıca tanıtırız.',
  },
  guests: {
    title: 'Konuk listesi',
    open: 'Konuklar',
    count_one: '1 konuk',
    count_other: '{{count}} konuk',
    joined: 'Kayıt: {{when}}',
    unnamed_one: '1 konuğun adı görünmüyor.',
    unnamed_other: '{{count}} konuğun adı görünmüyor.',
    search: 'Konuk ara',
    share: 'Listeyi paylaş',
    noMatch: 'Bu adda kimse yok',
    emptyTitle: 'Liste henüz boş',
    emptyMessage: 'Etkinliği sayfasından paylaş ya da eşleşmelerini davet et.',
    openEvent: 'Etkinliği aç',
  },
  problems: {},
  refusals: {
    'needs-business': 'Bunun için aktif bir İşletme üyeliği gerekiyor.',
    'already-yours': 'Bu sayfayı zaten sen yönetiyorsun.',
    'too-many-claims': 'Bir hesapta en fazla {{most}} başvuru olabilir. Önce birini geri çek.',
    'brand-renamed': 'Yalnızca yazımını düzeltebilirsin. Başka bir ad, başka bir marka demek.',
    'barcode-taken':
      '{{barcode}} başka bir kahveye kayıtlı: “{{coffee}}”. Yanlışsa o kahveyi şikâyet et.',
    'barcode-suggested':
      '{{barcode}} için bir üyenin önerisi inceleniyor. Şimdilik bu barkod olmadan kaydet.',
  },
};
