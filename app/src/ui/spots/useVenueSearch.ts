import { searchPlaces, VENUE_NAME_LENGTH } from '@bahane/domain';
import { debounce } from 'es-toolkit/function/debounce';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const TYPING_PAUSE_MS = 300;
const MAX_PLACES = 3;

/** A search box: places match at once, and `text` follows for the server when typing pauses. */
export function useVenueSearch() {
  const { t } = useTranslation('spots');
  const [value, setValue] = useState('');
  const [text, setText] = useState('');
  const [settle] = useState(() => debounce(setText, TYPING_PAUSE_MS));

  function onChangeText(typed: string) {
    setValue(typed);
    settle(typed.trim());
    if (typed === '') settle.flush();
  }

  return {
    field: { label: t('search'), value, onChangeText, maxLength: VENUE_NAME_LENGTH.max },
    text,
    places: searchPlaces(value).slice(0, MAX_PLACES),
  };
}
