import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from './command';

const ADVICE = {
  firebase: 'Install it with "npm install --global firebase-tools@14".',
  java: 'The Firestore emulator needs Java 17 or later.',
  chromium: 'Install Chromium, or set CHROMIUM to the path of Chromium or Chrome.',
};

/** The full path of a program that has to be on PATH. */
export function requireProgram(name: keyof typeof ADVICE, searchPath = process.env.PATH ?? '') {
  const found = searchPath
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((file) => existsSync(file));
  if (!found) throw new SetupError(`"${name}" is not on your PATH. ${ADVICE[name]}`);
  return found;
}
