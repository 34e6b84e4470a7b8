import { callableFor, REGION } from '@bahane/domain';
import { mapValues, once, uniq } from 'es-toolkit';
import { onInit } from 'firebase-functions/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { servePhoto } from './account';
import { answerCall } from './answerCall';
import { createServer, OPERATIONS, TRIGGERS } from './createServer';
import { CADENCES } from './runtime';
import type { Services } from './services';

const JOB_TIMEOUT_SECONDS = 540;

/** Services in, Cloud Functions out. `connect` waits for an instance, where secrets exist. */
export function createFunctions(connect: () => Services, secrets: string[] = []) {
  const server = once(() => createServer(connect()));
  onInit(server);

  const options = { region: REGION, memory: '512MiB', secrets } as const;
  const callables = uniq(OPERATIONS.map(({ contract }) => callableFor(contract))).map(
    (name) => [name, onCall<unknown>(options, (request) => answerCall(server(), request))] as const,
  );
  const triggers = TRIGGERS.map(([name, { document, run }]) => {
    const trigger = onDocumentWritten({ ...options, document, retry: true }, ({ data }) =>
      data?.after.exists ? run(server().backend, data.after.data()) : undefined,
    );
    return [name, trigger] as const;
  });

  return {
    ...Object.fromEntries(callables),
    ...Object.fromEntries(triggers),
    photo: onRequest({ ...options, cors: true }, (request, response) =>
      servePhoto(server().backend, request, response),
    ),
    ...mapValues(CADENCES, (schedule, cadence) =>
      onSchedule({ ...options, schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
        server().runJobs(cadence),
      ),
    ),
  };
}
