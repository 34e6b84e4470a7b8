import { symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { startEmulators, type EmulatorOptions } from './emulators';
import { bundleDevFunctions } from './functionsBundle';
import { identityProvider } from './identityProvider';
import { startInbox } from './inbox';
import { confineToLoopback } from './loopback';
import { ROOT } from './paths';
import { freePorts, LOOPBACK, type Ports } from './ports';
import { serve } from './serve';

export interface StackOptions extends EmulatorOptions {
  /** Free ports unless given. */
  ports?: Ports;
  /** Rebuilds the functions when their sources change. */
  watch?: boolean;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The one way in which development, tests, benchmarks and scripts start the backend. */
export async function startStack(options: StackOptions) {
  const ports = options.ports ?? (await freePorts());
  const cleanUps: (() => Promise<void>)[] = [];
  const stop = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    const loopback = await confineToLoopback(ports.deadEnd);
    cleanUps.push(loopback.stop);

    // Not under .local: the CLI notices no change to functions below a hidden folder.
    const folder = loopback.env.HOME;
    await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));

    const inbox = await startInbox(ports.smtp);
    cleanUps.push(inbox.stop);

    const routes = express.Router();
    const consoleServer = express()
      .use('/identity', identityProvider)
      .use(routes)
      .get('/inbox', (_, response) => response.json(inbox.messages))
      .delete('/inbox', (_, response) => response.json(inbox.messages.splice(0)));
    cleanUps.push(await serve(consoleServer, ports.console));

    if (options.emulators.includes('functions')) {
      const { watch = false } = options;
      cleanUps.push(await bundleDevFunctions(join(folder, 'functions'), { watch }));
    }

    const { auth, firestore, functions } = ports;
    const addresses = { host: LOOPBACK, auth, firestore, functions, console: ports.console };
    const env = {
      ...loopback.env,
      DEV_CLOCK_FILE: join(folder, 'clock'),
      SMTP_PORT: String(ports.smtp),
      EXPO_PUBLIC_DEV_STACK: JSON.stringify(addresses),
    };
    await writeFile(env.DEV_CLOCK_FILE, '0');
    const emulators = await startEmulators(options, { folder, ports, env });
    cleanUps.push(emulators.stop);

    return {
      addresses,
      /** Points a Node process at this stack, and at nothing else. */
      env: {
        ...env,
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestore}`,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${auth}`,
      },
      /** Takes further routes to serve on the console's port. */
      routes,
      ended: emulators.ended,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Starts a stack, points this process at it, and stops it when `work` is done. */
export async function withStack<T>(options: StackOptions, work: (stack: Stack) => Promise<T>) {
  const stack = await startStack(options);
  Object.assign(process.env, stack.env);
  try {
    return await work(stack);
  } finally {
    await stack.stop();
  }
}
