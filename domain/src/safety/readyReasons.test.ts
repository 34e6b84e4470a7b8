import { expect, test } from 'vitest';
import { reasonIn } from './readyReasons';

test('a ready-made reason reaches its reader in their language, and any other as written', () => {
  expect(reasonIn('en', 'Bu zaten Bahane’de kayıtlı.')).toBe('This is already on Bahane.');
  expect(reasonIn('tr', 'This is already on Bahane.')).toBe('Bu zaten Bahane’de kayıtlı.');
  expect(reasonIn('en', 'Vergi numarası tutmuyor.')).toBe('Vergi numarası tutmuyor.');
});
