import type { Clock, InputOf, Operation, OutputOf } from '@bahane/domain';

export type Stop = () => void;

export interface Listener<Value> {
  next(value: Value): void;
  fail(error: unknown): void;
}

export interface Server {
  /** Rejects with a Refusal or a Failure. */
  call<Op extends Operation>(operation: Op, input: InputOf<Op>): Promise<OutputOf<Op>>;
  /** The address of an HTTPS function. */
  urlOf(name: string, query: Record<string, string>): string;
}

type Comparison = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

export interface DocumentQuery {
  path: string;
  where?: [field: string, comparison: Comparison, value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  startAfter?: unknown[];
  limit: number;
}

/**
 * Firestore under its rules. Every answer is the server's: being offline is a Failure, never an
 * empty result. Documents come with their `id`, and with timestamps as epoch milliseconds.
 */
export interface Documents {
  get<Doc>(path: string): Promise<Doc | null>;
  list<Doc>(query: DocumentQuery): Promise<Doc[]>;
  watch<Doc>(path: string, listener: Listener<Doc | null>): Stop;
  watchList<Doc>(query: DocumentQuery, listener: Listener<Doc[]>): Stop;
  /** Replaces one of the member's own documents. It is never queued for later. */
  write(path: string, doc: object): Promise<void>;
  remove(path: string): Promise<void>;
}

export interface DeviceStorage {
  read(key: string): string | null;
  write(key: string, value: string): void;
  clear(): void;
}

interface TextFile {
  name: string;
  mimeType: string;
  write: (append: (text: string) => void) => void | Promise<void>;
}

export interface Device {
  /** Reports the current state, then each change. */
  watchConnection(onChange: (isOnline: boolean) => void): Stop;
  watchForeground(onChange: (isInFront: boolean) => void): Stop;
  /** A random id for something that the member creates, so that a retry cannot double it. */
  newId(): string;
  copy(text: string): Promise<unknown>;
  share(text: string): Promise<void>;
  /** Hands a text file to the share sheet, from where it can be saved or opened. */
  shareFile(file: TextFile): Promise<void>;
  /** Opens this app's page in the system's settings, where a refused permission can be given. */
  openSettings(): Promise<void>;
}

export interface Haptics {
  play(kind: 'select' | 'impact' | 'success' | 'warning'): void;
}

export interface CrashReporter {
  report(error: unknown): void;
}

export interface SettableClock extends Clock {
  setTo(serverTime: number): void;
  watch(onSet: () => void): Stop;
}

/** Everything outside the app's own logic. Each context adds its ports to this interface. */
export interface Ports {
  server: Server;
  documents: Documents;
  storage: DeviceStorage;
  device: Device;
  haptics: Haptics;
  crashes: CrashReporter;
  clock: SettableClock;
}
