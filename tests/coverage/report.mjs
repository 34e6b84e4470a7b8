// Merges the layers' line coverage. Vitest lists the lines on which a statement starts, in every
// source file whether or not it was loaded. A line is covered if any layer ran it.
import { writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import istanbul from 'istanbul-lib-coverage';
import { journeyCoverage, readJson } from './journeys.mjs';

const FLOOR = 90;
const MISSED = '.local/coverage/missed.txt';

const vitest = readJson('.local/coverage/vitest/coverage-final.json');
const layers = [
  vitest,
  readJson('.local/coverage/jest/coverage-final.json'),
  ...(await journeyCoverage()),
];
const runsByLine = (file) => (file ? istanbul.createFileCoverage(file).getLineCoverage() : {});

const files = Object.keys(vitest).map((path) => {
  const runs = layers.map((layer) => runsByLine(layer[path]));
  const lines = Object.keys(runsByLine(vitest[path]));
  const missed = lines.filter((line) => !runs.some((counts) => counts[line] > 0));
  return { name: relative('.', path), lines, missed };
});

const folders = groupBy(files, ({ name }) => name.split('/')[0]);
const summary = mapValues({ ...folders, all: files }, (group) => {
  const lines = sumBy(group, (file) => file.lines.length);
  const covered = lines - sumBy(group, (file) => file.missed.length);
  return {
    files: group.length,
    lines,
    covered,
    percent: Math.floor((covered / lines) * 1000) / 10,
  };
});

writeFileSync(
  MISSED,
  files
    .filter(({ missed }) => missed.length > 0)
    .sort((a, b) => b.missed.length - a.missed.length)
    .map(({ name, missed }) => `${name}: ${missed.join(', ')}\n`)
    .join(''),
);
console.table(summary);
console.log(`The lines that no test ran are listed in ${MISSED}.`);
if (!(summary.all.percent >= FLOOR)) {
  console.error(`Line coverage is under ${FLOOR}%.`);
  process.exitCode = 1;
}
