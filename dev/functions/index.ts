import './stayOnLoopback';
import { REGION } from '@bahane/domain';
import { createFunctions } from '@bahane/functions/src/createFunctions';
import { onRequest } from 'firebase-functions/https';
import { devServices } from './devServices';

const { everyMinute, everyHour, ...served } = createFunctions(() => devServices().services);

/** The emulator fires no schedules. */
const runJobs = onRequest({ region: REGION, cors: true }, async (_request, response) => {
  const event = { scheduleTime: new Date().toISOString() };
  await everyMinute.run(event);
  await everyHour.run(event);
  response.sendStatus(204);
});

export = { ...served, runJobs };
