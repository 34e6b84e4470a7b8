import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { SetupError } from './command';

const LINES_KEPT = 30;

interface ServiceOptions {
  name: string;
  command: string[];
  cwd: string;
  env: Record<string, string | undefined>;
  ready: RegExp;
  /** Output that means a failed start, for programs that keep running after one. */
  broken?: RegExp;
  onLine?: (line: string) => void;
}

/** Starts a long-running program, which cannot outlive this process, and waits until it is ready. */
export async function startService(options: ServiceOptions) {
  const { name, command, cwd, env, ready, broken, onLine } = options;
  const child = spawn(process.execPath, [join(__dirname, 'tether.mjs'), ...command], {
    cwd,
    env: { ...process.env, ...env },
    // Out of reach of Ctrl-C: a second SIGINT makes the Firebase CLI abandon its data and its JVM.
    detached: true,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const lastLines: string[] = [];
  const failure = (what: string) => new SetupError(`${name} ${what}:\n${lastLines.join('\n')}`);
  const closed = once(child, 'close');
  const stop = async () => {
    child.stdin.destroy();
    await closed;
  };

  const started = new Promise<boolean>((resolve) => {
    createInterface({ input: child.stdout }).on('line', (coloured) => {
      const line = stripVTControlCharacters(coloured);
      if (lastLines.push(line) > LINES_KEPT) lastLines.shift();
      onLine?.(line);
      if (broken?.test(line)) resolve(false);
      if (ready.test(line)) resolve(true);
    });
  });
  if (!(await Promise.race([started, closed.then(() => false)]))) {
    await stop();
    throw failure('did not start');
  }
  return { stop, ended: closed.then(() => failure('stopped')) };
}
