id: brazil
name: { tr: Brezilya, en: Brazil }
aliases: [Brésil, Brasil, Brasilien, Brasile, Brazilian]
continent: americas
terrain: terraces
altitudeM: 1050
tasteNotes: [chocolatey, nutty]
harvest: { from: 5, to: 9 }
varieties: [Mundo Novo, Catuaí, Yellow Bourbon]
processes: [natural, honey]
story:
  tr: |
    Brezilya, 19. yüzyıldan beri dünyanın en büyük kahve üreticisi. Tepeleri alçak ve yumuşak
    olduğu için pek çok çiftlikte hasat makineyle yapılıyor; kurak geçen hasat mevsimi de
    kirazı bütün hâlde kurutmaya elverişli.

    Bu tadı büyük olasılıkla zaten tanıyorsun: **Türk kahvesinin** çekirdeği kuşaklardır
    çoğunlukla Brezilya’dan geliyor. Espresso harmanlarının temelinde de sık sık o var.
  en: |
    Brazil has been the world’s largest coffee grower since the 19th century. Its hills are
    low and gentle enough for many farms to pick by machine, and a dry harvest season suits
    drying the cherry whole.

    You probably know the taste already: for generations, most beans for **Turkish coffee**
    have come from Brazil. It is the base of many espresso blends too.
regions:
  - id: cerrado
    name: { tr: Cerrado Mineiro, en: Cerrado Mineiro }
    aliases: [Cerrado]
    terrain: savanna
    altitudeM: 1050
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 5, to: 9 }
    varieties: [Catuaí, Mundo Novo]
    processes: [natural, honey]
    story:
      tr: |
        Minas Gerais’in batısındaki bu yüksek savanda kahve tarımı ancak 1970’lerde yaygınlaştı.
        Arazi düz, çiftlikler geniş, mevsimler belirgin: yazın yağmur yağıyor, hasatta hava kuru
        kalıyor. Brezilya’da menşe adı alan ilk kahve bölgesi burası.

        ## Fincanda

        **Fındık, karamel ve çikolata** tadında, düşük asitlidir. Espressoda ve cold brew’da
        yanıltmaz.
      en: |
        Coffee spread over this high savanna in western Minas Gerais only in the 1970s. The land
        is flat, the farms are large and the seasons are distinct: a wet summer, then a dry
        harvest. It was Brazil’s first coffee region to gain a designation of origin.

        ## In the cup

        **Hazelnut, caramel and chocolate**, with little acidity. A safe choice for espresso and
        cold brew.
  - id: sul-de-minas
    name: { tr: Sul de Minas, en: Sul de Minas }
    aliases: [South of Minas]
    terrain: highland
    altitudeM: 1100
    tasteNotes: [chocolatey, nutty]
    harvest: { from: 5, to: 9 }
    varieties: [Yellow Bourbon, Mundo Novo, Catuaí]
    processes: [natural, honey]
    story:
      tr: |
        Minas Gerais’in güneyindeki dalgalı tepeler, ülkenin en büyük arabica yöresi. Kuşaklardır
        aynı ailelerin işlettiği küçük ve orta boy çiftlikler çoğunlukta. Mantiqueira Dağları’na
        doğru rakım yükseldikçe kahve de meyvemsileşiyor.

        ## Fincanda

        Kremamsı ve tatlıdır: **sütlü çikolata, badem** ve hafif bir sarı meyve. Flat white’a çok
        yakışır.
      en: |
        The rolling south of Minas Gerais is the country’s largest arabica district. Most farms
        are small or middling, and have been in one family for generations. Towards the
        Mantiqueira mountains the land rises and the coffee grows fruitier.

        ## In the cup

        Creamy and sweet, with **milk chocolate, almond** and a little yellow fruit. Lovely in a
        flat white.
