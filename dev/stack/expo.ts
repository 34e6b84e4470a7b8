import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './paths';
import { startService } from './service';

const EXPO_CLI = join(ROOT, 'node_modules/.bin/expo');

const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** Runs a command of Expo's for a release, in one of the repository's Expo projects. */
export async function runExpo(project: string, args: string[]) {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: resolve(ROOT, project),
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'production', EXPO_PUBLIC_DEV_STACK: undefined },
  });
}

export const expoExport = (project: string, args: string[]) =>
  runExpo(project, ['export', '--max-workers', '2', ...args]);

const ROUTINE = /^$|^(Starting|Waiting on|Logs for|Networking has been disabled|Skipping)|[▓░]/;

interface ExpoServerOptions {
  port: number;
  lan: boolean;
  env: Record<string, string>;
}

export const startExpo = (project: string, { port, lan, env }: ExpoServerOptions) =>
  startService({
    name: 'Expo',
    command: [
      process.execPath,
      EXPO_CLI,
      'start',
      '--port',
      String(port),
      lan ? '--lan' : '--localhost',
    ],
    cwd: join(ROOT, project),
    // With CI set, Metro watches no files.
    env: { ...env, ...OFFLINE, EXPO_UNSTABLE_HEADLESS: '1', CI: undefined },
    ready: /Waiting on/,
    onLine(line) {
      if (!ROUTINE.test(line)) console.log(line);
    },
  });
