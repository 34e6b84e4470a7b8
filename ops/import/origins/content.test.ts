import { partition, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { writtenOrigins } from './content';
import { recogniseOrigins } from './recognise';

const origins = writtenOrigins().map(({ origin }) => origin);

it('holds at least 30 regions in 15 countries, each under its own id', () => {
  const [regions, countries] = partition(origins, ({ region }) => region !== null);
  expect(regions.length).toBeGreaterThanOrEqual(30);
  expect(countries.length).toBeGreaterThanOrEqual(15);
  expect(uniq(origins.map(({ id }) => id))).toHaveLength(origins.length);
});

it('tells every story in both languages, and opens no paragraph as a numbered list', () => {
  for (const { id, story } of origins) {
    expect(story.tr.split('\n\n').length, id).toBe(story.en.split('\n\n').length);
    expect(story.tr, id).not.toMatch(/^\d+\. /m);
  }
});

it('recognises each origin, and no other, by each of its names', () => {
  for (const { summary, names } of writtenOrigins()) {
    for (const name of names) expect(recogniseOrigins(name.toUpperCase()), name).toEqual([summary]);
  }
});
