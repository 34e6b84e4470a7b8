id: burundi
name: { tr: Burundi, en: Burundi }
continent: africa
terrain: highland
altitudeM: 1700
tasteNotes: [fruity]
harvest: { from: 3, to: 7 }
varieties: [Red Bourbon, Jackson, Mibirizi]
processes: [washed, natural]
story:
  tr: |
    Denize kıyısı olmayan bu küçük ülkede büyük plantasyon pek görülmez. Kahveyi, birkaç yüz
    ağacı olan aileler yetiştirir. Bu ürün, ülkenin başlıca döviz kaynaklarından biridir.

    Adresler tepelerle tarif edilir. Pakette yıkama istasyonunun yanında bir **colline**, yani
    tepe adı görürsen kahvenin hangi yamaçtan geldiğini biliyorsun demektir.
  en: |
    There are hardly any large plantations in this small, landlocked country. Families grow
    coffee a few hundred trees at a time, and it is one of Burundi’s main sources of foreign
    income.

    Addresses here go by hills. If a bag names a **colline** beside the washing station, you
    know the very slope that it came from.
regions:
  - id: kayanza
    name: { tr: Kayanza, en: Kayanza }
    terrain: forest
    altitudeM: 1800
    tasteNotes: [fruity, floral]
    harvest: { from: 3, to: 7 }
    varieties: [Red Bourbon, Jackson, Mibirizi]
    processes: [washed, natural]
    story:
      tr: |
        Kuzeyde, Ruanda sınırındaki Kayanza, ülkenin en beğenilen kahve yöresi. Yakındaki yağmur
        ormanı suyu bol, havayı ılıman tutuyor. Tek bir istasyona, çevredeki tepelerden binlerce
        çiftçi kiraz taşıyabiliyor.

        ## Fincanda

        **Limon, kiraz ve mandalina** ile açılır, kuru üzüm ve bal gibi uzun, tatlı bir bitişle
        kapanır.
      en: |
        Kayanza, in the north on the Rwandan border, is the country’s most admired coffee
        district. The rainforest nearby keeps water plentiful and the air mild. A single station
        may take cherries from thousands of farmers on the surrounding hills.

        ## In the cup

        It opens with **lemon, cherry and tangerine**, and ends long and sweet, like raisins and
        honey.
