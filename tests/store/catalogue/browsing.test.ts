import { catalogueApi } from '@bahane/app/src/core/catalogue';
import { CATALOGUE_PAGE_SIZE, queryTermsOf } from '@bahane/domain';
import { range, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addCatalogue, ROASTERS } from '../../../dev/seed/catalogue';
import { PLAIN_COFFEE, SAMPLE_COFFEES, withCheckDigit } from '../../../dev/seed/sampleCoffees';
import { openPhone } from '../../support/phone';
import { useStage } from '../../support/stage';

const stage = useStage();
const { brands, coffees, searchBrands, searchCoffees } = catalogueApi.endpoints;

const NAMESAKES = range(CATALOGUE_PAGE_SIZE + 5).map((at) => ({
  ...PLAIN_COFFEE,
  barcode: withCheckDigit(String(869000000000 + at)),
  brand: '',
  name: 'Kenya',
}));

it('searches and lists the catalogue', async () => {
  await addCatalogue(stage, [...SAMPLE_COFFEES, ...NAMESAKES]);
  const phone = await openPhone(stage, await stage.addMember());
  const ask = async (endpoint, arg, options?) => {
    const data = await phone.dispatch(endpoint.initiate(arg, options)).unwrap();
    return data.pages?.flat() ?? data;
  };
  const names = async (endpoint, arg) => (await ask(endpoint, arg)).map(({ name }) => name);

  expect(
    await names(searchCoffees, queryTermsOf('KENYA lod')),
    'past a page of other Kenyas',
  ).toEqual(['Nyeri AA']);
  expect(await names(searchCoffees, queryTermsOf('72 narino'))).toEqual(['Nariño 72 Saat']);
  expect(await names(searchCoffees, queryTermsOf('ethiopia IHLAMUR'))).toEqual(['Hambela']);
  for (const mistyped of ['hambella', 'habmela'])
    expect(await names(searchCoffees, queryTermsOf(mistyped))).toEqual(['Hambela']);
  expect(await names(searchBrands, queryTermsOf('MARTI'))).toEqual(['Martı Coffee Roasters']);
  expect(await names(brands, 'brand')).toEqual(['Közde']);
  expect(await names(coffees, { originId: 'ethiopia' })).toEqual([
    'Guji Natürel',
    'Hambela',
    'Hatır Harmanı',
    'Kochere',
  ]);
  expect(await names(coffees, { brandId: ROASTERS[2].id })).toEqual([
    'Cezvelik',
    'Hatır Harmanı',
    'Yemen Haraz',
  ]);

  await ask(coffees, { originId: 'kenya' });
  const twoPages = await ask(coffees, { originId: 'kenya' }, { direction: 'forward' });
  expect(uniq(twoPages.map(({ id }) => id)), 'equal names across a page’s edge').toHaveLength(
    NAMESAKES.length + 1,
  );
});
