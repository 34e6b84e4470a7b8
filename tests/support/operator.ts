import { deleteApp, getApps } from 'firebase-admin/app';
import { vi } from 'vitest';
import { runScript } from '../../ops/project';

/** Runs one of the operator's commands in this process, and gives what a terminal would show. */
export async function operate(command, ...args) {
  const lines = [];
  const spies = ['log', 'error'].map((stream) =>
    vi.spyOn(console, stream).mockImplementation((line) => lines.push(line)),
  );
  await runScript(command, args);
  const { exitCode = 0 } = process;
  process.exitCode = undefined;
  for (const spy of spies) spy.mockRestore();
  await Promise.all(
    getApps()
      .filter(({ name }) => name === '[DEFAULT]')
      .map(deleteApp),
  );
  return { exitCode, lines };
}
