import { suggestionFields } from '@bahane/domain';
import { pick } from 'es-toolkit/object/pick';
import { useEffect } from 'react';
import { ownSuggestions, shelfApi } from '../../../core/catalogue';
import { useAppNavigation, useLive } from '../../runtime';
import { BLANK_COFFEE, useCoffeeForm } from './useCoffeeForm';

export function useSuggestion(gtin: string) {
  const navigation = useAppNavigation();
  // After a rejection, the author starts from what they sent.
  const earlier = useLive(ownSuggestions).data?.find((own) => own.gtin === gtin);
  const { control, handleSubmit, formState } = useCoffeeForm(
    { ...BLANK_COFFEE, ...(earlier && pick(earlier, ['name', 'brandName'])) },
    suggestionFields,
  );
  const [suggest, { data: outcome, error, isLoading }] = shelfApi.useSuggestCoffeeMutation();

  // Somebody else's suggestion of this code was approved while the member typed.
  useEffect(() => {
    if (outcome?.status === 'approved')
      navigation.replace('Coffee', { coffeeId: outcome.coffeeId });
  }, [navigation, outcome]);

  return {
    control,
    errors: formState.errors,
    error,
    isSending: isLoading,
    isSent: outcome !== undefined,
    isDirty: formState.isDirty,
    send: () => handleSubmit((fields) => suggest({ ...fields, gtin }))(),
  };
}
