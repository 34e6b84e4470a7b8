import { uniqBy } from 'es-toolkit';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type PartialWithFieldValue,
  type UpdateData,
  type WriteBatch,
} from 'firebase-admin/firestore';

type Ref<Doc extends object> = DocumentReference<Doc, Doc>;

/**
 * Reads, and the writes that follow from them. A write to a document that was read here lands
 * only if that document is still as it was read; otherwise nothing lands. Reads do not see the
 * change's own writes.
 */
export class Change {
  private readonly batch: WriteBatch;
  /** Documents that were read, until their first write takes the precondition. */
  private readonly unguarded = new Map<string, DocumentSnapshot>();
  private readonly reads = new Map<string, Promise<DocumentSnapshot>>();
  private readonly held = new Set<string>();
  private readonly effects: (() => Promise<unknown>)[] = [];
  private hasWrites = false;

  constructor(readonly db: Firestore) {
    this.batch = db.batch();
  }

  async read<Doc extends object>(ref: Ref<Doc>): Promise<Doc | undefined> {
    const reading = this.reads.get(ref.path) ?? this.fetch(ref);
    this.reads.set(ref.path, reading);
    return (await reading).data() as Doc | undefined;
  }

  /** Fetches many documents in one round trip, for the reads that follow. */
  async preload(refs: DocumentReference[]): Promise<void> {
    const unread = uniqBy(refs, ({ path }) => path).filter(({ path }) => !this.reads.has(path));
    if (unread.length === 0) return;
    for (const snapshot of await this.db.getAll(...unread)) {
      this.unguarded.set(snapshot.ref.path, snapshot);
      this.reads.set(snapshot.ref.path, Promise.resolve(snapshot));
    }
  }

  /** Reads a document that must stay as it is, whether or not it is written. Costs one write. */
  hold<Doc extends object>(ref: Ref<Doc>): Promise<Doc | undefined> {
    this.held.add(ref.path);
    return this.read(ref);
  }

  set<Doc extends object>(ref: Ref<Doc>, doc: NoInfer<Doc>): void {
    const seen = this.beginWrite(ref);
    if (!seen) this.batch.set(ref, doc);
    else if (!seen.exists) this.batch.create(ref, doc);
    else this.batch.update(seen.ref, replacing(seen, doc), unchanged(seen));
  }

  update<Doc extends object>(ref: Ref<Doc>, fields: NoInfer<UpdateData<Doc>>): void {
    const seen = this.beginWrite(ref);
    this.batch.update(ref, fields, seen ? unchanged(seen) : { exists: true });
  }

  /** Adds to a document, or creates it, whatever it holds by then. It never loses a race. */
  merge<Doc extends object>(ref: Ref<Doc>, fields: NoInfer<PartialWithFieldValue<Doc>>): void {
    this.hasWrites = true;
    this.batch.set(ref, fields, { merge: true });
  }

  delete(ref: DocumentReference): void {
    const seen = this.beginWrite(ref);
    this.batch.delete(ref, seen && unchanged(seen));
  }

  /** For side effects, which must not run in an attempt that is thrown away. */
  afterCommit(effect: () => Promise<unknown>): void {
    this.effects.push(effect);
  }

  /** Writes all or nothing, and returns the effects that are now due. */
  async commit(): Promise<(() => Promise<unknown>)[]> {
    if (!this.hasWrites) return this.effects;
    for (const [path, seen] of this.unguarded) {
      if (!this.held.has(path)) continue;
      // A batch cannot merely check a document, so these two writes change nothing.
      if (seen.exists) this.batch.update(seen.ref, { _: FieldValue.delete() }, unchanged(seen));
      else this.batch.delete(seen.ref, unchanged(seen));
    }
    await this.batch.commit();
    return this.effects;
  }

  private async fetch(ref: DocumentReference): Promise<DocumentSnapshot> {
    const snapshot = await ref.get();
    this.unguarded.set(ref.path, snapshot);
    return snapshot;
  }

  private beginWrite({ path }: DocumentReference): DocumentSnapshot | undefined {
    this.hasWrites = true;
    const seen = this.unguarded.get(path);
    this.unguarded.delete(path);
    return seen;
  }
}

function unchanged({ updateTime }: DocumentSnapshot) {
  return updateTime ? { lastUpdateTime: updateTime } : { exists: false };
}

/** `set` takes no precondition, so a replacement is an update that also drops the old fields. */
function replacing(seen: DocumentSnapshot, doc: object): DocumentData {
  const dropped = Object.keys(seen.data() ?? {}).map((key) => [key, FieldValue.delete()] as const);
  return { ...Object.fromEntries(dropped), ...doc };
}
