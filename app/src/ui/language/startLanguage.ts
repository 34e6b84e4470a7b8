// Hermes has no Intl.PluralRules, and i18next needs it.
import 'intl-pluralrules';
import type { RefusalCode } from '@bahane/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { z } from 'zod/v3';
import { en } from './en';
import { fieldMessages } from './fieldMessages';
import { tr } from './tr';

type Strings = typeof en;
type WordedCodes<Context> = Context extends { refusals: infer Texts } ? keyof Texts : never;

// Stops compiling, and names the code, when a refusal has no words.
type Refusals = Pick<Record<WordedCodes<Strings[keyof Strings]>, string>, RefusalCode>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'runtime';
    resources: Strings & { refusals: Refusals; problems: Record<string, string> };
  }
}

/** Each context words its own refusal codes and field problems; they are looked up in one pool. */
function pooled(strings: Strings) {
  const contexts: Record<string, unknown>[] = Object.values(strings);
  const pool = (key: string) =>
    Object.fromEntries(contexts.flatMap((context) => Object.entries(context[key] ?? {})));
  return { ...strings, refusals: pool('refusals'), problems: pool('problems') };
}

/** Starts in the device's language. The Profile's takes over once it is known. */
export function startLanguage() {
  const i18n = createInstance();
  void i18n.init({
    lng: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
    resources: { tr: pooled(tr), en: pooled(en) },
    defaultNS: 'runtime',
    initAsync: false,
    // React already keeps members' text as text.
    interpolation: { escapeValue: false },
  });
  z.setErrorMap(fieldMessages(i18n));
  return i18n;
}
