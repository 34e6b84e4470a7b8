id: ethiopia
name: { tr: Etiyopya, en: Ethiopia }
aliases: [Éthiopie, Ethiopian, Äthiopien, Etiopía, Habeşistan]
continent: africa
terrain: highland
altitudeM: 1900
tasteNotes: [fruity, floral]
harvest: { from: 10, to: 1 }
varieties: [Heirloom, '74110', '74112']
processes: [washed, natural]
story:
  tr: |
    Arabica’nın anavatanı burası. Kahve, ülkenin güneybatısındaki ormanlarda bugün de
    kendiliğinden yetişiyor. Ürünün çoğu, evinin çevresindeki küçük bahçeyi işleyen ailelerden
    geliyor. Paketlerde gördüğün *heirloom* sözcüğü tek bir çeşidi değil, yerel çeşitlerin
    tümünü anlatır.

    Kahve burada yalnızca satılmaz, bol bol içilir de. Çekirdekler misafirin önünde kavrulur,
    **jebena** denen toprak kapta pişirilir ve üç tur ikram edilir. Amaç tanıdık: oturup
    sohbet etmek.
  en: |
    This is where arabica comes from, and it still grows wild in the forests of the
    south-west. Most of the crop is picked by families who tend a small garden around the
    house. The word *heirloom* on a bag names no single variety: it stands for all the local
    ones.

    Ethiopians drink much of what they grow. The beans are roasted in front of the guest,
    brewed in a clay pot called a **jebena** and served in three rounds. The purpose is a
    familiar one: to sit and talk.
regions:
  - id: yirgacheffe
    name: { tr: Yirgacheffe, en: Yirgacheffe }
    aliases: [Yirgachefe, Yirga Cheffe, Gedeo]
    terrain: highland
    altitudeM: 1900
    tasteNotes: [fruity, floral]
    harvest: { from: 10, to: 1 }
    varieties: [Kurume, Dega, Wolisho]
    processes: [washed, natural]
    story:
      tr: |
        Güney Etiyopya’daki Gedeo bölgesinin küçük bir kasabası, adını dünyanın en tanınmış
        kahvelerinden birine vermiş. Çiftçiler kahveyi gölge ağaçlarının ve muza benzeyen
        *ensetin* arasında yetiştiriyor, topladıkları kirazları aynı gün en yakın yıkama
        istasyonuna götürüyor.

        ## Fincanda

        Yıkanmışları **yasemin, bergamot ve limon** kokar, gövdesi çay kadar hafiftir.
        Natürellerinde olgun meyve öne çıkar. Tadı en iyi pour over ile, sütsüz çıkar.
      en: |
        A small town in the Gedeo zone of southern Ethiopia has lent its name to one of the
        best-known coffees in the world. Farmers grow it among shade trees and banana-like
        *enset*, and carry each day’s cherries to the nearest washing station.

        ## In the cup

        Washed lots smell of **jasmine, bergamot and lemon**, and are as light as tea. Naturals
        lean to ripe fruit. A pour over, without milk, shows them best.
  - id: guji
    name: { tr: Guji, en: Guji }
    aliases: [Hambela, Shakiso, Uraga]
    terrain: forest
    altitudeM: 2000
    tasteNotes: [fruity, floral]
    harvest: { from: 11, to: 1 }
    varieties: [Heirloom, '74110', '74112']
    processes: [natural, washed]
    story:
      tr: |
        Oromiya’nın güneyindeki ormanlık yaylaların kahvesi uzun yıllar komşusu Sidama’nın adıyla
        satıldı. Bugün Hambela, Uraga ve Shakiso paketlerde kendi adlarıyla yer alıyor. Yüksek
        rakımda yavaş olgunlaşan kirazlar, yerden yükseltilmiş yataklarda çevrile çevrile
        kurutuluyor.

        ## Fincanda

        Natürelleri **yaban mersini, çilek ve şeftali** tadındadır, arkadan çiçek kokusu gelir.
        Soğudukça tatlanır; acele etme.
      en: |
        Coffee from these wooded highlands of southern Oromia was long sold under the name of its
        neighbour, Sidama. Today Hambela, Uraga and Shakiso appear on bags in their own right. The
        cherries ripen slowly at this height, and are turned by hand as they dry on raised beds.

        ## In the cup

        Naturals taste of **blueberry, strawberry and peach**, with flowers behind. The cup
        sweetens as it cools, so take your time.
  - id: sidama
    name: { tr: Sidama, en: Sidama }
    aliases: [Sidamo]
    terrain: lake
    altitudeM: 1750
    tasteNotes: [fruity, floral]
    harvest: { from: 10, to: 1 }
    varieties: [Heirloom, '74110', '74158']
    processes: [washed, natural]
    story:
      tr: |
        Eski paketlerde *Sidamo* diye geçen bölge, Hawassa Gölü’nün güneyinde, Büyük Rift
        Vadisi’nin yamaçlarında uzanıyor. Küçük üreticilerin pek çoğu kooperatiflerde örgütlü.
        Rakım ve toprak köyden köye değiştiği için iki Sidama birbirine pek benzemez.

        ## Fincanda

        **Narenciye, kayısı ve siyah çay** sık duyulan notalar. Canlı ama dengelidir; Etiyopya
        kahveleriyle tanışmak için iyi bir başlangıç.
      en: |
        Older bags call it *Sidamo*. The region runs south from Lake Hawassa along the slopes of
        the Great Rift Valley, and many of its small growers belong to cooperatives. Altitude and
        soil change from village to village, so no two Sidamas are quite alike.

        ## In the cup

        **Citrus, apricot and black tea** come up often. Lively but balanced, it is a good first
        Ethiopian.
  - id: harrar
    name: { tr: Harar, en: Harrar }
    aliases: [Harari]
    terrain: terraces
    altitudeM: 1800
    tasteNotes: [fruity, chocolatey, bold]
    harvest: { from: 10, to: 2 }
    varieties: [Heirloom]
    processes: [natural]
    story:
      tr: |
        Ülkenin kurak doğusunda, surlarla çevrili Harar kenti yüzyıllarca kervanların durağı oldu.
        Çevresindeki yamaçlarda su kıt olduğu için kahve en eski yöntemle işleniyor: kiraz, bütün
        hâlde güneşe seriliyor.

        ## Fincanda

        Güneyin zarif kahvelerinden daha dolgun ve yabanıldır: **kuru meyve, şarap, baharat ve
        kakao**. Cezveye de French press’e de yakışır.
      en: |
        In the dry east of the country, the walled city of Harar was a caravan stop for centuries.
        Water is scarce on the hills around it, so coffee is processed in the oldest way: the
        whole cherry is laid out in the sun.

        ## In the cup

        Heavier and wilder than the delicate coffees of the south: **dried fruit, wine, spice and
        cocoa**. It suits a cezve or a French press.
