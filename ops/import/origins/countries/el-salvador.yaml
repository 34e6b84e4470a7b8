id: el-salvador
name: { tr: El Salvador, en: El Salvador }
aliases: [Salvador]
continent: americas
terrain: volcano
altitudeM: 1350
tasteNotes: [chocolatey, nutty]
harvest: { from: 10, to: 3 }
varieties: [Bourbon, Pacas, Pacamara]
processes: [washed, natural, honey]
story:
  tr: |
    Orta Amerika’nın en küçük ülkesinde ekonomi bir zamanlar neredeyse bütünüyle kahveye
    dayanıyordu. Komşuları yüksek verimli çeşitlere geçerken El Salvador iç savaşla
    uğraşıyordu; eski **Bourbon** ağaçları biraz da bu yüzden yerinde kaldı.

    Ülke kahve dünyasına iki çeşit armağan etti: bodur *Pacas* ve onun iri çekirdekli melezi
    *Pacamara*.
  en: |
    Central America’s smallest country once lived almost wholly on coffee. While its
    neighbours replanted with high-yielding varieties, El Salvador was caught in a civil war,
    which is partly why its old **Bourbon** trees still stand.

    It has given coffee two varieties: the compact *Pacas*, and its large-beaned cross,
    *Pacamara*.
regions:
  - id: apaneca
    name: { tr: Apaneca-Ilamatepec, en: Apaneca-Ilamatepec }
    aliases: [Apaneca]
    terrain: volcano
    altitudeM: 1400
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 11, to: 3 }
    varieties: [Bourbon, Pacas, Pacamara]
    processes: [washed, natural]
    story:
      tr: |
        Ülkenin batısındaki bu sıradağın en yüksek noktası, Ilamatepec de denen Santa Ana
        Yanardağı. Kahveyi sert rüzgârdan korumak için dikilen ağaç sıraları, yamaçlara uzaktan
        bakınca kareli bir örtü görüntüsü veriyor.

        ## Fincanda

        Tatlı ve kremamsıdır: **karamel, erik ve sütlü çikolata**. Tek kökenli espresso için güzel
        bir seçim.
      en: |
        The highest point of this western range is the Santa Ana volcano, also called Ilamatepec.
        Rows of trees planted to shelter the coffee from the wind make the slopes look, from afar,
        like a checked cloth.

        ## In the cup

        Sweet and creamy, with **caramel, plum and milk chocolate**. A fine single-origin
        espresso.
