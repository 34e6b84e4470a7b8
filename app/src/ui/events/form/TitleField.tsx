import { EVENT_TITLE_LENGTH } from '@bahane/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, radius, Stack, useIsShort } from '../../design';
import { EventCover } from '../artwork/EventCover';
import type { EventFormControl } from './useEventForm';

/** The title, under the cover that the chosen type and mood give the event. */
export function TitleField({ control }: { control: EventFormControl }) {
  const { t } = useTranslation('events');
  const [type, mood] = useWatch({ control, name: ['type', 'mood'] });
  return (
    <Stack gap="md">
      {!useIsShort() && <EventCover event={{ type, mood }} style={styles.cover} />}
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titleExample')}
        limit={EVENT_TITLE_LENGTH.max}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2, borderRadius: radius.lg },
});
