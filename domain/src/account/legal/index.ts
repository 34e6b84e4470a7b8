import type { Language } from '../../kernel';
import { en } from './en';
import type { LegalPage, LegalPageName, Publisher } from './page';
import { tr } from './tr';

export { LEGAL_PAGES, type LegalPage, type LegalPageName, type Publisher } from './page';

export function legalPage(
  name: LegalPageName,
  language: Language,
  publisher: Publisher,
): LegalPage {
  return { tr, en }[language](publisher)[name];
}
