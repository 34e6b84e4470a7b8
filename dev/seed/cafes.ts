type Cafe = [name: string, address: string, lat: number, lng: number];

/** Invented cafes on real streets. */
export const CAFES: Cafe[] = [
  ['Kuytu Demleme', 'Moda Caddesi', 40.9843, 29.0251],
  ['Lodos Kavurma Evi', 'Bahariye Caddesi', 40.9872, 29.0296],
  ['Üç Damla', 'Mühürdar Caddesi', 40.9884, 29.0232],
  ['Telve ve Tarçın', 'Şair Nefi Sokak', 40.9816, 29.0268],
  ['Son Vapur', 'Rıhtım Caddesi', 40.9934, 29.0257],
  ['Yeldeğirmeni Filtre Atölyesi', 'Karakolhane Caddesi', 40.9962, 29.0291],
  ['Serçe Espresso', 'Serasker Caddesi', 40.9897, 29.0268],
  ['Ağır Ateş', 'Kuşdili Caddesi', 40.9891, 29.0335],
  ['Kalamış Çekirdek', 'Fener Kalamış Caddesi', 40.9781, 29.0412],
  ['Doksan Üç Derece', 'Bağdat Caddesi', 40.9712, 29.0603],
  ['Ihlamur Altı', 'Bağdat Caddesi', 40.9615, 29.0801],
  ['Koru Kahve', 'Koşuyolu Caddesi', 41.0068, 29.0362],
  ['Cumba', 'İcadiye Caddesi', 41.0351, 29.0319],
  ['Martı Molası', 'Doğancılar Caddesi', 41.0219, 29.0127],
  ['Han İçi Kahvecisi', 'Mumhane Caddesi', 41.0251, 28.9781],
  ['Kule Dibi Demhane', 'Serdar-ı Ekrem Caddesi', 41.0267, 28.9752],
  ['Yokuş', 'Yeni Çarşı Caddesi', 41.0317, 28.9786],
  ['Kedili Pencere', 'Akarsu Yokuşu', 41.0311, 28.9835],
  ['İlk Çatlak', 'Şair Nedim Caddesi', 41.0447, 29.0014],
  ['Poyraz Soğuk Demleme', 'Ihlamurdere Caddesi', 41.0468, 29.0042],
  ['Topağacı Tadım Odası', 'Ihlamur Yolu', 41.0516, 28.9979],
  ['Bomonti Değirmen', 'Silahşör Caddesi', 41.0579, 28.9813],
  ['Erguvan', 'Cevdet Paşa Caddesi', 41.0771, 29.0421],
  ['Renkli Merdiven', 'Vodina Caddesi', 41.0299, 28.9487],
  ['Tahmis Sokağı', 'Hasırcılar Caddesi', 41.0163, 28.9691],
  ['Peron Kahve', 'İstasyon Caddesi', 40.9812, 28.8731],
];

export const TIPS = [
  'Haftanın Etiyopya’sını V60’ta iste, yanına da limonlu kek.',
  'Sabah ondan önce çok sakin. Cam kenarındaki masada priz var.',
  'Baristalar çekirdeği anlatmaya bayılıyor, sormaktan çekinme.',
  'Great flat white, and they will grind beans for your AeroPress.',
  'Arka bahçesi yazın serin oluyor. Kedisi kucağa çıkar, hazırlıklı gel.',
  'Soğuk demlemesi öğleden sonra bitiyor, erken uğra.',
  'Kendi bardağını getirirsen indirim yapıyorlar.',
];
