import { openStateOf, type BrewMethod, type EventPlaceChoice, type Venue } from '@bahane/domain';
import { intersection } from 'es-toolkit/array/intersection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Field,
  IconButton,
  ListRow,
  Notice,
  space,
  Stack,
  Text,
  useSheet,
} from '../../design';
import { MiniMap, useDistanceText } from '../../places';
import { PlacePicker, useNearbyVenues, useVenue, VenueRow, VenueThumb } from '../../spots';

const CAFES_SUGGESTED = 3;

interface PlaceFieldProps {
  value: EventPlaceChoice | undefined;
  onChange: (place: EventPlaceChoice) => void;
  startsAt: number;
  /** Until a place is chosen, cafes that serve one of these are offered under that title. */
  suggest?: { methods: BrewMethod[]; title: string };
  /** Holds the place of a cafe that is being looked for. */
  pending?: ReactNode;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export const placeAt = ({ id, name, position }: Venue): EventPlaceChoice => ({
  venueId: id,
  name,
  position,
});

function Suggestions({
  methods,
  title,
  onChange,
}: NonNullable<PlaceFieldProps['suggest']> & Pick<PlaceFieldProps, 'onChange'>) {
  const cafes = (useNearbyVenues({}).items ?? []).filter(
    (cafe) => intersection(cafe.methods, methods).length > 0,
  );
  if (cafes.length === 0) return null;
  return (
    <Stack>
      <Text tone="secondary" style={styles.suggested}>
        {title}
      </Text>
      {cafes.slice(0, CAFES_SUGGESTED).map((cafe) => (
        <VenueRow key={cafe.id} venue={cafe} onPress={() => onChange(placeAt(cafe))} />
      ))}
    </Stack>
  );
}

function ClosedWarning({ venueId, at }: { venueId: string; at: number }) {
  const { t } = useTranslation('events');
  const hours = useVenue(venueId).venue?.hours ?? null;
  return openStateOf(hours, at).status === 'closed' ? (
    <Notice tone="warning" message={t('place.closed')} />
  ) : null;
}

export function PlaceField({
  value,
  onChange,
  startsAt,
  suggest,
  pending,
  ...field
}: PlaceFieldProps) {
  const { t } = useTranslation('events');
  const distance = useDistanceText();
  const picker = useSheet();
  return (
    <Stack gap="xs">
      <Field label={t('place.label')} {...field}>
        {!value && pending}
        {value ? (
          <Card padded={false}>
            {!value.venueId && <MiniMap position={value.position} />}
            <Stack style={styles.caption}>
              <ListRow
                leading={value.venueId && <VenueThumb name={value.name} size={56} />}
                title={value.name}
                subtitle={distance.to(value.position)}
                trailing={
                  <IconButton icon="edit-2" label={t('place.change')} onPress={picker.show} />
                }
                onPress={picker.show}
              />
            </Stack>
          </Card>
        ) : (
          <Button variant="tonal" icon="map-pin" label={t('place.choose')} onPress={picker.show} />
        )}
      </Field>
      {value?.venueId && <ClosedWarning venueId={value.venueId} at={startsAt} />}
      {!value && suggest && <Suggestions {...suggest} onChange={onChange} />}
      <PlacePicker {...picker} methods={suggest?.methods} onPick={onChange} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.sm, paddingRight: space.xs, paddingVertical: space.xxs },
  suggested: { paddingVertical: space.xs },
});
