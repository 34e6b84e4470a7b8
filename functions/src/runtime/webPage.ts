import type { Language } from '@bahane/domain';
import { escape } from 'es-toolkit';
import type { Response } from 'express';

const STYLE = `body { max-width: 40rem; margin: 0 auto; padding: 2rem 1rem; font: 1rem/1.6 system-ui, sans-serif; background: #0A0705; color: #B7A69A }
h1, h2 { color: #F4EDE6; line-height: 1.25 } h2 { margin: 2rem 0 0; font-size: 1.25rem }
nav { display: flex; flex-wrap: wrap; gap: 0.5rem 1.5rem } a { color: #E58B57 }
a.button { display: block; padding: 0.875rem; border-radius: 2rem; background: #C86A3A; color: #0A0705; font-weight: 600; text-align: center; text-decoration: none }`;

/** A public page in the app's colours. `html` must be escaped already. */
export function sendWebPage(
  response: Response,
  { language, title, html }: { language: Language; title: string; html: string },
): void {
  response.set('Cache-Control', 'public, max-age=3600').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · Bahane</title>
<style>${STYLE}</style>
${html}
</html>`);
}
