// Runs a script from ops/ against the dev emulators, or against a real project if it names one.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from '../command';
import { withDevData } from '../devStack';

const [script = '', ...args] = process.argv.slice(2);

async function runScript() {
  const child = fork(script, args);
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
}

const needsNoEmulators = args.some((arg) => /^--(project|dry-run|help)(=|$)/.test(arg));

runCommand(() => (needsNoEmulators ? runScript() : withDevData(runScript)));
