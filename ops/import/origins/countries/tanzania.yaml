id: tanzania
name: { tr: Tanzanya, en: Tanzania }
aliases: [Tanzanie, Tansania, Tanzanian]
continent: africa
terrain: savanna
altitudeM: 1500
tasteNotes: [fruity, chocolatey]
harvest: { from: 7, to: 12 }
varieties: [Bourbon, Kent]
processes: [washed]
story:
  tr: |
    Tanzanya’nın arabicası birbirinden uzak iki kuşakta yoğunlaşır: kuzeyde Kilimanjaro ve
    Meru’nun etekleri, güneyde Mbeya ve Ruvuma yaylaları. Victoria Gölü kıyısında ise robusta
    yetişir.

    Ülke **peaberry** ile de anılır. Kirazın içinde iki yassı çekirdek yerine tek, yuvarlak
    bir çekirdek geliştiğinde bunlar ayıklanır ve ayrı satılır.
  en: |
    Tanzania’s arabica is concentrated in two belts far apart: the foothills of Kilimanjaro
    and Meru in the north, and the highlands of Mbeya and Ruvuma in the south. Robusta grows
    by Lake Victoria.

    The country is also known for **peaberry**. When a cherry holds one round seed in place of
    two flat ones, it is sorted out and sold by itself.
regions:
  - id: arusha
    name: { tr: Arusha, en: Arusha }
    terrain: savanna
    altitudeM: 1400
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 7, to: 12 }
    varieties: [Bourbon, Kent, Arusha]
    processes: [washed]
    story:
      tr: |
        Safari yolcularının ilk durağı Arusha, Meru Yanardağı’nın eteğinde kurulu. Ülkenin geri
        kalanından farklı olarak burada küçük bahçelerin yanında, gölge ağaçlarıyla örtülü geniş
        çiftlikler de var.

        ## Fincanda

        Kenya kahvelerinin daha yumuşak bir akrabası gibidir: **böğürtlen, narenciye ve sütlü
        çikolata**.
      en: |
        Arusha, the first stop of many a safari, stands at the foot of the volcano Meru. Unlike
        most of the country, it has broad estates under shade trees as well as small gardens.

        ## In the cup

        It is like a gentler cousin of Kenyan coffee: **blackberry, citrus and milk chocolate**.
  - id: mbinga
    name: { tr: Mbinga, en: Mbinga }
    aliases: [Ruvuma]
    terrain: highland
    altitudeM: 1550
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 6, to: 10 }
    varieties: [Bourbon, Kent]
    processes: [washed]
    story:
      tr: |
        Ülkenin güneybatı ucunda, Nyasa Gölü’ne yakın Matengo yaylalarındayız. Limana giden yol
        uzun, tarlalar dik. Kahveyi küçük üreticiler yetiştiriyor; bir kısmı evinde işliyor, bir
        kısmı köyün ortak istasyonuna götürüyor.

        ## Fincanda

        Yuvarlak ve tatlıdır: **erik, portakal ve karamel**. Her gün içilecek bir filtre kahve.
      en: |
        These are the Matengo highlands, near Lake Nyasa in the far south-west. The road to the
        port is long and the fields are steep. Smallholders grow the coffee; some process it at
        home, and others take it to a shared village station.

        ## In the cup

        Round and sweet, with **plum, orange and caramel**. A filter coffee for every day.
