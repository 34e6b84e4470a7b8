export type Script = [speaker: 'own' | 'theirs', text: string][];

export const CONVERSATIONS: Script[] = [
  [
    ['theirs', 'Selam! Sen de pour over seviyormuşsun. Vazgeçemediğin bir tarifin var mı?'],
    ['own', 'Selam! 15 grama 250, üç döküşte. Su 93 derece.'],
    ['own', 'Gerçi her sabah başka bir şey çıkıyor 😅'],
    ['theirs', 'Suçlu değirmendir, hep öyle olur.'],
    ['own', 'Ben de ondan şüpheleniyordum. Sen ne demliyorsun bu aralar?'],
    ['theirs', 'Natürel bir Guji aldım, paketi açınca mutfak yaban mersini koktu.'],
    ['theirs', 'Cumartesi Moda tarafındaysan sana da biraz getireyim mi?'],
  ],
  [
    ['own', 'En son hangi kahve seni şaşırttı?'],
    ['theirs', 'Bir Kenya. Domates çorbası gibiydi ama iyi anlamda!'],
    ['own', 'Bunu tatmadan inanmam.'],
    ['theirs', 'İşte bahanemiz hazır ☕'],
    ['own', 'Hafta içi altıdan sonra bana hep uyar.'],
  ],
  [
    ['theirs', 'Dünkü tadım çok iyiydi, çağırdığın için sağ ol.'],
    ['own', 'Ne demek! Üçüncü fincanı bir tek sen bildin.'],
    ['theirs', 'Acemi şansı. Bir dahakine kahveler benden.'],
  ],
];
