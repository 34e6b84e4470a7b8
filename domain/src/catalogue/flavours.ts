import { TASTE_NOTES, type TasteNote } from '../account';
import { searchWordsOf } from './search';

// Turkish, then English, without accents. A `*` allows an ending: çikolatalı, berries, fruity.
const FLAVOUR_WORDS: Record<TasteNote, string> = {
  fruity: `meyve* mersin* cilek* ahududu* frambuaz* bogurtlen* kiraz* visne* uzum* erik* seftali*
    kayisi* nektarin* elma* armut* limon* portakal* mandalina* greyfurt* narenciye* turunc* ananas*
    mango* kavun* karpuz* incir* hurma* nar dut muz kizilcik* carkifelek* tropik* sarap* sarab* recel*
    fruit* berry berries blueberr* strawberr* raspberr* blackberr* cranberr* cherr* currant*
    blackcurrant* redcurrant* grape* raisin* plum* prune* peach* apricot* nectarine* apple* pear pears
    lemon lemons lemony lime* orange* mandarin* tangerine* citr* pineapple* papaya* melon* watermelon*
    lychee* fig figs date dates pomegranate* banana* passionfruit* tropical wine* jam jammy`,
  chocolatey: `cikolata* kakao* karamel* pekmez* seker* vanilya*
    chocolat* cocoa* cacao* caramel* toffee* fudge* brownie* molasses sugar* panela vanilla*`,
  nutty: `findik* findig* badem* ceviz* fistik* fistig* kaju* yemis* kuruyemis* kestane* pralin* tahin*
    biskuvi* krokan* nut nuts nutty hazelnut* almond* walnut* peanut* pistachio* cashew* pecan*
    macadamia* chestnut* marzipan* nougat* biscuit* malt*`,
  floral: `cicek* ciceg* yasemin* gul lavanta* bergamot* hanimeli* papatya* menekse* ihlamur* hibiskus*
    cay cayi floral* flower* blossom* jasmin* rose roses lavender* honeysuckle* chamomile* violet*
    hibiscus* elderflower* lemongrass tea`,
  bold: `yogun* sert* guclu* dolgun* baharat* tutun* toprak* isli duman* sedir* odun* karabiber*
    tarcin* karanfil* kakule* bold* intense* strong* full heavy spic* tobacco* earth* smok* cedar*
    wood* pepper* cinnamon* clove cloves cardamom* nutmeg leather* roasty`,
};

const PATTERNS = TASTE_NOTES.map((note) => {
  const words = FLAVOUR_WORDS[note].replace(/\*/g, '.*').split(/\s+/);
  return { note, pattern: new RegExp(`^(${words.join('|')})$`) };
});

/**
 * The taste note behind a flavour printed on a bag. In both languages the last word names the
 * thing, so "orange blossom" and "portakal çiçeği" are floral, not fruity.
 */
export function tasteNoteOfFlavour(flavour: string): TasteNote | null {
  const named = searchWordsOf(flavour).flatMap((word) =>
    PATTERNS.filter(({ pattern }) => pattern.test(word)),
  );
  return named.at(-1)?.note ?? null;
}
