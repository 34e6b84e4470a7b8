import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemOf, type Problem } from '../../core/runtime';
import { DiscardGuard, FormFooter, Screen, showToast } from '../design';
import { useAppNavigation, useProblemText } from '../runtime';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** Whether input that the form does not hold has changed. */
  alsoDirty?: boolean;
  /** Null sends nothing: that other input is not valid. */
  send: (values: Values) => Promise<{ error?: unknown }> | null;
  /** Refusals that belong beside a field. Any other is shown above the button. */
  besideField?: Partial<Record<Problem['code'], (message: string) => void>>;
  wording?: 'save' | 'claim';
  onSent?: () => void;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  title,
  form,
  alsoDirty = false,
  send,
  besideField,
  wording = 'save',
  onSent,
  children,
}: FormScreenProps<Values>) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });

  const submit = form.handleSubmit(async (values) => {
    const reply = await send(values);
    if (!reply) return;
    const { error } = reply;
    if (error) {
      const showAboveButton = (message: string) => form.setError('root', { message });
      (besideField?.[problemOf(error).code] ?? showAboveButton)(problemText(error));
      return;
    }
    showToast(t(`${wording}.sent`), { tone: 'success' });
    if (!navigation.isFocused()) return;
    if (onSent) onSent();
    else navigation.goBack();
  });

  return (
    <Screen
      title={title}
      footer={
        <FormFooter
          label={t(`${wording}.send`)}
          errors={errors}
          problem={errors.root?.message}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      {children}
      <DiscardGuard when={(isDirty || alsoDirty) && !isSubmitting} />
    </Screen>
  );
}
