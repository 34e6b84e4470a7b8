id: guatemala
name: { tr: Guatemala, en: Guatemala }
aliases: [Guatemalan]
continent: americas
terrain: volcano
altitudeM: 1500
tasteNotes: [fruity, chocolatey]
harvest: { from: 11, to: 4 }
varieties: [Bourbon, Caturra, Catuaí]
processes: [washed]
story:
  tr: |
    İki okyanusun arasındaki bu küçük ülkeye yanardağlar, krater gölleri ve yağmur ormanları
    sığıyor. Kahve, 19. yüzyılda sentetik boyalar doğal boya ticaretini bitirince başlıca
    ihraç ürünü oldu.

    Ulusal kahve birliği **Anacafé**, her biri kendi tadıyla anılan sekiz bölge tanımlıyor.
    Hemen hepsinde kahve gölgede yetişiyor.
  en: |
    Volcanoes, crater lakes and rainforest all fit into this small country between two oceans.
    Coffee became its main export in the 19th century, when synthetic dyes ended the trade in
    natural ones.

    The national coffee association, **Anacafé**, defines eight regions, each with a taste of
    its own. In nearly all of them coffee grows under shade.
regions:
  - id: antigua
    name: { tr: Antigua, en: Antigua }
    terrain: volcano
    altitudeM: 1500
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 1, to: 3 }
    varieties: [Bourbon, Caturra]
    processes: [washed]
    story:
      tr: |
        Eski başkent Antigua’nın vadisini üç yanardağ çevreliyor: Agua, Acatenango ve hâlâ etkin
        olan Fuego. Fuego’nun külü toprağı tazeliyor; topraktaki ponza taşı da az yağan yağmuru
        tutuyor.

        ## Fincanda

        Dolgun ve zariftir: **kakao, badem ve hafif baharat**, üstünde portakal kabuğu. Klasik
        kahve tadını sevenler için.
      en: |
        Three volcanoes ring the valley of the old capital: Agua, Acatenango and Fuego, which is
        still active. Fuego’s ash renews the soil, and the pumice in it holds on to what little
        rain falls.

        ## In the cup

        Full and elegant, with **cocoa, almond and mild spice** under a twist of orange peel. For
        those who like coffee to taste of coffee.
  - id: huehuetenango
    name: { tr: Huehuetenango, en: Huehuetenango }
    aliases: [Huehue]
    terrain: peaks
    altitudeM: 1700
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 1, to: 4 }
    varieties: [Bourbon, Caturra, Pacamara]
    processes: [washed]
    story:
      tr: |
        “Ueuetenango” diye okunur. Meksika sınırındaki bu sarp yörenin dağları volkanik değil,
        kireç taşı. Meksika ovalarından esen sıcak ve kuru rüzgâr donu önlediği için kahve 2.000
        metreye kadar çıkabiliyor. Yollar uzun olduğundan çoğu üretici ürününü kendi işliyor.

        ## Fincanda

        Ülkenin en meyvemsi kahvelerindendir: **elma, kiraz ve karamel**, şarabı andıran bir
        asidite.
      en: |
        Say “way-way-teh-NAN-go”. The mountains of this rugged district on the Mexican border are
        limestone, not volcanic. A hot, dry wind off the Mexican plains keeps frost away, so
        coffee can grow up to 2,000 metres. The roads are long, and most growers process their own
        crop.

        ## In the cup

        Among Guatemala’s fruitiest: **apple, cherry and caramel**, with an acidity like wine.
  - id: atitlan
    name: { tr: Atitlán, en: Atitlán }
    terrain: lake
    altitudeM: 1500
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 12, to: 3 }
    varieties: [Bourbon, Caturra]
    processes: [washed]
    story:
      tr: |
        Atitlán Gölü dev bir volkanik çukuru dolduruyor. Kahve, göle inen yanardağ yamaçlarında,
        çoğu Maya kökenli küçük üreticilerin bahçelerinde yetişiyor. Öğleden sonraları suyu
        kabartan *Xocomil* rüzgârı yörenin iklimini belirliyor.

        ## Fincanda

        Aromatik ve dolgundur: **limon, çikolata** ve hafif çiçek notaları.
      en: |
        Lake Atitlán fills a vast volcanic basin. Coffee grows on the volcanoes that slope down to
        it, in the gardens of smallholders, most of them Maya. The *Xocomil*, a wind that stirs
        the water each afternoon, shapes the local climate.

        ## In the cup

        Aromatic and full, with **lemon, chocolate** and a hint of flowers.
