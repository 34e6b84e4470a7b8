import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isAbusive } from './abuse';
import { ABUSIVE_SPELLINGS, ABUSIVE_TERMS } from './abusiveTerms';
import { upperCase } from './text';

const each = (list: string) =>
  list
    .split(/[;\n]/)
    .map((text) => text.trim())
    .filter(Boolean);

describe('the abuse filter', () => {
  it.each([
    ['plain words', 'siktir git; Fuck this place; tam bir piç; amk!; göt; what a bitch'],
    ['Turkish suffixes', 'orospunun; yavşaklara; şerefsizsiniz; pezevengin; kaltağa; Amk’nın'],
    ['any case', 'SİKTİR; SIKTIR; ŞEREFSİZ; PİÇ; BITCH; OrOsPu'],
    ['Turkish typed without its letters', 'serefsiz; yavsak; amina koyayim; gerizekali; gotveren'],
    [
      'spread-out letters',
      's i k t i r; o.r.o.s.p.u; f-u-c-k; oros pu; a.m.k; f_u_c_k you; f*u*c*k',
    ],
    ['repeated letters', 'siiiktiiir; fuuuuck; orosssspu; amkkk; asssshole'],
    [
      'look-alikes',
      's1kt1r; 0r0spu; $hit; b!tch; a55hole; f*ck; f**k; оrоspu; ｆｕｃｋ; fück; fúck',
    ],
    ['words among signs', '(fuck); *siktir*; güzel,amk; #orospu; kahve☕siktir; !shit!'],
  ])('catches %s', (_, texts) => {
    expect(each(texts).filter((text) => !isAbusive(text))).toEqual([]);
  });

  it.each([
    [
      'Turkish words',
      'sık; sıkma; SIKMA PORTAKAL; sık sık; klasik; şık; sıkış; eksiktir; sikke; şike; cunta',
    ],
    ['their other forms', 'götür; götürürüm; yararak; tamamına koydum; sıktırmak; amca; amacık'],
    [
      'them without Turkish letters',
      'sik sik gelirim; sikma portakal; sikinti yok; cok sik bir yer; soguk sikim; sikis tikis; sik sik kafami dinlerim',
    ],
    [
      'places and names',
      'Amasya; Çumra; Cumhuriyet; Sikkim; Amasra; Amik; Amine; Emine; İbni Sina; Scunthorpe; Niger; Dickens',
    ],
    [
      'English words',
      'I got a pic; classic; cocktail; shiitake; assess; Fukuoka; retardant; cumin',
    ],
    ['neighbouring words', 'it’s hit; who’re you; glass hole; yar rakı; taş akik; o çay; this hit'],
    ['numbers', '5417; V60; 15 g, 93°; 3ü1 arada; 5* kahve; A101; No: 4/1'],
  ])('spares %s', (_, texts) => {
    expect(each(texts).filter(isAbusive)).toEqual([]);
  });

  it('catches every term in a sentence, however it is cased, stretched or spread', () => {
    const stems = [...ABUSIVE_TERMS, ...ABUSIVE_SPELLINGS].map((term) => term.replace('*', ''));
    const disguised = fc
      .tuple(
        fc.constantFrom(...stems),
        fc.integer({ min: 1, max: 3 }),
        fc.constantFrom('', ' ', '.', ' - '),
        fc.boolean(),
      )
      .map(([stem, repeats, gap, shouts]) => {
        const text = Array.from(stem, (letter) => letter.repeat(repeats)).join(gap);
        return shouts ? upperCase(text, 'tr') : text;
      });
    fc.assert(
      fc.property(disguised, (text) => isAbusive(`Kahve güzel ${text} dedim`)),
      { seed: 5, numRuns: 2000 },
    );
  });
});
