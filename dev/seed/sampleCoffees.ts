import { checkDigitOf } from '@bahane/domain';

/** Invented roasters, by their invented company prefixes. */
const PREFIXES = {
  'Lodos Kavurucu': '868999001',
  'Martı Coffee Roasters': '868999002',
  'Kırk Yıl Kahve': '868999003',
  'Yedi Tepe Roastery': '868999004',
  'Poyraz Kahve Atölyesi': '868999005',
};
type Roaster = keyof typeof PREFIXES;

export const ROASTER_NAMES = Object.keys(PREFIXES);

export const withCheckDigit = (body: string) => `${body}${checkDigitOf(body)}`;

type Sample = [Roaster, name: string, origin: string, process: string, notes: string];

const BLANK = {
  roaster: '',
  brand: '',
  brands: '',
  origin: '',
  region: '',
  process: '',
  notes: '',
};

const sample = ([roaster, name, origin, process, notes]: Sample, item: number) => ({
  ...BLANK,
  barcode: withCheckDigit(PREFIXES[roaster] + String(item).padStart(3, '0')),
  roaster,
  name,
  origin,
  process,
  notes,
});

export const GUJI = sample(
  ['Lodos Kavurucu', 'Guji Natürel', 'Guji', 'natural', 'Yaban mersini, Yasemin, Kakao'],
  100,
);

/** As most rows of a shop's list are: a name and a brand, and nothing else. */
export const PLAIN_COFFEE = {
  ...BLANK,
  barcode: withCheckDigit('869999900001'),
  brand: 'Közde',
  name: 'Türk Kahvesi 100 g',
};

const OTHERS: Sample[] = [
  ['Lodos Kavurucu', 'Nyeri AA', 'Nyeri', 'washed', 'Frenk üzümü, Greyfurt, Esmer şeker'],
  ['Lodos Kavurucu', 'Huila Pink Bourbon', 'Huila', 'washed', 'Şeftali, Gül, Karamel'],
  ['Lodos Kavurucu', 'Vapur Harmanı', 'Cerrado, Antigua', '', 'Fındık, Bitter çikolata'],
  ['Martı Coffee Roasters', 'Kochere', 'Yirgacheffe', 'washed', 'Jasmine, Bergamot, Lemon'],
  ['Martı Coffee Roasters', 'Boquete Gesha', 'Boquete', 'washed', 'Orange blossom, Peach'],
  ['Martı Coffee Roasters', 'Red Honey', 'Tarrazú', 'honey', 'Apricot, Toffee, Almond'],
  ['Martı Coffee Roasters', 'Kivu Shore', 'Nyamasheke', 'natural', 'Strawberry, Black tea'],
  ['Kırk Yıl Kahve', 'Yemen Haraz', 'Haraz', 'natural', 'Kuru incir, Kakule, Kakao'],
  ['Kırk Yıl Kahve', 'Cezvelik', 'Sul de Minas', 'natural', 'Sütlü çikolata, Badem'],
  ['Kırk Yıl Kahve', 'Hatır Harmanı', 'Harar, Cerrado, Gayo', '', 'Pekmez, Ceviz, Baharat'],
  ['Yedi Tepe Roastery', 'Sumatra Gayo', 'Gayo', 'wet hulled', 'Sedir, Tütün, Kakao'],
  ['Yedi Tepe Roastery', 'Huehuetenango', 'Guatemala', 'washed', 'Elma, Karamel, Fındık'],
  ['Yedi Tepe Roastery', 'Kayanza', 'Burundi', 'washed', 'Mandalina, Kiraz, Bal'],
  ['Poyraz Kahve Atölyesi', 'Nariño 72 Saat', 'Nariño', 'anaerobic', 'Mango, Lavanta'],
  ['Poyraz Kahve Atölyesi', 'Hambela', 'Guji', 'washed', 'Şeftali, Ihlamur, Limon'],
  ['Poyraz Kahve Atölyesi', 'Kafeinsiz Chiapas', 'Chiapas', 'washed', 'Kakao, Badem'],
];

/** Rows as the importer takes them. */
export const SAMPLE_COFFEES = [GUJI, PLAIN_COFFEE, ...OTHERS.map(sample)];

/** Valid and in nobody's catalogue, with a known roaster's prefix. */
export const UNKNOWN_CODE = withCheckDigit(`${PREFIXES['Lodos Kavurucu']}999`);
