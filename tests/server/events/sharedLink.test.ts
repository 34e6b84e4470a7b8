import { serveEventLink } from '@bahane/functions/src/events';
import express from 'express';
import { expect, test } from 'vitest';
import { loopbackServer } from '../../support/loopbackServer';

const publisher = { downloadUrl: 'https://bahane.test/get?from=plan&x=1' };
const site = await loopbackServer(
  express().use((request, response) => serveEventLink({ publisher }, request, response)),
);

test('a shared plan’s page leads into the app or to its download, and takes nothing but an id', async () => {
  const html = await (await fetch(`${site}?id=abc-1&language=en`)).text();
  expect(html).toContain('href="bahane://events/abc-1">Open in Bahane');
  expect(html).toContain('href="https://bahane.test/get?from=plan&amp;x=1"');
  expect((await fetch(`${site}?id="><b>`)).status).toBe(404);
});
