import { coffeeFields, type CoffeeFields } from '@bahane/domain';
import { useForm, type Control } from 'react-hook-form';
import { resolverOf } from '../../runtime';

export const BLANK_COFFEE = { name: '', brandName: '', originIds: [], process: null, notes: [] };

export interface CoffeeFieldProps {
  control: Control<CoffeeFields>;
}

export function useCoffeeForm(
  defaultValues: CoffeeFields,
  rules: typeof coffeeFields = coffeeFields,
) {
  return useForm<CoffeeFields>({ defaultValues, resolver: resolverOf(rules) });
}
