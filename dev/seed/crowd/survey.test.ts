import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readSurvey } from './survey';

function surveyOf(files) {
  const folder = mkdtempSync(join(tmpdir(), 'survey-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, lines] of Object.entries(files))
    writeFileSync(join(folder, name), lines.join('\r\n'));
  return readSurvey(join(folder, 'tastes.csv'));
}

it('maps answers to methods and notes, and drops minors and those with no method', () => {
  const respondents = surveyOf({
    'tastes.csv': [
      '\ufeffrow,age_band,brew,favorite,style,strength,roast_level,expertise',
      '1,25-34 years old,"French press, Pour over, Other",Latte,Juicy,Very strong,Light,9',
      '2,>65 years old,Instant coffee,Latte,,,,',
      '3,<18 years old,Espresso,Latte,Nutty,,,',
      '4,35-44 years old,Instant coffee,Other,Nutty,,,',
    ],
    'tastes-aeropress.csv': ['row', '1'],
  });
  expect(respondents).toEqual([
    {
      methods: ['pourOver', 'frenchPress', 'aeroPress'],
      tasteNotes: ['fruity', 'bold'],
      youngestAge: 25,
      isBarista: true,
    },
    { methods: ['espresso'], tasteNotes: [], youngestAge: 65, isBarista: false },
  ]);
});

it('names the columns that another kind of file lacks', () => {
  expect(() => surveyOf({ 'tastes.csv': ['row,name', '1,Kuytu'] })).toThrow(
    /lacks the columns age_band, brew/,
  );
});
