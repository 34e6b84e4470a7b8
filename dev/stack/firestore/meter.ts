import type { WireReply, WireRequest } from './wire';

const COUNTED_PER_READ = 1000;

/** How many documents, or index entries, one reply stands for. */
function entriesIn(reply: WireReply, request: WireRequest) {
  if (reply.document) return 1;
  if (reply.documents) return reply.documents.length;
  // A sum or an average does not say how many entries it read, unless a count comes with it.
  const count = request.structuredAggregationQuery?.aggregations.find((each) => each.count);
  return count ? Number(reply.result?.aggregateFields[count.alias]?.integerValue ?? 0) : 0;
}

/** Reads as Firestore bills them: a query costs at least one, and so does a missing document. */
function billedReads(method: string, request: WireRequest, entries: number) {
  switch (method) {
    case 'BatchGetDocuments':
      return request.documents?.length ?? 0;
    case 'RunQuery':
    case 'ListDocuments':
    case 'ListCollectionIds':
      return Math.max(1, entries + (request.structuredQuery?.offset ?? 0));
    case 'RunAggregationQuery':
      return Math.max(1, Math.ceil(entries / COUNTED_PER_READ));
    default:
      return 0;
  }
}

export function createMeter() {
  const total = { reads: 0, writes: 0, roundTrips: 0 };
  return {
    /** Bills a request reply by reply, since the SDK answers its caller before the stream ends. */
    open(method: string, request: WireRequest) {
      let entries = 0;
      let billed = 0;
      total.roundTrips += 1;
      return (reply: WireReply) => {
        entries += entriesIn(reply, request);
        const due = billedReads(method, request, entries);
        total.reads += due - billed;
        total.writes += request.writes?.length ?? 0;
        billed = due;
      };
    },

    /** What this Firestore client was billed while `work` ran, and how long that took. */
    async measure<T>(work: () => Promise<T>) {
      const before = { ...total };
      const startedAt = performance.now();
      const result = await work();
      return {
        result,
        ms: performance.now() - startedAt,
        reads: total.reads - before.reads,
        writes: total.writes - before.writes,
        roundTrips: total.roundTrips - before.roundTrips,
      };
    },
  };
}

export type Meter = ReturnType<typeof createMeter>;
