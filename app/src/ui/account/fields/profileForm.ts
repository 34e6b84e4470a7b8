import { problem, profileFields } from '@bahane/domain';
import { useController, type FieldPath } from 'react-hook-form';
import { z } from 'zod/v3';
import type { OnboardingAnswers } from '../../../core/account';

/** The server's own rules, with a city that may still be unchosen while the form is open. */
export const profileFormSchema = profileFields.extend({
  home: z
    .custom<OnboardingAnswers['home']>()
    .refine(Boolean, problem('city'))
    .pipe(profileFields.shape.home),
});

/** Binds one answer, of onboarding or of the edit form, to a control. */
export function useAnswer<Name extends FieldPath<OnboardingAnswers>>(name: Name) {
  const { field, fieldState } = useController<OnboardingAnswers, Name>({ name });
  const onChange: (value: typeof field.value) => void = field.onChange;
  return { value: field.value, onChange, error: fieldState.error?.message };
}
