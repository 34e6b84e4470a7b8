import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, FormFooter, Notice, Screen, Sheet, Stack, Text } from '../../design';
import { useAppNavigation } from '../../runtime';
import { VenueRow } from '../VenueRow';
import { useAddVenue } from './useAddVenue';
import { VenueFormFields } from './VenueFormFields';

export function AddVenueScreen() {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const { form, problem, duplicates, dismissDuplicates, submit, submitAnyway } = useAddVenue();
  const { errors, isDirty, isSubmitting } = form.formState;

  return (
    <Screen
      title={t('add.title')}
      footer={
        <FormFooter
          label={t('add.submit')}
          errors={errors}
          problem={problem}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <VenueFormFields control={form.control} />
      <Notice icon="shield" message={t('add.review')} />
      <Sheet
        open={duplicates.length > 0}
        onClose={dismissDuplicates}
        title={t('add.duplicateTitle')}
        footer={<Button label={t('add.notDuplicate')} variant="tonal" onPress={submitAnyway} />}
      >
        <Text tone="secondary">{t('add.duplicateMessage')}</Text>
        <Stack>
          {duplicates.map((venue) => (
            <VenueRow
              key={venue.id}
              venue={venue}
              onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
            />
          ))}
        </Stack>
      </Sheet>
      <DiscardGuard when={isDirty && !isSubmitting} />
    </Screen>
  );
}
