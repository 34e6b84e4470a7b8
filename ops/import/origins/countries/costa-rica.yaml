id: costa-rica
name: { tr: Kosta Rika, en: Costa Rica }
aliases: [Kostarika]
continent: americas
terrain: forest
altitudeM: 1400
tasteNotes: [fruity, chocolatey]
harvest: { from: 10, to: 3 }
varieties: [Caturra, Catuaí, Villa Sarchí]
processes: [washed, honey]
story:
  tr: |
    Kosta Rika, Orta Amerika’da kahveyi ilk ticarileştiren ülke. Sekiz yetiştirme bölgesi var.
    2000’lerde pek çok aile kendi küçük işleme tesisini kurdu ve kahvesini kendi adıyla
    satmaya başladı.

    **Honey** yöntemi bu tesislerde ün kazandı. İçinde bal yok: çekirdek, meyvenin yapışkan
    tabakası üstündeyken kurutuluyor. Sarı, kırmızı ve siyah adları kururken aldığı renkten
    geliyor.
  en: |
    Costa Rica was the first country in Central America to make an industry of coffee, and has
    eight growing regions. In the 2000s many families built small mills of their own and began
    selling under their own names.

    Those mills made the **honey** process famous. No honey is involved: the bean dries with
    the fruit’s sticky layer still on it. Yellow, red and black name the colour that it takes
    on.
regions:
  - id: tarrazu
    name: { tr: Tarrazú, en: Tarrazú }
    terrain: highland
    altitudeM: 1700
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 11, to: 3 }
    varieties: [Caturra, Catuaí]
    processes: [washed, honey]
    story:
      tr: |
        Başkent San José’nin güneyindeki bu dağlık yöreye, kasabaları aziz adları taşıdığı için
        *Los Santos* da deniyor. Ülkenin en yüksek çiftliklerinden bazıları burada. Hasat kurak
        mevsime denk geldiğinden kahve güneşte rahatça kuruyor.

        ## Fincanda

        Berrak ve canlıdır: **portakal, kayısı ve çikolata**. Honey işlenmişleri daha tatlı ve
        yuvarlak olur.
      en: |
        This mountain district south of San José is also called *Los Santos*, because its towns
        are named after saints. Some of the country’s highest farms are here. The harvest falls in
        the dry season, so the coffee dries easily in the sun.

        ## In the cup

        Clear and lively, with **orange, apricot and chocolate**. Honey lots are sweeter and
        rounder.
