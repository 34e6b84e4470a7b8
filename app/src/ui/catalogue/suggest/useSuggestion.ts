import { suggestionFields } from '@bahane/domain';
import { useEffect } from 'react';
import { shelfApi } from '../../../core/catalogue';
import { useAppNavigation } from '../../runtime';
import { BLANK_COFFEE, useCoffeeForm } from './useCoffeeForm';

export function useSuggestion(gtin: string) {
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useCoffeeForm(BLANK_COFFEE, suggestionFields);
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
