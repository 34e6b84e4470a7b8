import { cityById, NO_DECK_FILTERS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { accountApi } from '../../../core/account';
import { matchingApi, newcomerNotice, setDeckFilters } from '../../../core/matching';
import { useOwnProfile } from '../../account';
import { Button, EmptyState, Notice } from '../../design';
import { PushPrompt } from '../../notifications';
import { useAppDispatch, useAppNavigation, useAttempt, useLive, usePorts } from '../../runtime';
import { ProfileLimit } from '../member/ProfileLimit';

const useCityName = () => cityById(useOwnProfile().cityId).name;

function HostButton() {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('empty.host')}
      icon="calendar"
      variant="tonal"
      compact
      onPress={() => navigation.navigate('EventForm', {})}
    />
  );
}

function Limit() {
  return (
    <ProfileLimit>
      <HostButton />
    </ProfileLimit>
  );
}

function Filtered() {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  const city = useCityName();
  return (
    <EmptyState
      scene="search"
      title={t('empty.filters.title')}
      message={t('empty.filters.message', { city })}
      action={{
        label: t('filters.clear'),
        onPress: () => dispatch(setDeckFilters(NO_DECK_FILTERS)),
      }}
    />
  );
}

function Nobody() {
  const { t } = useTranslation('matching');
  const { device, publisher } = usePorts();
  const attempt = useAttempt();
  const city = useCityName();
  const isWaiting = Boolean(useLive(newcomerNotice).data);
  const [setNotice, { isLoading: busy }] = matchingApi.useSetNewcomerNoticeMutation();
  const toggle = { busy, onPress: () => attempt(setNotice({ wanted: !isWaiting })) };
  const share = () => device.share(t('empty.shareText', { link: publisher.downloadUrl }));

  return (
    <EmptyState
      scene="people"
      title={t('empty.nobody.title', { city })}
      message={t('empty.nobody.message')}
      action={isWaiting ? undefined : { ...toggle, label: t('empty.nobody.action'), icon: 'bell' }}
    >
      {isWaiting && (
        <>
          <Notice
            tone="success"
            message={t('empty.nobody.waiting')}
            action={{ ...toggle, label: t('empty.nobody.stop') }}
          />
          <PushPrompt kind="newcomer" reason={t('empty.nobody.pushReason')} />
        </>
      )}
      <HostButton />
      <Button label={t('empty.share')} icon="share" variant="tonal" compact onPress={share} />
    </EmptyState>
  );
}

function Paused() {
  const { t } = useTranslation('matching');
  const attempt = useAttempt();
  const [edit, { isLoading: busy }] = accountApi.useEditProfileMutation();
  return (
    <EmptyState
      scene="paused"
      title={t('empty.paused.title')}
      message={t('empty.paused.message')}
      action={{
        label: t('empty.paused.action'),
        icon: 'play',
        busy,
        onPress: () => attempt(edit({ paused: false })),
      }}
    />
  );
}

/** Each reason for an empty deck, with its next step. */
export const DECK_ENDS = { limit: Limit, filters: Filtered, nobody: Nobody, paused: Paused };
