import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  choiceOf,
  COFFEE_PROCESSES,
  CONTINENTS,
  idSchema,
  TASTE_NOTES,
  TERRAINS,
  type Origin,
  type OriginSummary,
} from '@bahane/domain';
import { omit, once } from 'es-toolkit';
import { parse } from 'yaml';
import { z } from 'zod/v3';

const FOLDER = join(__dirname, 'countries');

// Lines are joined, or one that begins "19. yüzyılda" would start a numbered list.
const markdown = z
  .string()
  .trim()
  .transform((text) => text.replace(/(?<!\n)\n(?!\n)/g, ' '));
const month = z.number().int().min(1).max(12);

const place = z.strictObject({
  id: idSchema,
  name: z.object({ tr: z.string(), en: z.string() }),
  /** What else packs call it. */
  aliases: z.array(z.string()).default([]),
  terrain: z.enum(TERRAINS),
  altitudeM: z.number().int().nullable(),
  tasteNotes: choiceOf(TASTE_NOTES, 1),
  harvest: z.object({ from: month, to: month }),
  varieties: z.array(z.string()),
  processes: z.array(z.enum(COFFEE_PROCESSES)),
  story: z.object({ tr: markdown, en: markdown }),
});
const countryFile = place.extend({ continent: z.enum(CONTINENTS), regions: z.array(place) });

export interface WrittenOrigin {
  origin: Origin;
  summary: OriginSummary;
  names: string[];
}

function readCountry(file: string): WrittenOrigin[] {
  const { continent, regions, ...country } = countryFile.parse(
    parse(readFileSync(join(FOLDER, file), 'utf8')),
    { path: [file] },
  );
  return [country, ...regions].map(({ name, aliases, ...facts }) => {
    const region = facts.id === country.id ? null : name;
    const origin = { ...facts, continent, region, countryId: country.id, country: country.name };
    const summary = omit(origin, ['story', 'harvest', 'varieties', 'processes']);
    return { origin, summary, names: [name.tr, name.en, ...aliases] };
  });
}

/** Every country, each followed by its regions. */
export const writtenOrigins = once(() =>
  readdirSync(FOLDER)
    .filter((file) => file.endsWith('.yaml'))
    .flatMap(readCountry),
);
