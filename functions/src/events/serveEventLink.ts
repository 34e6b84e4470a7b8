import { eventLink, idSchema, LANGUAGES } from '@bahane/domain';
import { escape } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod/v3';
import { sendWebPage, type Backend } from '../runtime';

const linkAddress = z.object({ id: idSchema, language: z.enum(LANGUAGES).default('tr') });

const WORDS = {
  tr: {
    title: 'Bir kahve planı var',
    lead: 'Kimlerin geldiğini görmek ve yerini ayırmak için Bahane’yi aç.',
    open: 'Bahane’de aç',
    download: 'Bahane yüklü değil mi? Buradan indir',
  },
  en: {
    title: 'There’s a plan for coffee',
    lead: 'Open Bahane to see who is coming and save your seat.',
    open: 'Open in Bahane',
    download: 'No Bahane yet? Get it here',
  },
};

/**
 * `GET event?id=…&language=…`: where a shared plan leads, since messaging apps open only web links.
 * It reads nothing, so it tells nothing of the event, not even that it exists.
 */
export function serveEventLink({ publisher }: Backend, request: Request, response: Response) {
  const { data: address } = linkAddress.safeParse(request.query);
  if (!address) return void response.sendStatus(404);

  const { id, language } = address;
  const { title, lead, open, download } = WORDS[language];
  const html = `<main><h1>${title}</h1><p>${lead}</p>
<p><a class="button" href="${eventLink(id)}">${open}</a></p>
<p><a href="${escape(publisher.downloadUrl)}">${download}</a></p></main>`;
  sendWebPage(response, { language, title, html });
}
