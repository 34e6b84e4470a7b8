import { once } from 'node:events';
import { connect } from 'node:net';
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

it('picks no port that the system could hand to another program', async () => {
  const ports = (await Promise.all([freePorts(), freePorts()])).flatMap(Object.values);
  expect(new Set(ports).size).toBe(ports.length);
  expect(Math.max(...ports)).toBeLessThan(32_768);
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

  it('leaves none of its own programs behind', async () => {
    const { web } = await freePorts();
    const helper = `net.createServer().listen(${web}, '127.0.0.1', () => console.log('boiling'))`;
    const kettle = await start(
      `child_process.spawn(process.execPath, ['-e', "${helper}"], { detached: true }).stdout.pipe(process.stdout)`,
    );
    const line = connect(web, '127.0.0.1').resume();
    await once(line, 'connect');
    line.on('error', () => {});
    await kettle.stop();
    await expect.poll(() => line.closed, { timeout: 20_000 }).toBe(true);
  });

  it('shows its last words when it does not start', async () => {
    await expect(start(`console.error('no water')`)).rejects.toThrow(
      'Kettle did not start:\nno water',
    );
  });
});
