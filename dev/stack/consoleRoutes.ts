import type { Router } from 'express';
import { SCENARIOS } from '../scenarios';
import type { Stage } from '../seed/stage';

/** What the dev console cannot do from inside the browser. */
export function serveConsole(routes: Router, stage: Stage, webPort: number) {
  const origins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${webPort}`);
  routes
    .use(({ headers: { origin } }, response, next) => {
      if (origin && origins.includes(origin)) response.set('Access-Control-Allow-Origin', origin);
      next();
    })
    .get('/scenarios', (_, response) => response.json(SCENARIOS))
    .post('/scenarios/:position', async ({ params }, response) => {
      const scenario = SCENARIOS[Number(params.position)];
      if (scenario) response.json(await scenario.load(stage));
      else response.sendStatus(404);
    });
}
