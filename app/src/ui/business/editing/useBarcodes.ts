import { parseBarcode } from '@bahane/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export type Barcodes = ReturnType<typeof useBarcodes>;

/** A coffee's codes, and the one that is being typed. */
export function useBarcodes(initial: string[]) {
  const { t } = useTranslation('catalogue');
  const [gtins, setGtins] = useState(initial);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function type(text: string) {
    setTyped(text);
    setError(undefined);
  }

  /** Moves the typed code into the list and returns the list, or says what is wrong with it. */
  function add(): string[] | null {
    const code = parseBarcode(typed);
    if (!code.valid) {
      setError(t(`manual.fault.${code.reason}`));
      return null;
    }
    const all = union(gtins, [code.gtins[0]]);
    setGtins(all);
    type('');
    return all;
  }

  return {
    gtins,
    typed,
    error,
    isDirty: typed !== '' || !isEqual(gtins, initial),
    type,
    add,
    setError,
    remove: (gtin: string) => {
      setGtins(without(gtins, gtin));
      setError(undefined);
    },
    /** What to save: a code that was typed but never added is meant too. */
    settle: () => (typed.trim() === '' ? gtins : add()),
  };
}
