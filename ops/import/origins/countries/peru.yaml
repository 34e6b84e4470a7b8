id: peru
name: { tr: Peru, en: Peru }
aliases: [Pérou, Peruvian]
continent: americas
terrain: peaks
altitudeM: 1600
tasteNotes: [chocolatey, nutty]
harvest: { from: 4, to: 9 }
varieties: [Typica, Caturra, Bourbon]
processes: [washed]
story:
  tr: |
    Peru’nun kahvesi, Andlar’ın Amazon’a inen doğu yamaçlarında yetişiyor. Çiftlikler küçük ve
    yollardan uzak; üreticiler ürünü evde yıkayıp kurutuyor, sonra kasabadaki kooperatife
    indiriyor.

    Ülke, dünyanın önde gelen **organik kahve** ihracatçılarından. Hasadı yaz aylarımıza denk
    geldiği için taze Peru kahveleri raflara kışa doğru çıkar.
  en: |
    Peru’s coffee grows on the eastern slopes of the Andes, where they fall towards the
    Amazon. Farms are small and far from the road; growers wash and dry the crop at home, then
    carry it down to a cooperative in town.

    The country is among the world’s leading exporters of **organic coffee**. It is picked
    during our summer, so fresh lots reach the shelves towards winter.
regions:
  - id: cajamarca
    name: { tr: Cajamarca, en: Cajamarca }
    terrain: peaks
    altitudeM: 1800
    tasteNotes: [fruity, chocolatey]
    harvest: { from: 5, to: 9 }
    varieties: [Caturra, Typica, Bourbon]
    processes: [washed]
    story:
      tr: |
        Ülkenin kuzeyinde, Ekvador sınırına yakın Jaén ve San Ignacio, Peru nitelikli kahvesinin
        merkezi. Aileler iki üç hektarlık arazilerde çalışıyor. Kooperatifler her teslimatı tadıp
        kaliteye göre ödeme yaptıkça tek çiftlikten gelen partiler de çoğalıyor.

        ## Fincanda

        Tatlı ve dengelidir: **kırmızı meyveler, karamel ve kakao**. Hemen her demleme yöntemine
        uyar.
      en: |
        Jaén and San Ignacio, in the north near Ecuador, are the heart of Peru’s specialty coffee.
        Families work two or three hectares each. As cooperatives taste every delivery and pay for
        quality, more lots are being sold under a single farm’s name.

        ## In the cup

        Sweet and balanced, with **red fruit, caramel and cocoa**. It suits nearly any way of
        brewing.
