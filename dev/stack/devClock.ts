import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Holds how far the stack's time is from the real time, for all of its processes to read. */
const shiftFile = () => process.env.DEV_CLOCK_FILE ?? '';

/** The server's clock in development. It keeps running, but can be moved. */
export const devClock = {
  now: () => Date.now() + Number(readFileSync(shiftFile(), 'utf8')),
  setTo: (epochMs: number) => {
    const draft = `${shiftFile()}.draft`;
    writeFileSync(draft, String(epochMs - Date.now()));
    renameSync(draft, shiftFile());
  },
};
