// A trailing * admits any suffix. A term is listed only in forms that no ordinary word shares, even
// when typed without Turkish letters: "sik" is also "sık" and "şık", so it needs its suffix here.

const TURKISH = `
  orospu*, oruspu*, orosbu*, orusbu*, orspu*, kahpe*, kaltak*, kaltağ*, sürtük*, sürtüğ*, fahişe*,
  pezeven*, gavat*, yavşak*, yavşağ*, puşt, puştlar*, puştun*, puştsun*, dalyara*, şerefsiz*,
  siktir*, hassiktir*, hasiktir*, sktir*, sıktır git*, sikerim*, sikeriz, sikerler*, sikeyim*,
  sikiyim, sikem, sikice*, sikece*, sikik*, sikimde*, sikimi ye*, sikmek, sikişelim, sikişken*,
  siktiğimin*, sikko, sik kafalı*, ananı sik*, avradını sik*, bacını sik*, ananın amı*, ebenin amı*,
  amk, amq, amcık*, amcığ*, amına koy*, amına kod*, amına sok*, amını sik*, amın oğlu*, amın evlad*,
  yarak*, yarağ*, yarram*, taşak*, taşağ*, götveren*, götlek*, götoş*,
  götüne sok*, götünü sik*, piç kurusu*, ibne*, geri zekalı*
`;

const ENGLISH = `
  fuck*, fck, fcking, fcuk*, fuk, fuking, phuck*, motherfuck*, stfu, shit, shits, shitty, shithead*,
  shithole*, bullshit*, dipshit*, asshole*, arsehole*, dumbass*, bitch*, bastard, bastards, cunt, cunts,
  dickhead*, cocksuck*, suck my dick, suck my cock, dick pic, dick pics, blowjob*, handjob*, whore*,
  slut, sluts, slutty, twat, twats, wanker*, nigger*, nigga, niggas, faggot*, tranny, kike, kikes,
  wetback*, raghead*, retard, retards, retarded, kill yourself, porn, porno*, pornhub
`;

/** Without their Turkish letters these are "got" and "pic". */
const ONLY_AS_SPELLED = 'göt, götü, götün*, götler*, götsün, piç*, oç';

const termsOf = (list: string) => list.split(',').map((term) => term.trim());

export const ABUSIVE_TERMS = [...termsOf(TURKISH), ...termsOf(ENGLISH)];
export const ABUSIVE_SPELLINGS = termsOf(ONLY_AS_SPELLED);
