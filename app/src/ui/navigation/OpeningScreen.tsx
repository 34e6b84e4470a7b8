import { useTranslation } from 'react-i18next';
import { ownProfile } from '../../core/account';
import { signOut } from '../../core/signOut';
import { Button, Logo, Pending, Screen, Skeleton, Stack } from '../design';
import { useAppDispatch, useLive } from '../runtime';

/** Until the server has said whether the account has a Profile. Silence never means "no". */
export function OpeningScreen() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { isError, refetch } = useLive(ownProfile);
  const logo = (
    <Stack flex align="center" justify="center">
      <Skeleton>
        <Logo size={56} />
      </Skeleton>
    </Stack>
  );
  return (
    <Screen
      footer={
        isError && (
          <Button variant="text" label={t('signOut.action')} onPress={() => dispatch(signOut)} />
        )
      }
    >
      <Pending failed={isError} onRetry={refetch} skeleton={logo} />
    </Screen>
  );
}
