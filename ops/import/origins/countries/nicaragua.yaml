id: nicaragua
name: { tr: Nikaragua, en: Nicaragua }
aliases: [Nicaraguan]
continent: americas
terrain: lake
altitudeM: 1150
tasteNotes: [chocolatey, nutty]
harvest: { from: 12, to: 3 }
varieties: [Caturra, Catuaí, Maragogipe]
processes: [washed]
story:
  tr: |
    Göller ve yanardağlar ülkesinde kahve kuzeydeki dağlarda toplanıyor: Jinotega, Matagalpa
    ve Nueva Segovia. Savaşlar ve kasırgalar üretimi defalarca sarstı; çiftçiler her seferinde
    kooperatiflerle toparlandı.

    Paketten şaşırtıcı irilikte çekirdekler çıkarsa büyük olasılıkla “fil çekirdeği” denen
    **Maragogipe** ya da onun bir melezidir.
  en: |
    In the land of lakes and volcanoes, coffee gathers in the northern mountains: Jinotega,
    Matagalpa and Nueva Segovia. Wars and hurricanes have set it back more than once, and each
    time the farmers recovered through their cooperatives.

    If the beans in your bag are startlingly large, they are probably **Maragogipe**, the
    “elephant bean”, or one of its crosses.
regions:
  - id: jinotega
    name: { tr: Jinotega, en: Jinotega }
    terrain: lake
    altitudeM: 1150
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 12, to: 3 }
    varieties: [Caturra, Catuaí]
    processes: [washed, natural]
    story:
      tr: |
        Nikaragualılar Jinotega’ya “sisler kenti” diyor. Apanás Gölü’nün çevresindeki bulut
        ormanları, ülkenin en çok kahve üreten yöresi. Hava öyle nemli ki yıkanan kahve kuruması
        için çoğu zaman aşağıdaki vadilere taşınıyor.

        ## Fincanda

        Kolay içimlidir: **kakao, ceviz** ve yumuşak bir elma asiditesi.
      en: |
        Nicaraguans call Jinotega the city of mists. The cloud forests around Lake Apanás grow
        more coffee than any other part of the country. The air is so damp that washed coffee is
        often trucked down to the valleys to dry.

        ## In the cup

        Easy to drink, with **cocoa, walnut** and a soft, apple-like acidity.
