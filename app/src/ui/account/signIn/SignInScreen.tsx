import { CODE_LENGTH, emailSchema } from '@bahane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Button, FormTextField, Notice, Screen } from '../../design';
import { resolverOf, useAppNavigation } from '../../runtime';
import { Question } from '../Question';
import { useCodeRequest } from './useCodeRequest';

const resolver = resolverOf(z.object({ email: emailSchema }));

export function SignInScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const request = useCodeRequest();
  const form = useForm({ resolver, defaultValues: { email: '' } });

  const submit = form.handleSubmit(async ({ email }) => {
    const resendAt = await request.send(email);
    if (resendAt !== null) navigation.navigate('Code', { email, resendAt });
  });

  return (
    <Screen footer={<Button label={t('signIn.send')} busy={request.isSending} onPress={submit} />}>
      <Question title={t('signIn.title')} lead={t('signIn.lead', { digits: CODE_LENGTH })} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {request.problem ? <Notice tone="danger" message={request.problem} /> : null}
    </Screen>
  );
}
