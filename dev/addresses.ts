import { REGION } from '@bahane/domain';

export interface DevStack {
  host: string;
  auth: number;
  firestore: number;
  functions: number;
  console: number;
}

declare global {
  /** Set by whoever serves one export of the app to stacks on different ports. */
  var BAHANE_DEV_STACK: DevStack | undefined;
}

export const DEV_PROJECT = 'demo-bahane';

export function devStack(): DevStack {
  const fromBuild = process.env.EXPO_PUBLIC_DEV_STACK;
  const stack = globalThis.BAHANE_DEV_STACK ?? (fromBuild && (JSON.parse(fromBuild) as DevStack));
  if (!stack) throw new Error('The dev entry needs its emulators: start it with `npm run dev`.');
  return stack;
}

export const functionsUrlOf = ({ host, functions }: DevStack) =>
  `http://${host}:${functions}/${DEV_PROJECT}/${REGION}`;
