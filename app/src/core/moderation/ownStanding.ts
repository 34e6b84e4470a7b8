import {
  exportFileOf,
  moderationOperations as operations,
  type ConductRecord,
} from '@bahane/domain';
import { api, calling, liveQuery, running } from '../runtime';

export const ownConduct = liveQuery<ConductRecord | null>(
  'ownConduct',
  (listener, { documents, memberId }) => documents.watch(`conductRecords/${memberId}`, listener),
);

export const ownStandingApi = api.injectEndpoints({
  endpoints: (build) => ({
    acknowledgeSanction: build.mutation(calling(operations.acknowledgeSanction)),
    shareOwnData: build.mutation(
      running((_: undefined, { server, device, clock }) =>
        device.shareFile(
          exportFileOf((after) => server.call(operations.exportData, { after }), clock.now()),
        ),
      ),
    ),
    deleteAccount: build.mutation(
      running(async (_: undefined, { server, identity }) => {
        await server.call(operations.deleteAccount, {});
        await identity.signOut();
      }),
    ),
  }),
});
