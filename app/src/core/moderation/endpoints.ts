import {
  moderationOperations as operations,
  type AuditRow,
  type InputOf,
  type ModerationCursor,
  type ModerationPage,
  type Operation,
  type OutputOf,
  type QueueEntry,
  type QueueKind,
  type SuspendedMember,
} from '@bahane/domain';
import { api, byCursor, problemOf, running, type PageRequest, type Ports } from '../runtime';

/** A role can be newer than the token, so a refusal is believed only of a fresh one. */
async function callAsModerator<Op extends Operation>(
  { server, identity }: Ports,
  operation: Op,
  input: InputOf<Op>,
) {
  try {
    return await server.call(operation, input);
  } catch (error) {
    if (problemOf(error).code !== 'forbidden') throw error;
    await identity.refreshClaims();
    return server.call(operation, input);
  }
}

const moderating = <Op extends Operation>(operation: Op) =>
  running<OutputOf<Op>, InputOf<Op>>((input, ports) => callAsModerator(ports, operation, input));

export const TAG = 'Moderation';
type After = ModerationCursor | null;

const deciding = <Op extends Operation>(operation: Op) => ({
  ...moderating(operation),
  invalidatesTags: [TAG],
});

const paging = <Row, Arg>(
  list: (ports: Ports, after: After, arg: Arg) => Promise<ModerationPage<Row>>,
) => ({
  ...running(({ queryArg, pageParam }: PageRequest<Arg, After>, ports) =>
    list(ports, pageParam, queryArg),
  ),
  infiniteQueryOptions: byCursor,
  providesTags: [TAG],
});

export const moderationApi = api.enhanceEndpoints<string>({ addTagTypes: [TAG] }).injectEndpoints({
  endpoints: (build) => ({
    queueCounts: build.query({ ...moderating(operations.countQueues), providesTags: [TAG] }),
    queue: build.infiniteQuery<ModerationPage<QueueEntry>, QueueKind, After>(
      paging((ports, after, kind: QueueKind) =>
        callAsModerator(ports, operations.listQueue, { kind, after }),
      ),
    ),
    suspendedMembers: build.infiniteQuery<ModerationPage<SuspendedMember>, undefined, After>(
      paging((ports, after) => callAsModerator(ports, operations.listSuspended, { after })),
    ),
    auditLog: build.infiniteQuery<ModerationPage<AuditRow>, undefined, After>(
      paging((ports, after) => callAsModerator(ports, operations.listAuditLog, { after })),
    ),
    likelyDuplicates: build.query(moderating(operations.listLikelyDuplicates)),
    reportPhoto: build.query({ ...moderating(operations.readReportPhoto), keepUnusedDataFor: 0 }),
    resolveReport: build.mutation(deciding(operations.resolveReport)),
    reviewVenue: build.mutation(deciding(operations.reviewVenue)),
    reviewCoffee: build.mutation(deciding(operations.reviewCoffee)),
    reviewBrand: build.mutation(deciding(operations.reviewBrand)),
    reviewClaim: build.mutation(deciding(operations.reviewClaim)),
    liftSuspension: build.mutation(deciding(operations.liftSuspension)),
  }),
});
