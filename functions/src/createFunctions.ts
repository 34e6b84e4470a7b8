import { callableFor, REGION, SIGN_IN_RELAY } from '@bahane/domain';
import { mapValues, once, uniq } from 'es-toolkit';
import type { Response } from 'express';
import { onInit } from 'firebase-functions/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest, type Request } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { relaySignIn, serveLegalPage, servePhoto } from './account';
import { answerCall } from './answerCall';
import { createServer, OPERATIONS, TRIGGERS } from './createServer';
import { serveEventLink } from './events';
import { CADENCES, type Backend } from './runtime';
import type { Services } from './services';

type Page = (backend: Backend, request: Request, response: Response) => Promise<void> | void;

export const PAGES = {
  photo: servePhoto,
  legal: serveLegalPage,
  event: serveEventLink,
  [SIGN_IN_RELAY]: relaySignIn,
};

const JOB_TIMEOUT_SECONDS = 540;
export const MEMORY_MIB = 512;
/** On one instance. Each may bring a photo, and all of those must fit its memory. */
export const CALLS_AT_ONCE = 30;

/** Services in, Cloud Functions out. `connect` waits for an instance, where secrets exist. */
export function createFunctions(connect: () => Services, secrets: string[] = []) {
  const server = once(() => createServer(connect()));
  onInit(server);

  const options = {
    region: REGION,
    memory: `${MEMORY_MIB}MiB`,
    concurrency: CALLS_AT_ONCE,
    secrets,
  } as const;
  const callables = uniq(OPERATIONS.map(({ contract }) => callableFor(contract))).map(
    (name) => [name, onCall<unknown>(options, (request) => answerCall(server(), request))] as const,
  );
  const triggers = TRIGGERS.map(([name, { document, run }]) => {
    const trigger = onDocumentWritten({ ...options, document, retry: true }, ({ data }) =>
      data?.after.exists ? run(server().backend, data.after.data()) : undefined,
    );
    return [name, trigger] as const;
  });
  const serve = (page: Page) =>
    onRequest({ ...options, cors: true }, (request, response) =>
      page(server().backend, request, response),
    );

  return {
    ...Object.fromEntries(callables),
    ...Object.fromEntries(triggers),
    ...mapValues(PAGES, serve),
    ...mapValues(CADENCES, (schedule, cadence) =>
      onSchedule({ ...options, schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
        server().runJobs(cadence),
      ),
    ),
  };
}
