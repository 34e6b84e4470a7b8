/** A problem that the developer can fix, told in one line and without a stack trace. */
export class SetupError extends Error {}

const isBadArgument = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

/** Runs the body of an npm script, and ends the process when it is done. */
export function runCommand(main: () => Promise<unknown>) {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof SetupError || isBadArgument(error) ? error.message : error);
      process.exit(1);
    },
  );
}
