import { initializeApp, type App } from 'firebase-admin/app';

/** A mistake that the operator can fix. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Connects to the named project, or else to the emulators. It never guesses a real project. */
export function connectToProject(projectId: string | undefined): App {
  if (!projectId && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new OperatorError('Name the Firebase project with --project ID.');
  }
  return initializeApp({ projectId: projectId ?? process.env.GCLOUD_PROJECT });
}

const isOperatorsToFix = (error: unknown): error is Error =>
  error instanceof OperatorError ||
  (error instanceof Error &&
    'code' in error &&
    /^(ERR_PARSE_ARGS|ENOENT|EISDIR|EACCES)/.test(String(error.code)));

export function runScript(
  command: (args: string[]) => Promise<void>,
  args = process.argv.slice(2),
): Promise<void> {
  return command(args).catch((error: unknown) => {
    console.error(isOperatorsToFix(error) ? error.message : error);
    process.exitCode = 1;
  });
}
