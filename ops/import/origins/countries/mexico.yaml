id: mexico
name: { tr: Meksika, en: Mexico }
aliases: [Mexique, Mexiko, Messico, Mexican]
continent: americas
terrain: highland
altitudeM: 1250
tasteNotes: [chocolatey, nutty]
harvest: { from: 11, to: 3 }
varieties: [Typica, Bourbon, Caturra]
processes: [washed]
story:
  tr: |
    Kahve Meksika’ya 18. yüzyılın sonunda geldi ve güneydeki dağlara yerleşti. Toprak
    reformundan sonra büyük çiftliklerin yerini, birçoğu yerli topluluklardan olan küçük
    üreticiler aldı.

    Onların kooperatifleri **adil ticaret** ve organik kahve hareketlerinin öncüleri arasında.
    Ülkede kahve geleneksel olarak toprak çömlekte, tarçın ve ham şekerle pişiriliyor: *café
    de olla*.
  en: |
    Coffee reached Mexico late in the 18th century and settled in the southern mountains.
    After land reform, large estates gave way to smallholders, many of them from Indigenous
    communities.

    Their cooperatives were among the pioneers of **fair trade** and organic coffee. At home
    it is traditionally simmered in a clay pot with cinnamon and raw sugar: *café de olla*.
regions:
  - id: chiapas
    name: { tr: Chiapas, en: Chiapas }
    terrain: forest
    altitudeM: 1350
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 11, to: 3 }
    varieties: [Bourbon, Typica, Caturra]
    processes: [washed]
    story:
      tr: |
        Guatemala sınırındaki Chiapas, Meksika’nın en çok kahve üreten eyaleti. Sierra Madre’deki
        bahçelerin bir bölümü El Triunfo bulut ormanına komşu; gölgede yetişen kahve, kuşlar için
        ormanın devamı sayılıyor.

        ## Fincanda

        Tatlı ve dengelidir: **çikolata, badem** ve hafif bir narenciye.
      en: |
        Chiapas, on the Guatemalan border, grows more coffee than any other Mexican state. Some
        gardens in the Sierra Madre adjoin the cloud forest of El Triunfo, and to its birds shaded
        coffee is simply more forest.

        ## In the cup

        Sweet and balanced, with **chocolate, almond** and a little citrus.
  - id: veracruz
    name: { tr: Veracruz, en: Veracruz }
    aliases: [Coatepec]
    terrain: island
    altitudeM: 1200
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 11, to: 3 }
    varieties: [Typica, Bourbon, Mundo Novo]
    processes: [washed]
    story:
      tr: |
        Meksika Körfezi’nden gelen nemli hava Veracruz’un dağlarında sise dönüşüyor. Ülkenin en
        eski kahve bahçelerinden bazıları burada. Coatepec kasabasının adı bugün de kahveyle
        birlikte anılıyor.

        ## Fincanda

        Hafif gövdeli ve yumuşaktır: **fındık, karamel** ve bir parça kırmızı meyve. Uzun bir
        kahvaltıya iyi eşlik eder.
      en: |
        Damp air from the Gulf of Mexico turns to mist on the mountains of Veracruz. Some of the
        country’s oldest coffee gardens are here, and the town of Coatepec is still a byword for
        them.

        ## In the cup

        Light and mild, with **hazelnut, caramel** and a touch of red fruit. Good company for a
        long breakfast.
