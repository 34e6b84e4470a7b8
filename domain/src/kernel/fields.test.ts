import { expect, test } from 'vitest';
import { choiceOf, idSchema, publicText, typedText } from './fields';

test('typed text is tidied before it is measured', () => {
  const name = typedText({ min: 2, max: 8 });
  expect(name.parse('  Ayşe \n  Nur ')).toBe('Ayşe Nur');
  expect(name.parse('S\u0327ule\u202e')).toBe('Şule');
  expect(name.safeParse('\u3164\u200b a').success).toBe(false);
});

test('multi-line text keeps its paragraphs and joined emoji', () => {
  const text = typedText({ max: 50, multiline: true });
  expect(text.parse('a\r\n\r\n\r\n\r\nb 👩‍🍳')).toBe('a\n\nb 👩‍🍳');
});

test('public text names abuse as the problem', () => {
  const { error } = publicText({ max: 30 }).safeParse('siktir git');
  expect(error.issues[0].params).toEqual({ problem: 'abusive' });
});

test('a choice drops repeats and takes the order of its options', () => {
  expect(choiceOf(['a', 'b', 'c']).parse(['c', 'a', 'c'])).toEqual(['a', 'c']);
});

test.each(['', 'a/b', '..', '__name__', 'a_b'])('"%s" is no id', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
