id: panama
name: { tr: Panama, en: Panama }
continent: americas
terrain: island
altitudeM: 1600
tasteNotes: [fruity, floral]
harvest: { from: 12, to: 3 }
varieties: [Gesha, Caturra, Catuaí]
processes: [washed, natural]
story:
  tr: |
    Panama az kahve üretir ama açık artırmalarda rekorlar kırar. Çiftliklerin çoğu batıda,
    ülkenin en yüksek noktası olan Barú Yanardağı’nın çevresinde.

    İki okyanustan gelen rüzgârlar burada karşılaşıyor ve birkaç kilometre arayla bambaşka
    iklimler yaratıyor. Ülkenin ününü borçlu olduğu **Gesha** çeşidi ise aslen Etiyopyalı.
  en: |
    Panama grows little coffee, and breaks records with it at auction. Most farms are in the
    west around the Barú volcano, the country’s highest point.

    Winds from two oceans meet here and make quite different climates a few kilometres apart.
    **Gesha**, the variety behind Panama’s fame, came originally from Ethiopia.
regions:
  - id: boquete
    name: { tr: Boquete, en: Boquete }
    terrain: volcano
    altitudeM: 1650
    tasteNotes: [fruity, floral]
    harvest: { from: 12, to: 3 }
    varieties: [Gesha, Caturra, Catuaí]
    processes: [washed, natural]
    story:
      tr: |
        2004’te Boquete’deki Hacienda La Esmeralda, uzun boylu ve az ürün veren ağaçlarının
        kahvesini ayrı işleyip yarışmaya soktu. Dünya Gesha’yı böyle tanıdı. Vadiyi, *bajareque*
        denen incecik bir çisenti serin tutuyor.

        ## Fincanda

        Gesha’sı parfüm gibidir: **yasemin, bergamot ve şeftali**. Özenle demle, yavaş iç,
        mümkünse biriyle paylaş.
      en: |
        In 2004 Hacienda La Esmeralda in Boquete kept apart the coffee of some tall, low-yielding
        trees and entered it in a competition. That is how the world met Gesha. A fine drizzle
        called the *bajareque* keeps the valley cool.

        ## In the cup

        Its Gesha is like perfume: **jasmine, bergamot and peach**. Brew it with care, drink it
        slowly, and share it if you can.
