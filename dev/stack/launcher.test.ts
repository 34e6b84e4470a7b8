import { describe, expect, it, onTestFinished } from 'vitest';
import { ROOT } from './paths';
import { freePorts, portsFrom } from './ports';
import { requireProgram } from './prerequisites';
import { serve } from './serve';
import { startService } from './service';

it('names a missing prerequisite and how to get it', () => {
  expect(() => requireProgram('firebase', __dirname)).toThrow(
    /^"firebase" is not on your PATH\. Install it .*$/,
  );
});

it('names a busy port and a way round it', async () => {
  const { web } = await freePorts();
  onTestFinished(await serve(() => {}, web));
  await expect(portsFrom(web)).rejects.toThrow(
    new RegExp(`^Port ${web} is busy.*--port \\d+"\\.$`),
  );
});

describe('a service', () => {
  const start = (script, more = {}) =>
    startService({
      name: 'Kettle',
      command: [process.execPath, '-e', script],
      cwd: ROOT,
      env: {},
      ready: /boiling/,
      ...more,
    });

  it('gets to finish its shutdown when it is stopped', async () => {
    const lines = [];
    const kettle = await start(
      `const work = setInterval(() => {}, 1000);
       process.on('SIGINT', () => (console.log('saved'), clearInterval(work)));
       console.log('boiling');`,
      { onLine: (line) => lines.push(line) },
    );
    await kettle.stop();
    expect(lines).toEqual(['boiling', 'saved']);
  });

  it('shows its last words when it does not start', async () => {
    await expect(start(`console.error('no water')`)).rejects.toThrow(
      'Kettle did not start:\nno water',
    );
  });
});
