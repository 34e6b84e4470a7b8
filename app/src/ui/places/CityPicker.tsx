import { CITY_PLACES, searchPlaces, type Home, type Place } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SearchField, Sheet, Stack, type Closable } from '../design';
import { PlaceRow } from './PlaceRow';

const MAX_RESULTS = 30;

function CityList({ onPick }: { onPick: (place: Place) => void }) {
  const { t } = useTranslation('places');
  const [text, setText] = useState('');
  const places = text.trim() ? searchPlaces(text).slice(0, MAX_RESULTS) : CITY_PLACES;
  return (
    <>
      <SearchField label={t('cities.search')} value={text} onChangeText={setText} />
      <Stack>
        {places.length === 0 && <Notice icon="search" message={t('cities.none')} />}
        {places.map((place) => (
          <PlaceRow key={place.cityId + place.name} place={place} onPress={() => onPick(place)} />
        ))}
      </Stack>
    </>
  );
}

/** A sheet of provinces and districts. It closes itself after a pick. */
export function CityPicker({ onPick, ...sheet }: Closable & { onPick: (home: Home) => void }) {
  const { t } = useTranslation('places');
  const pick = ({ cityId, kind, name }: Place) => {
    onPick({ cityId, district: kind === 'district' ? name : null });
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} title={t('cities.title')} tall>
      <CityList onPick={pick} />
    </Sheet>
  );
}
