id: indonesia
name: { tr: Endonezya, en: Indonesia }
aliases: [Indonésie, Indonesien, Indonesian, Sumatra, Sulawesi]
continent: asia
terrain: island
altitudeM: 1300
tasteNotes: [chocolatey, bold]
harvest: { from: 10, to: 6 }
varieties: [Typica, Catimor, Tim Tim]
processes: [wetHulled, washed]
story:
  tr: |
    Hollandalılar 1700’lerin başında Cava’dan Avrupa’ya kahve göndermeye başladı. 19. yüzyılın
    sonunda yaprak pası plantasyonları kırıp geçirdi; bugün üretim büyük ölçüde küçük
    çiftçilerin elinde. Hasat zamanı adadan adaya değişir; buradaki takvim Sumatra’nınki.

    Nemli iklim kendi yöntemini doğurmuş. **Giling basah** denen işlemde çekirdeğin kabuğu
    daha yaşken soyuluyor. O ağır gövde ve topraksı tat buradan geliyor.
  en: |
    The Dutch began shipping coffee from Java to Europe in the early 1700s. Leaf rust ruined
    the plantations late in the 19th century, and today the crop is largely in the hands of
    smallholders. The harvest differs from island to island; the calendar here is Sumatra’s.

    A wet climate bred its own method. In **giling basah** the parchment is stripped while the
    bean is still moist, which gives the heavy body and the earthy taste.
regions:
  - id: gayo
    name: { tr: Gayo, en: Gayo }
    aliases: [Aceh]
    terrain: lake
    altitudeM: 1400
    tasteNotes: [chocolatey, bold]
    harvest: { from: 10, to: 6 }
    varieties: [Ateng, Tim Tim, Bourbon]
    processes: [wetHulled]
    story:
      tr: |
        Sumatra’nın kuzey ucunda, Açe’deki Laut Tawar Gölü’nü çevreleyen yaylalar adını burada
        yaşayan Gayo halkından alıyor. Bahçeler çoğunlukla bir hektar kadar. Ağaçlar gölgede
        büyüyor ve şemsiye gibi yana açılacak biçimde budanıyor.

        ## Fincanda

        Koyu, ağır ve düşük asitlidir: **sedir, tütün, baharat ve kakao**. French press için
        biçilmiş kaftan.
      en: |
        At the northern tip of Sumatra, the highlands around Lake Laut Tawar in Aceh are named for
        the Gayo people who live there. Most gardens are about a hectare. The trees grow in shade,
        pruned to spread like umbrellas.

        ## In the cup

        Dark, heavy and low in acidity, with **cedar, tobacco, spice and cocoa**. It might have
        been made for the French press.
