import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { startStack, type Stack, type StackOptions } from './launcher';
import { localPath } from './paths';

const DATA_FOLDER = localPath('dev', 'data');
const LOCATOR = localPath('dev', 'running.json');

interface Locator {
  pid: number;
  env: Stack['env'];
}

/** The environment of the stack that has the saved data open, if one has. */
export async function findDevStack() {
  try {
    const { pid, env } = JSON.parse(await readFile(LOCATOR, 'utf8')) as Locator;
    process.kill(pid, 0); // Sends nothing; throws if the process is gone.
    return env;
  } catch {
    return null;
  }
}

/** Starts a stack on the data that development keeps, where other commands can find it. */
export async function startDevStack(options: StackOptions): Promise<Stack> {
  await mkdir(localPath('dev'), { recursive: true });
  const stack = await startStack({ ...options, dataFolder: DATA_FOLDER, heap: 'large' });
  await writeFile(LOCATOR, JSON.stringify({ pid: process.pid, env: stack.env } satisfies Locator));
  return {
    ...stack,
    stop: async () => {
      await stack.stop();
      await rm(LOCATOR, { force: true });
    },
  };
}

/** Points this process at `npm run dev`'s emulators, starting them for `work` if they are down. */
export async function withDevData<T>(work: () => Promise<T>) {
  const running = await findDevStack();
  const started = running ? null : await startDevStack({ emulators: ['auth', 'firestore'] });
  Object.assign(process.env, running ?? started?.env);
  try {
    return await work();
  } finally {
    await started?.stop();
  }
}
