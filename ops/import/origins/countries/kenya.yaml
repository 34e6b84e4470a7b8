id: kenya
name: { tr: Kenya, en: Kenya }
aliases: [Kenyan, Kenia]
continent: africa
terrain: savanna
altitudeM: 1700
tasteNotes: [fruity]
harvest: { from: 10, to: 12 }
varieties: [SL28, SL34, Ruiru 11, Batian]
processes: [washed]
story:
  tr: |
    Etiyopya’nın komşusu olduğu hâlde Kenya kahveyle ancak 19. yüzyılın sonunda tanıştı.
    Ününü, adını Scott Laboratuvarları’ndan alan **SL28** ve **SL34** çeşitlerine ve titiz
    yıkama geleneğine borçlu. Küçük üreticiler kirazlarını, *fabrika* dedikleri kooperatif
    istasyonlarına teslim ediyor.

    Paketteki AA ve AB harfleri çekirdeğin iriliğini gösterir; lezzetin garantisi değildir.
    Yılda iki hasat yapılır, büyük olanı yıl sonundadır.
  en: |
    Although it borders Ethiopia, Kenya met coffee only at the end of the 19th century. It
    owes its name to **SL28** and **SL34**, two varieties named after the Scott Laboratories,
    and to painstaking washing. Smallholders deliver their cherries to cooperative stations
    that they call *factories*.

    The letters AA and AB on a bag give the size of the bean, and promise nothing about its
    taste. There are two harvests a year, the larger at the year’s end.
regions:
  - id: nyeri
    name: { tr: Nyeri, en: Nyeri }
    terrain: peaks
    altitudeM: 1800
    tasteNotes: [fruity, bold]
    harvest: { from: 10, to: 12 }
    varieties: [SL28, SL34, Ruiru 11]
    processes: [washed]
    story:
      tr: |
        Nyeri, Kenya Dağı ile Aberdare Sıradağları’nın arasında kalıyor. Toprağı kızıl ve
        volkanik, geceleri serin. Birkaç yüz ağacı olan ailelerin ürünü kooperatifte birleştiği
        için pakette çiftliğin değil, istasyonun adı yazar.

        ## Fincanda

        **Frenk üzümü ve greyfurt** buranın imzası. Asiditesi parlak, gövdesi şurup gibidir. Buz
        üstüne demlendiğinde de karakterini korur.
      en: |
        Nyeri lies between Mount Kenya and the Aberdare Range, with red volcanic soil and cool
        nights. Families with a few hundred trees pool their crop at a cooperative, which is why
        the bag names a station and not a farm.

        ## In the cup

        **Blackcurrant and grapefruit** are its signature, with bright acidity and a syrupy body.
        It keeps its character when brewed over ice.
  - id: kirinyaga
    name: { tr: Kirinyaga, en: Kirinyaga }
    terrain: savanna
    altitudeM: 1650
    tasteNotes: [fruity, floral]
    harvest: { from: 10, to: 12 }
    varieties: [SL28, SL34, Batian]
    processes: [washed]
    story:
      tr: |
        Kirinyaga, Kenya Dağı’nın yerel adı. Kahve bahçeleri dağın güney yamaçlarına yayılıyor;
        zirveden inen dereler yıkama istasyonlarını besliyor. Çekirdekler fermantasyondan sonra
        kanallarda yıkanıp yoğunluklarına göre ayrılıyor.

        ## Fincanda

        Komşusu Nyeri’ye göre çoğu zaman daha narindir: **ahududu, erik ve hibiskus**. Kâğıt
        filtre berraklığını ortaya çıkarır.
      en: |
        Kirinyaga is the local name of Mount Kenya. Coffee gardens spread over its southern
        slopes, and streams from the summit feed the washing stations. After fermenting, the beans
        are rinsed in channels that also sort them by density.

        ## In the cup

        Often more delicate than neighbouring Nyeri: **raspberry, plum and hibiscus**. A paper
        filter brings out its clarity.
