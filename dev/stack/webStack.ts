import { startStack, type StackOptions } from './launcher';
import { exportWeb, serveWebExport } from './webExport';

/** The whole backend, with a static export of the app on the console's port, for this process. */
export async function startWebStack({ heap }: Pick<StackOptions, 'heap'> = {}) {
  const starting = startStack({ emulators: ['auth', 'firestore', 'functions'], heap });
  try {
    await Promise.all([starting, exportWeb()]);
  } catch (error) {
    await (await starting).stop();
    throw error;
  }
  const stack = await starting;
  serveWebExport(stack.routes);
  Object.assign(process.env, stack.env);
  return stack;
}
