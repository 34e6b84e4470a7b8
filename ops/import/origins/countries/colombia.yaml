id: colombia
name: { tr: Kolombiya, en: Colombia }
aliases: [Colombie, Colombian, Colombien, Kolumbien]
continent: americas
terrain: peaks
altitudeM: 1700
tasteNotes: [fruity, chocolatey]
harvest: { from: 10, to: 2 }
varieties: [Caturra, Castillo, Colombia]
processes: [washed]
story:
  tr: |
    And Dağları Kolombiya’da üç kola ayrılır ve her vadiye ayrı bir iklim verir. Yağmur her
    bölgeye başka zamanda geldiği için ülkenin bir yerinde hemen her zaman hasat vardır. Ana
    hasadın yanındaki küçük hasada *mitaca* denir.

    Kahveyi çoğunlukla birkaç hektarlık aile çiftlikleri yetiştirir, yıkar ve kurutur.
    Paketteki **Supremo** ve **Excelso** sözcükleri yalnızca çekirdeğin iriliğini belirtir.
  en: |
    In Colombia the Andes split into three ranges and give every valley its own climate. The
    rains reach each region at a different time, so somebody is nearly always picking. The
    smaller second harvest is called the *mitaca*.

    Most coffee is grown, washed and dried on family farms of a few hectares. **Supremo** and
    **Excelso** on a bag say only how large the beans are.
regions:
  - id: huila
    name: { tr: Huila, en: Huila }
    aliases: [Pitalito]
    terrain: peaks
    altitudeM: 1750
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 9, to: 12 }
    varieties: [Caturra, Castillo, Pink Bourbon]
    processes: [washed, natural]
    story:
      tr: |
        Magdalena Nehri’nin doğduğu dağlarda, iki And kolunun arasında uzanan Huila, Kolombiya
        nitelikli kahvesinin lokomotifi. Pitalito çevresindeki küçük üreticiler yeni çeşitleri ve
        fermantasyon yöntemlerini denemekten çekinmiyor.

        ## Fincanda

        Diri ve tatlıdır: **kırmızı üzüm, tropik meyveler ve karamel**. Filtrede de espressoda da
        yüzünü güldürür.
      en: |
        Huila lies between two arms of the Andes, where the Magdalena River rises, and it leads
        Colombia’s specialty coffee. Small growers around Pitalito are quick to try new varieties
        and new ways of fermenting.

        ## In the cup

        Juicy and sweet, with **red grape, tropical fruit and caramel**. It does as well in an
        espresso as in a filter.
  - id: cauca
    name: { tr: Cauca, en: Cauca }
    aliases: [Popayán]
    terrain: highland
    altitudeM: 1750
    tasteNotes: [chocolatey, floral]
    harvest: { from: 3, to: 6 }
    varieties: [Caturra, Castillo, Colombia]
    processes: [washed]
    story:
      tr: |
        Beyaz evleriyle ünlü Popayán’ın çevresindeki plato, volkanik topraklarla kaplı. Gündüzler
        güneşli, geceler soğuk geçiyor. Bu sıcaklık farkı kirazın olgunlaşmasını yavaşlatıyor.
        Yörenin kahvesi menşe adıyla korunuyor.

        ## Fincanda

        Temiz ve yumuşak içimlidir: **karamel, şeker kamışı ve çiçek** kokusu, ardından ince bir
        narenciye.
      en: |
        The plateau around Popayán, the city of white houses, is covered in volcanic soil. Days
        are sunny and nights are cold, and the difference slows the ripening. The region’s coffee
        has a protected designation of origin.

        ## In the cup

        Clean and gentle: **caramel, cane sugar and flowers**, then a thread of citrus.
  - id: narino
    name: { tr: Nariño, en: Nariño }
    terrain: volcano
    altitudeM: 1950
    tasteNotes: [fruity, floral]
    harvest: { from: 5, to: 8 }
    varieties: [Caturra, Castillo, Colombia]
    processes: [washed]
    story:
      tr: |
        Ekvador sınırındaki Nariño’da kahve 2.000 metrenin üzerine kadar çıkıyor. Bunu derin
        kanyonlara borçlu: gündüz vadilerde biriken sıcak hava gece yükselip ağaçları soğuktan
        koruyor. Çiftliklerin çoğu bir iki hektar.

        ## Fincanda

        Asiditesi ışıl ışıldır: **mandalina, beyaz çiçekler ve panela**. Açık kavrulmuşunu pour
        over ile dene.
      en: |
        In Nariño, on the border with Ecuador, coffee climbs past 2,000 metres. Deep canyons make
        that possible: the warm air that gathers in them by day rises at night and shields the
        trees from the cold. Most farms are a hectare or two.

        ## In the cup

        The acidity sparkles, with **mandarin, white flowers and panela**. Try a light roast as a
        pour over.
  - id: santander
    name: { tr: Santander, en: Santander }
    terrain: forest
    altitudeM: 1550
    tasteNotes: [chocolatey, nutty, bold]
    harvest: { from: 9, to: 12 }
    varieties: [Caturra, Typica, Castillo]
    processes: [washed]
    story:
      tr: |
        Kahve Kolombiya’ya kuzeydoğudan girdi; Santander de ülkenin en eski kahve yörelerinden
        biri. Chicamocha Kanyonu’nun çevresinde hava güneye göre daha kuru, güneş daha yakıcı.
        Bu yüzden bahçelerin çoğu sık gölge ağaçlarının altında.

        ## Fincanda

        Güneyin kahvelerinden daha dolgun ve daha az asitlidir: **bitter çikolata, ceviz** ve
        hafif bir tütün kokusu.
      en: |
        Coffee entered Colombia from the north-east, and Santander is one of its oldest growing
        districts. Around the Chicamocha Canyon the air is drier and the sun fiercer than in the
        south, so most gardens lie under dense shade.

        ## In the cup

        Fuller and less acidic than the southern coffees, with **dark chocolate, walnut** and a
        trace of tobacco.
