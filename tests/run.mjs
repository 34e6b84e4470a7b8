// Runs the layers side by side, and ends with what failed, since a log may keep only its last lines.
import { stripVTControlCharacters } from 'node:util';
import concurrently from 'concurrently';

const LAYERS = ['journeys', 'static', 'logic', 'native', 'release'];
const LINES_REPEATED = 100;

const { commands, result } = concurrently(
  LAYERS.map((layer) => `npm:test:${layer}`),
  { group: true, timings: true, maxProcesses: '75%' },
);

const outputs = commands.map(({ stdout, stderr }) => {
  const chunks = [];
  for (const stream of [stdout, stderr]) stream.subscribe((chunk) => chunks.push(chunk));
  return chunks;
});

await result.catch((endings) => {
  process.exitCode = 1;
  for (const { command, index } of endings.filter(({ exitCode }) => exitCode !== 0)) {
    const lines = stripVTControlCharacters(Buffer.concat(outputs[index]).toString()).split(/\n+/);
    console.log([...lines.slice(-LINES_REPEATED), `${command.name} failed.`].join('\n'));
  }
});
