id: uganda
name: { tr: Uganda, en: Uganda }
aliases: [Ouganda, Ugandan]
continent: africa
terrain: forest
altitudeM: 1650
tasteNotes: [fruity, chocolatey]
harvest: { from: 10, to: 2 }
varieties: [SL14, SL28, Nyasaland]
processes: [washed, natural]
story:
  tr: |
    Etiyopya arabica için neyse Uganda da biraz **robusta** için odur: bu tür, ülkenin
    ormanlarında kendiliğinden yetişir ve ihracatın büyük bölümünü oluşturur.

    Arabica ise sınırlardaki dağlara çekilmiştir: doğuda Elgon’a, batıda Rwenzori’ye.
    Nitelikli kahve paketlerinde göreceğin Uganda çoğunlukla bu yamaçlardan gelir.
  en: |
    Uganda is one of the homes of **robusta**, which grows wild in its forests and makes up
    most of its exports.

    Arabica keeps to the mountains on the borders: Elgon in the east and the Rwenzori in the
    west. The Uganda that you see on specialty bags mostly comes from those slopes.
regions:
  - id: mount-elgon
    name: { tr: Elgon Dağı, en: Mount Elgon }
    aliases: [Elgon, Bugisu, Sipi]
    terrain: volcano
    altitudeM: 1700
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 10, to: 2 }
    varieties: [SL14, SL28, Nyasaland]
    processes: [washed, natural]
    story:
      tr: |
        Kenya sınırındaki Elgon, çok geniş bir tabana yayılan sönmüş bir yanardağ. Kahve, Sipi
        Şelaleleri’nin çevresinde muz ağaçlarının gölgesinde yetişiyor. Yörenin ürünü ticarette
        *Bugisu* adıyla da bilinir.

        ## Fincanda

        Dolgun gövdeli ve tatlıdır: **kuru üzüm, mürdüm eriği ve bitter çikolata**. Espressoda iyi
        sonuç verir.
      en: |
        Elgon, on the Kenyan border, is an extinct volcano with an enormous base. Coffee grows in
        the shade of banana plants around the Sipi Falls. The trade also knows it as *Bugisu*.

        ## In the cup

        Full and sweet, with **raisin, dark plum and bitter chocolate**. It makes a good espresso.
