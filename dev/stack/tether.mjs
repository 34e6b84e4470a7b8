// Runs a program for as long as this process's stdin stays open. The pipe closes however the
// launcher ends, even by SIGKILL, so the program always gets the one SIGINT that stops it cleanly.
import { spawn, spawnSync } from 'node:child_process';

const [program, ...args] = process.argv.slice(2);
const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'] });

// Output is relayed so that a program which logs while it shuts down never meets a broken pipe.
process.stdout.on('error', () => {});
for (const output of [child.stdout, child.stderr]) {
  output.on('data', (chunk) => process.stdout.write(chunk));
}

// The Firebase CLI waits only seconds for a busy JVM, and then leaves it running.
let offspring = [];
process.stdin.resume().on('close', () => {
  offspring = String(spawnSync('pgrep', ['-P', String(child.pid)]).stdout).match(/\d+/g) ?? [];
  child.kill('SIGINT');
});
child.on('exit', () => {
  if (offspring.length > 0) spawnSync('kill', ['-KILL', ...offspring]);
});
child.on('close', (code) => process.stdout.write('', () => process.exit(code ?? 1)));
