import { expect, it } from 'vitest';
import { EXCERPT_LENGTH, excerptOf } from './excerpt';

it('an excerpt is one line, and leaves punctuation and markup as text', () => {
  expect(excerptOf(' Moda;\n<b>V60</b>, {{name}} ')).toBe('Moda; <b>V60</b>, {{name}}');
});

it('a long text is cut between characters', () => {
  expect(excerptOf('🫘'.repeat(500))).toBe(`${'🫘'.repeat(EXCERPT_LENGTH - 1)}…`);
});
