import { startStack, type Stack } from '../../dev/stack/launcher';

let stack: Stack | undefined;

/** Vitest's global setup. The projects of one run share the first stack that it starts. */
export async function setup() {
  if (process.env.BAHANE_TEST_STACK === String(process.pid)) return;
  stack = await startStack({ emulators: ['auth', 'firestore'] });
  // Otherwise a crash shows only as refused connections.
  void stack.ended.then((lastWords) => stack && console.error(lastWords.message));
  Object.assign(process.env, stack.env, { BAHANE_TEST_STACK: String(process.pid) });
}

export async function teardown() {
  const running = stack;
  stack = undefined;
  await running?.stop();
}
