import { locateCity, MAP_ZOOM, type VenueFields } from '@bahane/domain';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MapCamera } from '../../../core/places';
import { Button, Field, Sheet, useSheet } from '../../design';
import { PinDropper } from '../picker/PinDropper';
import { PlaceSearch } from '../picker/PlaceSearch';

export function PositionField({ control }: { control: Control<VenueFields> }) {
  const { t } = useTranslation('spots');
  const search = useSheet();
  const { field, fieldState } = useController({ control, name: 'position' });
  // The form's type knows only finished forms: a new venue has no position yet.
  const position = field.value as VenueFields['position'] | undefined;
  const [focus, setFocus] = useState<MapCamera | undefined>(
    position && { centre: position, zoom: MAP_ZOOM.street },
  );

  const city = position && locateCity(position);
  const error =
    fieldState.error && (position ? fieldState.error.message : t('add.positionMissing'));
  const show = (camera: MapCamera) => {
    setFocus(camera);
    search.onClose();
  };

  return (
    <Field
      label={t('add.position')}
      error={error}
      hint={city ? `${city.district}, ${city.name}` : t('picker.pinHint')}
    >
      <Button
        icon="search"
        label={t('add.findAddress')}
        variant="tonal"
        compact
        onPress={search.show}
      />
      <PinDropper position={position} onChange={field.onChange} focus={focus} height={230} />
      <Sheet {...search} title={t('add.position')} tall>
        <PlaceSearch
          onVenue={(venue) => show({ centre: venue.position, zoom: MAP_ZOOM.street })}
          onPlace={(place) => show({ centre: place.position, zoom: MAP_ZOOM[place.kind] })}
        />
      </Sheet>
    </Field>
  );
}
