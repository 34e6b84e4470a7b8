import type { LegalTexts } from './page';

export const tr: LegalTexts = ({ name, email }) => ({
  terms: {
    title: 'Kullanım koşulları',
    sections: [
      [
        'Hizmet',
        `Bahane, ${name} tarafından sunulur. Türkiye’deki kahveseverlerin birbirini bulmasını, konuşmasını ve buluşmasını sağlar. Profil oluşturarak bu koşulları kabul etmiş olursun.`,
      ],
      [
        'Hesabın',
        '18 yaşını doldurmuş olman, doğru bilgi vermen ve yalnızca kendin için tek bir hesap kullanman gerekir. Hesabını dilediğin zaman Ayarlar’dan silebilirsin.',
      ],
      [
        'Topluluk kuralları',
        'Tacize, nefret söylemine, tehdide, cinsel içeriğe, spam’e, başkasının kimliğine bürünmeye ve hukuka aykırı hiçbir şeye hoşgörü göstermeyiz. Başkalarının bilgilerini ya da fotoğraflarını izinsiz paylaşma.',
        'Her üyeyi engelleyebilir, her içeriği menüsünden şikâyet edebilirsin. Moderatörler gerekçesini belirterek içeriği kaldırabilir, yazarını uyarabilir ya da hesabı askıya alabilir.',
      ],
      [
        'Paylaştıkların',
        'Yazdıkların ve fotoğrafların sana aittir. Bahane’de tuttuğun sürece bunları saklamamıza ve göstermemize izin vermiş olursun. Eklediğin mekânlar ve kahveler ortak kataloğa katılır ve orada kalır.',
      ],
      [
        'Yüz yüze buluşmalar',
        'Üyelerin kimliğini doğrulamayız; her etkinlikten onu düzenleyen sorumludur. Herkese açık yerlerde buluş, nereye gittiğini bir arkadaşına haber ver.',
      ],
      [
        'Abonelikler',
        'Premium ve İşletme, App Store ya da Google Play üzerinden ödenen aylık aboneliklerdir. Dönem bitmeden en az 24 saat önce mağazadan iptal etmezsen yenilenir. İadeleri mağaza yürütür. Hesabını silmek aboneliğini iptal etmez.',
      ],
      [
        'Değişiklikler ve uyuşmazlıklar',
        `Bu koşullardaki önemli değişiklikleri önceden bildiririz. Türk hukuku uygulanır; tüketici hakların saklıdır. Soruların ya da bir moderatör kararına itirazın için ${email} adresine yaz.`,
      ],
    ],
  },
  privacy: {
    title: 'Aydınlatma metni',
    sections: [
      [
        'Veri sorumlusu',
        `6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında verilerini veri sorumlusu sıfatıyla ${name} işler. Bize ${email} adresinden ulaşabilirsin.`,
      ],
      [
        'Topladığımız veriler',
        'Uygulamada senden aldıklarımız: e-posta adresin, adın, doğum yılın, fotoğrafın, barista olup olmadığın, damak tadın, modun, ilin ve ilçen; davetlerin, mesajların, etkinliklerin, okuttuğun ve sevdiğin kahveler, önerilerin, şikâyetlerin ve engellediklerin. Bir işletmenin yönettiği sayfayı açtığında o günü, damak tadın ve modunla birlikte, son açışından 60 gün sonrasına kadar saklarız.',
        'İzin verirsen telefonundan aldıklarımız: konumun ve bildirim anahtarı. Konumun saklanmadan önce yaklaşık 1 km’ye yuvarlanır; tam konumun yalnızca mesafe ölçmek için kullanılır, saklanmaz. Mağazadan yalnızca aboneliğinin durumunu alırız; kart bilgilerin bize ulaşmaz. Çökme raporlarında telefonun modeli ve hatanın yeri bulunur.',
      ],
      [
        'Amaç ve hukuki sebep',
        'Hesabını açmak, seni eşleştirmek, mesajlarını ve bildirimlerini iletmek (sözleşmenin ifası, madde 5/2-c); topluluğu güvenli, uygulamayı çalışır tutmak (meşru menfaat, madde 5/2-f); hukuki yükümlülüklerimizi yerine getirmek (madde 5/2-ç).',
      ],
      [
        'Diğer üyelerin gördükleri',
        'Adın, yaşın, fotoğrafın, barista olup olmadığın, damak tadın, modun ve ilin; yaklaşık bir mesafe aralığı, katıldığın etkinlikler ve yazdığın tüyolar. E-posta adresini, doğum yılını ve konumunu göremezler. İşletmeler yalnızca toplamları, damak tatlarını da ancak en az beş kişilik gruplar için görür.',
      ],
      [
        'Verilerin aktarıldığı taraflar',
        'Google (Firebase) verileri Frankfurt’ta saklar ve giriş işlemlerini yürütür. Apple ve Google bildirimleri iletir ve ödemeleri alır; Mapbox haritaları çizer; Sentry çökme raporlarını alır; e-posta sağlayıcımız kodlarını gönderir. Bu sağlayıcılar yurt dışındadır. Veri satmayız, reklam ağı kullanmayız. Yetkili makamlara yalnızca kanun gerektirdiğinde veri veririz.',
      ],
      [
        'Saklama süresi',
        'Verilerini hesabın açık olduğu sürece saklarız. Hesabını sildiğinde profilin hemen gizlenir ve 30 gün içinde silinir.',
        'Geriye kalanlar: karşı tarafa “Silinmiş üye” adıyla görünen mesaj metinlerin, eklediğin mekânlar, kahveler ve markalar, yaptığın şikâyetler ve moderatör kararlarının kaydı. Bunların hiçbirinde adın ya da hesabın yer almaz. Giriş denemelerini sınırlayan anahtarlı özetler en fazla 2 gün saklanır. Hesap askıdayken silindiyse yeniden üye olunamaması için adresin anahtarlı özeti 2 yıl saklanır.',
        'Şikâyet edilen içeriğin kopyası ile yazarının adresinin anahtarlı özeti karardan sonra 180 gün, moderatör kararları 2 yıl saklanır.',
        'Hesabını sildiğinde hakkında açık bir şikâyet varsa bu şikâyet karara bağlanana kadar, en fazla 30 gün saklanır. Askıya alma kararı çıkarsa aynı adresle 2 yıl üye olamazsın. Karardan önce yeniden üye olursan şikâyet yeni hesabına geçer.',
      ],
      [
        'Hakların',
        `Kanun’un 11. maddesi uyarınca hangi verilerinin neden işlendiğini ve kimlere aktarıldığını öğrenebilir, düzeltilmesini ya da silinmesini isteyebilir, yalnızca otomatik analizle ortaya çıkan bir sonuca itiraz edebilir, hukuka aykırı işlemeden doğan zararının giderilmesini talep edebilirsin. Verilerini Ayarlar’dan indirebilir, hesabını oradan silebilirsin. Diğer talepler için ${email} adresine yaz; 30 gün içinde yanıtlarız.`,
      ],
    ],
  },
  deletion: {
    title: 'Hesabını silme',
    sections: [
      ['Uygulamadan', 'Sırasıyla Profil, Ayarlar ve Hesabı sil’e dokun.'],
      [
        'Uygulama olmadan',
        `Giriş yaptığın e-posta adresinden ${email} adresine yazarak Bahane hesabının silinmesini iste.`,
      ],
      [
        'Sonra ne olur?',
        'Profilin hemen gizlenir ve oturumun kapanır. Etkinliklerin iptal edilir, ayırdığın yerler boşalır. Geri kalanı 30 gün içinde silinir; adın olmadan saklanan birkaç şey Aydınlatma metninde yazar.',
        'Aboneliğini App Store ya da Google Play’den ayrıca iptal etmen gerekir.',
      ],
    ],
  },
  'child-safety': {
    title: 'Çocuk güvenliği',
    sections: [
      [
        'Yalnızca yetişkinler',
        `${name} tarafından sunulan Bahane, 18 yaşını doldurmuş kişiler içindir. Bir çocuğa ait olduğu anlaşılan hesap kapatılır.`,
      ],
      [
        'Yasak olanlar',
        'Bir çocuğu cinselleştiren, istismar eden ya da tehlikeye atan her türlü içerik ve davranış yasaktır. Böyle bir içeriği öğrendiğimiz anda kaldırır, hesabı askıya alır ve yetkili makamlara bildiririz.',
      ],
      [
        'Nasıl bildirebilirsin?',
        `Herhangi bir kişinin, mesajın ya da etkinliğin menüsünden şikâyette bulunabilir, çocuk güvenliği için ${email} adresine yazabilirsin. Bir çocuk şu an tehlikedeyse 112’yi ara. ALO 183’ü arayabilir ya da ihbarweb.org.tr üzerinden de ihbarda bulunabilirsin.`,
      ],
    ],
  },
});
