export const FIRST_NAMES = `
  Defne Emre Zeynep Can İpek Barış Ece Onur Şebnem Çağrı Irmak Umut Gökçe Tolga Özge Sinan Aslı
  Ozan Duygu Berk Nehir Alper Melis Yiğit Pınar Doruk Cansu Kaan Damla Eren Başak Ufuk Yağmur Arda
  Gizem İlker Hazal Volkan Tuğçe Burak Ezgi Serkan İdil Koray Dilara Tuna Ceren Oğuz Nazlı Cem Eylül
  Batuhan Simge Görkem Bengisu Ilgaz Leyla Yusuf Rojda Baran Azra Ömer Derya Murat Işıl Levent Gülşah
  Taylan Öykü Furkan Sıla Engin Beril Uğur Ayşegül Hakan Şevval Çınar Lara Aram
`
  .trim()
  .split(/\s+/);
