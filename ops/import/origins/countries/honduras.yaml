id: honduras
name: { tr: Honduras, en: Honduras }
aliases: [Honduran]
continent: americas
terrain: forest
altitudeM: 1400
tasteNotes: [fruity, chocolatey]
harvest: { from: 11, to: 4 }
varieties: [Catuaí, Caturra, Pacas]
processes: [washed]
story:
  tr: |
    Honduras, Orta Amerika’nın en büyük kahve üreticisi. Buna karşın ürünü uzun yıllar adı
    anılmadan harmanlara karıştı. Kurutma olanakları ve tadım eğitimi yaygınlaştıkça kendi
    adıyla aranır oldu.

    Ülkede **altı kahve bölgesi** tanımlı. Üreticilerin büyük çoğunluğu küçük aile
    işletmeleri.
  en: |
    Honduras grows more coffee than any other country in Central America, yet for years it
    vanished unnamed into blends. As better drying and training in tasting spread, buyers
    began to ask for it by name.

    The country has **six coffee regions**, and the great majority of its growers are small
    family farms.
regions:
  - id: marcala
    name: { tr: Marcala, en: Marcala }
    aliases: [Montecillos]
    terrain: highland
    altitudeM: 1400
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 12, to: 4 }
    varieties: [Catuaí, Caturra, Bourbon]
    processes: [washed]
    story:
      tr: |
        Montecillos Dağları’ndaki Marcala, 2005’te Orta Amerika’nın menşe adı tescillenen ilk
        kahvesi oldu. Üreticilerin birçoğu, imece geleneğini sürdüren Lenca halkından. Serin
        geceler kirazı yavaş olgunlaştırıyor.

        ## Fincanda

        **Şeftali ve portakal** tadı belirgindir; asiditesi canlı, dokusu kadifemsidir.
      en: |
        In 2005 Marcala, in the Montecillos mountains, became Central America’s first coffee with
        a registered designation of origin. Many of its growers are Lenca, a people with a long
        habit of shared work. Cool nights ripen the cherries slowly.

        ## In the cup

        **Peach and orange** stand out, with lively acidity and a velvety feel.
  - id: copan
    name: { tr: Copán, en: Copán }
    terrain: forest
    altitudeM: 1300
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 11, to: 3 }
    varieties: [Caturra, Bourbon, Catuaí]
    processes: [washed]
    story:
      tr: |
        Guatemala sınırındaki Copán, Maya kentinin kalıntılarıyla tanınıyor. Çevresindeki
        tepelerde kahve 1.000 ile 1.500 metre arasında yetişiyor. Burası ülkenin en serin kahve
        yörelerinden biri.

        ## Fincanda

        Yumuşak ve yuvarlaktır: **çikolata, karamel ve kuruyemiş**. Tadı damakta uzun süre kalır.
      en: |
        Copán, on the Guatemalan border, is known for the ruins of its Maya city. Coffee grows on
        the hills around it, between 1,000 and 1,500 metres, in one of the country’s coolest
        growing climates.

        ## In the cup

        Soft and round, with **chocolate, caramel and nuts**, and a finish that lingers.
