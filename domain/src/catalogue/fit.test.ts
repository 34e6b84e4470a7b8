import { expect, it } from 'vitest';
import { splitFlavours } from './coffee';
import { fitOfCoffee } from './fit';
import { tasteNoteOfFlavour } from './flavours';

it.each([
  ['Yaban mersini', 'fruity'],
  ['RED BERRIES', 'fruity'],
  ['KAYISI', 'fruity'],
  ['Sütlü çikolatalı', 'chocolatey'],
  ['Antep fıstığı', 'nutty'],
  ['portakal çiçeği', 'floral'],
  ['Orange blossom', 'floral'],
  ['lemongrass', 'floral'],
  ['nutmeg', 'bold'],
  ['Tütün', 'bold'],
  ['Full body', 'bold'],
  ['Light body', null],
  ['hafif gövdeli', null],
  ['dengeli', null],
])('takes "%s" for %s', (flavour, note) => {
  expect(tasteNoteOfFlavour(flavour)).toBe(note);
});

it('splits flavours however a bag lists them', () => {
  expect(splitFlavours('Kakao, fındık ve bal; gül / lime - stone-fruit,')).toEqual([
    'Kakao',
    'fındık',
    'bal',
    'gül',
    'lime',
    'stone-fruit',
  ]);
});

const origins = [{ tasteNotes: ['nutty'] }];
const guji = { notes: ['Yaban mersini', 'Çilek', 'Yasemin', 'Kakao'], origins };

it.each([
  [['fruity', 'floral', 'bold'], 67, 'good'],
  [['chocolatey'], 33, 'partial'],
  [['nutty'], 0, 'new'],
])('fits someone who likes %j by %i per cent', (liked, percent, verdict) => {
  expect(fitOfCoffee(guji, liked)).toMatchObject({ percent, verdict, source: 'flavours' });
});

it('judges a bag without flavours by its origin, and says so', () => {
  expect(fitOfCoffee({ notes: [], origins }, ['nutty'])).toMatchObject({
    percent: 100,
    source: 'origins',
  });
});

it('claims no fit when either taste is unknown', () => {
  expect(fitOfCoffee({ notes: [], origins: [] }, ['nutty'])).toBeNull();
  expect(fitOfCoffee(guji, [])).toBeNull();
});
