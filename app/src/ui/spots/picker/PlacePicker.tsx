import { locateCity, MAP_ZOOM, type BrewMethod, type Position } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { MapCamera } from '../../../core/places';
import { Button, Field, ListRow, Sheet, Stack, type Closable } from '../../design';
import { PinDropper } from './PinDropper';
import { PlaceSearch } from './PlaceSearch';

export interface PickedPlace {
  /** Null for a pin. */
  venueId: string | null;
  /** The venue's name, or a pin's district and province. */
  name: string;
  position: Position;
}

interface PlacePickerProps {
  /** Cafes that serve any of these come first. */
  methods?: readonly BrewMethod[];
  onPick: (place: PickedPlace) => void;
}

/** What the sheet's title, hint and buttons need of the screen's height. */
const AROUND_MAP = 340;

function PinStep({
  focus,
  onPick,
  onBack,
}: PlacePickerProps & { focus?: MapCamera; onBack: () => void }) {
  const { t } = useTranslation('spots');
  const { height } = useWindowDimensions();
  const [position, setPosition] = useState<Position>();
  const city = position && locateCity(position);
  const name = city ? `${city.district}, ${city.name}` : undefined;
  return (
    <>
      <Field
        hideLabel
        label={t('picker.pin')}
        hint={name ?? t('picker.pinHint')}
        error={city === null ? t('problems.outside-turkey') : undefined}
      >
        <PinDropper
          position={position}
          onChange={setPosition}
          focus={focus}
          height={height - AROUND_MAP}
        />
      </Field>
      <Stack gap="xs">
        <Button
          label={t('picker.usePin')}
          disabled={!name}
          onPress={() => position && name && onPick({ venueId: null, name, position })}
        />
        <Button label={t('picker.backToSearch')} variant="text" compact onPress={onBack} />
      </Stack>
    </>
  );
}

function Steps({ methods, onPick }: PlacePickerProps) {
  const { t } = useTranslation('spots');
  const [pinning, setPinning] = useState<{ focus?: MapCamera }>();
  if (pinning) return <PinStep {...pinning} onPick={onPick} onBack={() => setPinning(undefined)} />;
  return (
    <PlaceSearch
      methods={methods}
      onVenue={({ id, name, position }) => onPick({ venueId: id, name, position })}
      onPlace={({ position, kind }) =>
        setPinning({ focus: { centre: position, zoom: MAP_ZOOM[kind] } })
      }
    >
      <ListRow icon="crosshair" title={t('picker.pin')} onPress={() => setPinning({})} />
    </PlaceSearch>
  );
}

/** A sheet for choosing where to meet: a venue, or a pin. It closes itself after a pick. */
export function PlacePicker({ methods, onPick, ...sheet }: PlacePickerProps & Closable) {
  const { t } = useTranslation('spots');
  const pick = (place: PickedPlace) => {
    onPick(place);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} title={t('picker.title')} tall>
      <Steps methods={methods} onPick={pick} />
    </Sheet>
  );
}
