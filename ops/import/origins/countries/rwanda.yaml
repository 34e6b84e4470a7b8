id: rwanda
name: { tr: Ruanda, en: Rwanda }
aliases: [Rwandan]
continent: africa
terrain: terraces
altitudeM: 1750
tasteNotes: [fruity, floral]
harvest: { from: 3, to: 7 }
varieties: [Red Bourbon, Jackson]
processes: [washed, natural]
story:
  tr: |
    “Bin tepeli ülke”ye kahveyi 20. yüzyılın başında Alman misyonerlerin getirdiği kabul
    edilir. Uzun süre sıradan bir ihraç ürünü olarak kaldı. 1994 soykırımının ardından ülke
    yeniden kurulurken köylere yıkama istasyonları yapıldı ve Ruanda yönünü nitelikli kahveye
    çevirdi.

    Ağaçların çoğu **Bourbon** soyundan. Ürün en çok güneyden ve Kivu Gölü kıyısından geliyor.
  en: |
    German missionaries are thought to have brought coffee to the “land of a thousand hills”
    early in the 20th century, and for a long time it was a plain export crop. As the country
    rebuilt after the genocide of 1994, washing stations went up in its villages and Rwanda
    turned to specialty coffee.

    Most of its trees descend from **Bourbon**. The crop comes mainly from the south and from
    the shore of Lake Kivu.
regions:
  - id: huye
    name: { tr: Huye, en: Huye }
    aliases: [Butare]
    terrain: terraces
    altitudeM: 1750
    tasteNotes: [fruity, floral]
    harvest: { from: 3, to: 6 }
    varieties: [Red Bourbon]
    processes: [washed]
    story:
      tr: |
        Eski adı Butare olan Huye, ülkenin güneyinde bir üniversite kenti. Çevresindeki tepelerde
        kahve, küçük aile tarlalarında fasulye ve muzla yan yana büyüyor. Ruanda’nın nitelikli
        kahvedeki ilk kooperatiflerinden bazıları burada kuruldu.

        ## Fincanda

        **Portakal, kırmızı elma ve esmer şeker** tadı verir, bitişi siyah çayı andırır.
        AeroPress’te tatlılığı belirginleşir.
      en: |
        Huye, once called Butare, is a university town in the south. On the hills around it coffee
        shares small family plots with beans and bananas. Some of Rwanda’s first specialty
        cooperatives began here.

        ## In the cup

        Expect **orange, red apple and brown sugar**, with a finish like black tea. An AeroPress
        draws out the sweetness.
  - id: nyamasheke
    name: { tr: Nyamasheke, en: Nyamasheke }
    terrain: lake
    altitudeM: 1800
    tasteNotes: [fruity, floral]
    harvest: { from: 3, to: 7 }
    varieties: [Red Bourbon]
    processes: [washed, natural]
    story:
      tr: |
        Bir yanında Kivu Gölü, öbür yanında Afrika’nın en eski yağmur ormanlarından Nyungwe var.
        İkisinin serin ve nemli havası, dik yamaçlardaki kirazları ağır ağır olgunlaştırıyor.
        Kurutma yataklarının birçoğu göle bakıyor.

        ## Fincanda

        Canlı ve aromatiktir: **kırmızı meyveler, mandalina ve çiçek balı**. Natürelleri reçel
        kıvamında bir tatlılığa ulaşır.
      en: |
        Lake Kivu lies on one side and Nyungwe, one of Africa’s oldest rainforests, on the other.
        Their cool, damp air slows the ripening on the steep slopes between. Many of the drying
        beds look out over the water.

        ## In the cup

        Juicy and fragrant, with **red berries, mandarin and blossom honey**. The naturals can be
        as sweet as jam.
