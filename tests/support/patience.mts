// When a write meets a listener that is just opening, the Firestore emulator now and then garbles
// a gRPC frame, or reports the write so late that the client drops it as outdated.

/** How long a test waits for a listener. After a garbled frame the client backs off for up to 90 s. */
export const LISTENER_PATIENCE = 100_000;

/** How often a test that was left waiting runs again. The report names it. */
export const SECOND_CHANCES = 1;
