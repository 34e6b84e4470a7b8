/**
 * How long a test waits for a listener. Now and then the Firestore emulator garbles a gRPC frame,
 * and the client then backs off for up to 90 s before it listens again.
 */
export const LISTENER_PATIENCE = 100_000;
