import { symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import production from '../../firebase.json';
import { DEV_PROJECT } from '../addresses';
import { ROOT } from './paths';
import { LOOPBACK, type Ports } from './ports';
import { requireProgram } from './prerequisites';
import { startService } from './service';

export type Emulator = 'auth' | 'firestore' | 'functions';

const CONFIG_FILE = 'firebase.dev.json';

const JVM_OPTIONS = {
  // A short run never earns back the optimising compiler's work.
  small: '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
  large: '-Xmx4g',
};

export interface EmulatorOptions {
  emulators: Emulator[];
  /** `large` is for tens of thousands of documents. */
  heap?: keyof typeof JVM_OPTIONS;
  /** Where Auth, Firestore and Functions listen: loopback, unless a phone has to reach them. */
  host?: string;
  /** Data is loaded from this folder at the start, and saved to it at the end. */
  dataFolder?: string;
}

function configFor({ emulators, host = LOOPBACK }: EmulatorOptions, ports: Ports) {
  return {
    firestore: { rules: production.firestore.rules },
    ...(emulators.includes('functions') && {
      functions: { source: 'functions', runtime: production.functions.runtime },
    }),
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Each test file works in a project of its own.
      singleProjectMode: false,
    },
  };
}

// The functions' own output follows a ">", and the CLI's warnings a "⚠".
const NEWS = /^[>⚠⬢]/;
const ROUTINE =
  /verification passed|Debugger listening|nodejs\.org|not currently authenticated|"node" version|debug mode|Java version|Import\/Export metadata|Env variable override|Emulator UI/;

function showIfNews(line: string) {
  if (NEWS.test(line) && !ROUTINE.test(line)) console.log(line);
}

interface Surroundings {
  folder: string;
  ports: Ports;
  env: { HOME: string };
}

/** Runs the Firebase CLI in `folder`, on a configuration written for these ports. */
export async function startEmulators(
  options: EmulatorOptions,
  { folder, ports, env }: Surroundings,
) {
  const { emulators, heap = 'small', dataFolder } = options;
  const firebase = requireProgram('firebase');
  requireProgram('java');

  // A configuration cannot name a file above its own folder.
  await symlink(join(ROOT, production.firestore.rules), join(folder, production.firestore.rules));
  await writeFile(join(folder, CONFIG_FILE), JSON.stringify(configFor(options, ports)));

  return startService({
    name: 'The Firebase emulators',
    command: [
      ...[firebase, 'emulators:start', '--config', CONFIG_FILE],
      ...['--project', DEV_PROJECT, '--only', emulators.join(',')],
      // All functions in one process, in turn. Otherwise each overlapping call starts another.
      ...['--inspect-functions', String(ports.inspector)],
      ...(dataFolder ? ['--import', dataFolder, '--export-on-exit'] : []),
    ],
    cwd: folder,
    env: {
      ...env,
      // The CLI finds a project's running emulators through a file in the temporary folder.
      TMPDIR: env.HOME,
      JAVA_TOOL_OPTIONS: JVM_OPTIONS[heap],
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      GOOGLE_APPLICATION_CREDENTIALS: undefined,
    },
    ready: /All emulators ready/,
    broken: /Failed to load function definition/,
    onLine: showIfNews,
  });
}
