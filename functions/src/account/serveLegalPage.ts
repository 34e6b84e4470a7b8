import {
  LANGUAGES,
  LEGAL_PAGES,
  legalPage,
  type Language,
  type LegalPageName,
} from '@bahane/domain';
import { escape } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod/v3';
import type { Backend } from '../runtime';

const pageAddress = z.object({
  page: z.enum(LEGAL_PAGES).default('terms'),
  language: z.enum(LANGUAGES).default('tr'),
});

const STYLE = `body { max-width: 40rem; margin: 0 auto; padding: 2rem 1rem; font: 1rem/1.6 system-ui, sans-serif; background: #0A0705; color: #B7A69A }
h1, h2 { color: #F4EDE6; line-height: 1.25 } h2 { margin: 2rem 0 0; font-size: 1.25rem }
nav { display: flex; flex-wrap: wrap; gap: 0.5rem 1.5rem } a { color: #E58B57 }`;

const link = (page: LegalPageName, language: Language, words: string) =>
  `<a href="?page=${page}&amp;language=${language}" lang="${language}">${escape(words)}</a>`;

/** `GET legal?page=…&language=…`: the pages that the stores want to find on the web. */
export function serveLegalPage({ publisher }: Backend, request: Request, response: Response) {
  const { data: address } = pageAddress.safeParse(request.query);
  if (!address) return void response.sendStatus(404);

  const { page, language } = address;
  const { title, sections } = legalPage(page, language, publisher);
  const menu = LEGAL_PAGES.map((name) =>
    link(name, language, legalPage(name, language, publisher).title),
  );
  const translation = language === 'tr' ? link(page, 'en', 'English') : link(page, 'tr', 'Türkçe');
  const body = sections.flatMap(([heading, ...paragraphs]) => [
    `<h2>${escape(heading)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`),
  ]);

  response.set('Cache-Control', 'public, max-age=3600').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · Bahane</title>
<style>${STYLE}</style>
<nav>${[...menu, translation].join('\n')}</nav>
<main><h1>Bahane · ${escape(title)}</h1>${body.join('\n')}</main>
</html>`);
}
