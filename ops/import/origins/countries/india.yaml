id: india
name: { tr: Hindistan, en: India }
aliases: [Inde, Indien, Indian]
continent: asia
terrain: forest
altitudeM: 1100
tasteNotes: [chocolatey, nutty, bold]
harvest: { from: 11, to: 2 }
varieties: [S795, Kent, Selection 9]
processes: [washed, natural]
story:
  tr: |
    Çayıyla tanınsa da Hindistan büyük bir kahve üreticisi. Güneydeki Karnataka, Kerala ve
    Tamil Nadu’da kahvenin neredeyse tamamı gölgede, karabiber ve kakuleyle iç içe yetişiyor.

    Ülkeye özgü **Monsooned Malabar**, çekirdeklerin aylarca nemli muson rüzgârında
    bekletilmesiyle elde ediliyor. Çekirdek şişip sararıyor, asiditesi neredeyse kayboluyor.
  en: |
    Better known for tea, India is a large coffee grower too. In the southern states of
    Karnataka, Kerala and Tamil Nadu nearly all of it grows in shade, mingled with pepper and
    cardamom.

    **Monsooned Malabar** is India’s own: the beans are left for months in the damp monsoon
    wind, until they swell, turn pale gold and lose almost all their acidity.
regions:
  - id: chikmagalur
    name: { tr: Chikmagalur, en: Chikmagalur }
    aliases: [Chikkamagaluru, Bababudangiri]
    terrain: forest
    altitudeM: 1200
    tasteNotes: [chocolatey, nutty, bold]
    harvest: { from: 11, to: 2 }
    varieties: [S795, Selection 9, Chandragiri]
    processes: [washed, natural, honey]
    story:
      tr: |
        Rivayete göre sufi Baba Budan, 17. yüzyılda hacdan dönerken Yemen’den yedi kahve tohumu
        getirip bu tepelere ekmiş. Batı Gat Dağları’ndaki sırtlar bugün onun adını taşıyor.
        Çiftlikler öyle ağaçlık ki uzaktan ormandan ayırt edilmiyor.

        ## Fincanda

        Asiditesi yumuşak, gövdesi dolgundur: **kakao, kavrulmuş fındık ve baharat**. Sütle arası
        çok iyi.
      en: |
        The story goes that the Sufi Baba Budan, returning from Mecca in the 17th century, brought
        seven coffee seeds from Yemen and planted them in these hills. The ridge in the Western
        Ghats now bears his name. The estates are so wooded that from afar they pass for forest.

        ## In the cup

        Soft in acidity and full in body, with **cocoa, roasted hazelnut and spice**. It takes
        milk very well.
