import { MINUTE } from '@bahane/domain';
import { profiles } from '@bahane/functions/src/runtime';
import { z } from 'zod/v3';
import { functionsUrlOf } from '../../addresses';
import { seed } from '../../seed';
import { openStage } from '../../seed/stage';
import { publishBarcodeDecoder } from '../barcodeDecoder';
import { readFlags, runCommand, SetupError } from '../command';
import { serveConsole } from '../consoleRoutes';
import { findDevStack, startDevStack } from '../devStack';
import { startExpo } from '../expo';
import type { Stack } from '../launcher';
import { portsFrom } from '../ports';

const FLAGS = z.object({
  port: z.coerce
    .number()
    .int()
    .min(1024)
    .max(65_000)
    .default(4700)
    .describe('the first of 13 consecutive ports'),
  lan: z
    .string()
    .ip('v4')
    .optional()
    .describe("this computer's IPv4 address, to serve a phone and not a browser"),
});

const interruption = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });

async function seedIfEmpty() {
  const stage = openStage();
  if ((await profiles(stage.db).limit(1).get()).empty) {
    console.log('Filling İstanbul with coffee people…');
    await seed(stage);
  }
  return stage;
}

/** The emulator fires no schedules. */
function runJobsEveryMinute({ addresses }: Stack) {
  return setInterval(() => {
    fetch(`${functionsUrlOf(addresses)}/runJobs`, { method: 'POST' }).catch(console.error);
  }, MINUTE);
}

runCommand(async () => {
  const { port, lan } = readFlags(FLAGS);
  if (await findDevStack())
    throw new SetupError('"npm run dev" is already running in this folder.');
  const ports = await portsFrom(port);
  await publishBarcodeDecoder();

  console.log('Starting the Firebase emulators…');
  const stack = await startDevStack({
    emulators: ['auth', 'firestore', 'functions'],
    host: lan && '0.0.0.0',
    ports,
    watch: true,
  });
  try {
    Object.assign(process.env, stack.env);
    const env = {
      EXPO_PUBLIC_DEV_STACK: JSON.stringify({ ...stack.addresses, ...(lan && { host: lan }) }),
    };
    const [stage, expo] = await Promise.all([
      seedIfEmpty(),
      startExpo(lan ? 'dev/phone' : 'dev', { port: ports.web, lan: Boolean(lan), env }),
    ]);
    serveConsole(stack.routes, stage, ports.web);
    const jobs = runJobsEveryMinute(stack);

    console.log(
      lan
        ? `\nOpen http://${lan}:${ports.web} in the development build. Mailed codes: http://localhost:${ports.console}/inbox`
        : `\nBahane is at http://localhost:${ports.web}`,
      '\nCtrl-C stops everything and keeps the data.\n',
    );
    const failure = await Promise.race([interruption(), stack.ended, expo.ended]);
    console.log('\nSaving the data and stopping…');
    clearInterval(jobs);
    await expo.stop();
    if (failure) throw failure;
  } finally {
    await stack.stop();
  }
});
