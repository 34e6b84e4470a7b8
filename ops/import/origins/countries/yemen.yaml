id: yemen
name: { tr: Yemen, en: Yemen }
aliases: [Yemeni, Jemen]
continent: asia
terrain: terraces
altitudeM: 2000
tasteNotes: [fruity, chocolatey, bold]
harvest: { from: 10, to: 12 }
varieties: [Udaini, Dawairi, Tufahi]
processes: [natural]
story:
  tr: |
    “Kahve Yemen’den gelir” sözü boşuna değil. 15. yüzyılda Yemenli sufiler gece ibadetinde
    uyanık kalmak için kahve içiyordu. İçecek 16. yüzyılda İstanbul’a ulaştı; Peçevî’ye göre
    kentin ilk kahvehaneleri 1550’lerde Tahtakale’de açıldı.

    Kızıldeniz kıyısındaki **Muha** limanı uzun süre dünya kahve ticaretinin kapısıydı.
    *Mocha* sözcüğü de oradan kalma.
  en: |
    A Turkish folk song says that coffee comes from Yemen, and so it did. Sufis there drank it
    in the 15th century to stay awake for their night prayers. It reached İstanbul in the
    16th; by the historian Peçevi’s account, the city’s first coffeehouses opened in Tahtakale
    in the 1550s.

    The Red Sea port of **Mokha** was long the gateway of the world’s coffee trade, and left
    us the word *mocha*.
regions:
  - id: haraz
    name: { tr: Haraz, en: Haraz }
    aliases: [Haraaz]
    terrain: terraces
    altitudeM: 2100
    tasteNotes: [fruity, chocolatey, bold]
    harvest: { from: 10, to: 12 }
    varieties: [Jaadi, Dawairi, Tufahi]
    processes: [natural]
    story:
      tr: |
        Sana’nın batısındaki Haraz Dağları’nda taş köyler kayalıkların tepesine, kahve ağaçları da
        yüzyıllık teraslara tutunuyor. Yağmur az, verim düşük. Kirazlar geleneksel olarak evlerin
        damında kurutuluyor.

        ## Fincanda

        Yoğun ve kendine özgüdür: **kuru kayısı, incir, kakule ve bitter çikolata**. Bir kez de
        cezvede dene; bu kahve İstanbul’a böyle yerleşti.
      en: |
        In the Haraz mountains west of Sana’a, stone villages cling to the crags and coffee trees
        to terraces that are centuries old. Rain is scarce and yields are small. By tradition the
        cherries dry on the roofs of the houses.

        ## In the cup

        Dense and unlike anything else: **dried apricot, fig, cardamom and dark chocolate**. Try
        it once in a cezve, as İstanbul has long drunk it.
