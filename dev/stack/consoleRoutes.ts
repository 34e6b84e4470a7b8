import type { Router } from 'express';
import { z } from 'zod/v3';
import { SCENARIOS } from '../scenarios';
import type { Stage } from '../seed/stage';
import { devClock } from './devClock';

/** What the dev console cannot do from inside the browser. */
export function serveConsole(routes: Router, stage: Stage, webPort: number) {
  const origins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${webPort}`);
  routes
    .use(({ headers: { origin } }, response, next) => {
      if (origin && origins.includes(origin)) response.set('Access-Control-Allow-Origin', origin);
      next();
    })
    .get('/clock', (_, response) => response.json(devClock.now()))
    .post('/clock/:time', ({ params }, response) => {
      devClock.setTo(z.coerce.number().int().parse(params.time));
      response.json(devClock.now());
    })
    .get('/scenarios', (_, response) => response.json(SCENARIOS))
    .post('/scenarios/:position', async ({ params }, response) => {
      const scenario = SCENARIOS[Number(params.position)];
      if (scenario) response.json(await scenario.load(stage));
      else response.sendStatus(404);
    });
}
