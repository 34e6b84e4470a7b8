import { LEGAL_PAGES } from '@bahane/domain';
import { serveLegalPage } from '@bahane/functions/src/account';
import express from 'express';
import { expect, test } from 'vitest';
import { loopbackServer } from '../../support/loopbackServer';

const publisher = { name: 'Kahve <&> Co', email: 'help@bahane.test' };
const site = await loopbackServer(
  express().use((request, response) => serveLegalPage({ publisher }, request, response)),
);

test.each(LEGAL_PAGES)(
  'the %s page is public in both languages, with a way to reach us',
  async (page) => {
    for (const language of ['tr', 'en']) {
      const html = await (await fetch(`${site}?page=${page}&language=${language}`)).text();
      expect(html).toContain(`<html lang="${language}">`);
      expect(html).toContain(publisher.email);
      expect(html).not.toContain(publisher.name);
    }
  },
);

test('an unknown page is not found', async () => {
  expect((await fetch(`${site}?page=<script>`)).status).toBe(404);
});
