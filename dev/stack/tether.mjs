// Runs a program for as long as this process's stdin stays open. The pipe closes however the
// launcher ends, even by SIGKILL, so the program always gets the one SIGINT that stops it cleanly.
import { spawn } from 'node:child_process';

const [program, ...args] = process.argv.slice(2);
const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'] });

// Output is relayed so that a program which logs while it shuts down never meets a broken pipe.
process.stdout.on('error', () => {});
for (const output of [child.stdout, child.stderr]) {
  output.on('data', (chunk) => process.stdout.write(chunk));
}

process.stdin.on('close', () => child.kill('SIGINT')).resume();
child.on('close', (code) => process.stdout.write('', () => process.exit(code ?? 1)));
