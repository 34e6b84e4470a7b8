import { selectOwnProfile } from '@bahane/app/src/core/account';
import {
  catalogueApi,
  resolveKeptScans,
  scanBarcode,
  shelfApi,
} from '@bahane/app/src/core/catalogue';
import { Failure } from '@bahane/app/src/core/runtime';
import { catalogueOperations, HOUR, parseBarcode } from '@bahane/domain';
import { catalogueContext } from '@bahane/functions/src/catalogue';
import { beforeEach, expect, it, vi } from 'vitest';
import { addCatalogue, GUJI_ID } from '../../../dev/seed/catalogue';
import { GUJI, PLAIN_COFFEE, UNKNOWN_CODE, withCheckDigit } from '../../../dev/seed/sampleCoffees';
import { openPhone } from '../../support/phone';
import { NOON, useStage } from '../../support/stage';

const stage = useStage();
const row = (barcode, name) => ({ ...PLAIN_COFFEE, barcode, name });

let member, phone;
const scan = async (text, symbology?) => {
  const result = await phone.dispatch(scanBarcode(parseBarcode(text, symbology)));
  return result.coffee?.name ?? result.kind;
};
const ask = (endpoint, arg) =>
  phone.dispatch(endpoint.initiate(arg, { forceRefetch: true, subscribe: false })).unwrap();
const shelf = async (view = 'all') => (await ask(shelfApi.endpoints.shelf, view)).pages[0].entries;
const untilFiled = () =>
  phone.until(({ keptScans }) => keptScans.every(({ isUnknown }) => isUnknown));

beforeEach(async () => {
  [member] = await Promise.all([stage.addMember(), addCatalogue(stage, [GUJI, PLAIN_COFFEE])]);
  phone = await openPhone(stage, member);
  await phone.until(selectOwnProfile);
});

it('finds one coffee by every spelling of its code, and tells UPC-E from EAN-8', async () => {
  await addCatalogue(stage, [
    row('804531111606', 'Long'),
    row('042100005264', 'Short'),
    row('012345000065', 'Upc'),
    row('0000001234565', 'Ean'),
  ]);
  expect([
    await scan('804531111606'),
    await scan('0804531111606'),
    await scan('00804531111606'),
  ]).toEqual(['Long', 'Long', 'Long']);
  expect(await scan('04252614', 'upc_e')).toBe('Short');
  expect([await scan('01234565', 'ean8'), await scan('01234565', 'upc_e')]).toEqual(['Ean', 'Upc']);
});

it('asks the server once for a new code, and not at all for one that it has seen', async () => {
  const list = vi.spyOn(phone.ports.documents, 'list');
  expect(await Promise.all([scan(GUJI.barcode), scan(GUJI.barcode)])).toEqual([
    GUJI.name,
    GUJI.name,
  ]);
  expect(await scan(GUJI.barcode)).toBe(GUJI.name);
  expect(list.mock.calls).toMatchObject([[{ path: 'coffees', limit: 1 }]]);
});

it('keeps offline scans through a restart, calls none unknown, and resolves them on reconnect', async () => {
  await scan(PLAIN_COFFEE.barcode);
  await untilFiled();
  await phone.restart(() => phone.setOnline(false));
  stage.clock.advance(HOUR);
  expect([await scan(GUJI.barcode), await scan(UNKNOWN_CODE)]).toEqual(['kept', 'kept']);
  stage.clock.advance(HOUR);
  expect(await scan(PLAIN_COFFEE.barcode)).toBe(PLAIN_COFFEE.name);

  await phone.restart();
  stage.clock.advance(HOUR);
  await phone.setOnline(true);
  await untilFiled();
  expect(await shelf()).toMatchObject([
    { coffee: { name: PLAIN_COFFEE.name }, touchedAt: NOON + 2 * HOUR },
    { coffee: { name: GUJI.name }, touchedAt: NOON + HOUR },
  ]);
  expect(phone.state().keptScans).toMatchObject([{ gtins: [`0${UNKNOWN_CODE}`], isUnknown: true }]);

  await addCatalogue(stage, [row(UNKNOWN_CODE, 'Late')]);
  await phone.dispatch(resolveKeptScans({ unknownToo: true }));
  expect(phone.state().keptScans).toEqual([]);
  expect(await shelf()).toHaveLength(3);
});

it('does not call a code unknown when the look-up fails', async () => {
  vi.spyOn(phone.ports.documents, 'list').mockRejectedValueOnce(new Failure('slow'));
  expect([await scan(GUJI.barcode), await scan(GUJI.barcode)]).toEqual(['kept', GUJI.name]);
});

it('finds neither a pending coffee nor, once it has heard, a removed one', async () => {
  const fields = { name: 'Bensa', brandName: 'Yeni', originIds: [], process: null, notes: [] };
  await stage.call(member, catalogueOperations.suggestCoffee, {
    ...fields,
    gtin: `0${UNKNOWN_CODE}`,
  });
  expect(await scan(UNKNOWN_CODE)).toBe('unknown');

  await scan(GUJI.barcode);
  await catalogueContext.steps.reportTargets.coffee.remove(stage.backend, GUJI_ID);
  expect(await ask(catalogueApi.endpoints.coffee, GUJI_ID)).toBeNull();
  expect(await scan(GUJI.barcode)).toBe('unknown');
});

it('guesses a brand from the company prefix only while one brand has it', async () => {
  const guess = () => ask(catalogueApi.endpoints.likelyBrand, `0${UNKNOWN_CODE}`);
  await addCatalogue(stage, [{ ...row(withCheckDigit('868999001500'), 'No brand'), brand: '' }]);
  expect(await guess()).toMatchObject({ name: GUJI.roaster });
  await addCatalogue(stage, [row(withCheckDigit('868999001501'), 'Another brand')]);
  expect(await guess()).toBeNull();
});

it('shows a like at once, takes it back after a failure, and keeps a scanned coffee shelved', async () => {
  const { likesCoffee, likeCoffee, removeFromShelf } = shelfApi.endpoints;
  const like = (liked) => phone.dispatch(likeCoffee.initiate({ coffeeId: GUJI_ID, liked }));
  const isLiked = (state) => likesCoffee.select(GUJI_ID)(state).data;
  await Promise.all([scan(GUJI.barcode), phone.dispatch(likesCoffee.initiate(GUJI_ID))]);
  await untilFiled();

  let fail;
  vi.spyOn(phone.ports.server, 'call').mockReturnValueOnce(
    new Promise((_, reject) => (fail = reject)),
  );
  like(true);
  await phone.until(isLiked);
  fail(new Failure('slow'));
  await phone.until((state) => !isLiked(state));

  await like(true);
  expect(await shelf('liked')).toHaveLength(1);
  await like(false);
  expect([await shelf('liked'), await shelf()]).toMatchObject([[], [{ liked: false }]]);
  await phone.dispatch(removeFromShelf.initiate({ coffeeId: GUJI_ID }));
  expect(await shelf()).toEqual([]);
});
