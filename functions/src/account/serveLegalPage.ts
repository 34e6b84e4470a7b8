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
import { sendWebPage, type Backend } from '../runtime';

const pageAddress = z.object({
  page: z.enum(LEGAL_PAGES).default('terms'),
  language: z.enum(LANGUAGES).default('tr'),
});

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

  const html = `<nav>${[...menu, translation].join('\n')}</nav>
<main><h1>Bahane · ${escape(title)}</h1>${body.join('\n')}</main>`;
  sendWebPage(response, { language, title, html });
}
