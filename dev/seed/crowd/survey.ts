import { existsSync, readFileSync } from 'node:fs';
import {
  BREW_METHODS,
  MINIMUM_AGE,
  TASTE_NOTES,
  type BrewMethod,
  type Taste,
  type TasteNote,
} from '@bahane/domain';
import { parse } from 'csv-parse/sync';
import { difference, intersection } from 'es-toolkit';
import { SetupError } from '../../stack/command';

export interface Respondent extends Taste {
  youngestAge: number;
  isBarista: boolean;
}

const COLUMNS = [
  'row',
  'age_band',
  'brew',
  'favorite',
  'style',
  'strength',
  'roast_level',
  'expertise',
] as const;
type Answers = Record<(typeof COLUMNS)[number], string>;

const BREWED_AS: Record<BrewMethod, string> = {
  espresso: 'Espresso',
  pourOver: 'Pour over',
  coldBrew: 'Cold brew',
  frenchPress: 'French press',
  aeroPress: 'AeroPress',
};

/** For those who brew none of the five at home. */
const FAVOURITE_DRINKS: Partial<Record<BrewMethod, string[]>> = {
  espresso: ['Espresso', 'Cortado', 'Cappuccino', 'Latte', 'Americano', 'Mocha'],
  pourOver: ['Pourover', 'Regular drip coffee'],
  coldBrew: ['Cold brew', 'Iced coffee'],
};

/** Answers on style, strength and roast. The misspelling is the survey's. */
const NOTE_ANSWERS: Record<TasteNote, string[]> = {
  fruity: ['Fruity', 'Juicy', 'Bright'],
  chocolatey: ['Chocolatey', 'Caramalized', 'Sweet'],
  nutty: ['Nutty'],
  floral: ['Floral', 'Nordic'],
  bold: ['Bold', 'Full Bodied', 'Very strong', 'Dark', 'French', 'Italian'],
};

const BARISTA_EXPERTISE = 9;

function readTable<Column extends string>(file: string, needed: readonly Column[]) {
  return parse<Record<Column, string>>(readFileSync(file), {
    bom: true,
    skip_empty_lines: true,
    columns(header: string[]) {
      const missing = difference<string>(needed, header);
      if (missing.length > 0)
        throw new SetupError(`${file} lacks the columns ${missing.join(', ')}.`);
      return header;
    },
  });
}

function respondentOf(answers: Answers, usesAeroPress: boolean): Respondent {
  const brews = [...answers.brew.split(', '), ...(usesAeroPress ? [BREWED_AS.aeroPress] : [])];
  const atHome = BREW_METHODS.filter((method) => brews.includes(BREWED_AS[method]));
  const likes = [answers.style, answers.strength, answers.roast_level];
  return {
    methods:
      atHome.length > 0
        ? atHome
        : BREW_METHODS.filter((method) => FAVOURITE_DRINKS[method]?.includes(answers.favorite)),
    tasteNotes: TASTE_NOTES.filter((note) => intersection(NOTE_ANSWERS[note], likes).length > 0),
    youngestAge: Number(/\d+/.exec(answers.age_band)?.[0] ?? MINIMUM_AGE),
    isBarista: Number(answers.expertise) >= BARISTA_EXPERTISE,
  };
}

/** The survey did not offer AeroPress: `NAME-aeropress.csv` beside it lists the rows that wrote it in. */
export function readSurvey(file: string): Respondent[] {
  const companion = `${file.replace(/\.csv$/i, '')}-aeropress.csv`;
  const aeroPressRows = new Set(
    existsSync(companion) ? readTable(companion, ['row']).map(({ row }) => row) : [],
  );
  const respondents = readTable(file, COLUMNS)
    .filter(({ age_band }) => !age_band.startsWith('<'))
    .map((answers) => respondentOf(answers, aeroPressRows.has(answers.row)))
    .filter(({ methods }) => methods.length > 0);
  if (respondents.length === 0) throw new SetupError(`${file} holds no adult with a brew method.`);
  return respondents;
}
