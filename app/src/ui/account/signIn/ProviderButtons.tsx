import { SIGN_IN_PROVIDERS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { accountApi } from '../../../core/account';
import { Button } from '../../design';
import { useAttempt } from '../../runtime';

export function ProviderButtons() {
  const { t } = useTranslation('account');
  const attempt = useAttempt();
  const [signIn, { isLoading, originalArgs }] = accountApi.useSignInWithProviderMutation();
  return SIGN_IN_PROVIDERS.map((provider) => (
    <Button
      key={provider}
      variant="tonal"
      icon={provider}
      label={t(`welcome.${provider}`)}
      busy={isLoading && originalArgs === provider}
      disabled={isLoading && originalArgs !== provider}
      onPress={() => attempt(signIn(provider))}
    />
  ));
}
