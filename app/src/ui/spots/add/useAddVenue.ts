import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spotsApi } from '../../../core/spots';
import { showToast } from '../../design';
import { useAppNavigation, usePorts, useProblemText } from '../../runtime';
import { useVenueForm } from './useVenueForm';

export function useAddVenue() {
  const { t } = useTranslation('spots');
  const { device } = usePorts();
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const [venueId] = useState(() => device.newId());
  const [addVenue, { data, error, reset }] = spotsApi.useAddVenueMutation();
  const form = useVenueForm();

  const send = (despiteDuplicates: boolean) =>
    form.handleSubmit(async (fields) => {
      const reply = await addVenue({ ...fields, venueId, despiteDuplicates });
      if (reply.data?.duplicates.length !== 0) return;
      showToast(t('add.sent'), { tone: 'success' });
      navigation.replace('MyRecommendations');
    });

  return {
    form,
    problem: error && problemText(error),
    duplicates: data?.duplicates ?? [],
    dismissDuplicates: reset,
    submit: send(false),
    submitAnyway: send(true),
  };
}
