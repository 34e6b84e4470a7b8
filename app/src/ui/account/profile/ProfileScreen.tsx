import { HOUR, MOOD_LIFETIME, tierOf } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ownEntitlement } from '../../../core/membership';
import {
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SingleChoice,
  useTasteOptions,
} from '../../design';
import { useAppNavigation, useLive, useNow } from '../../runtime';
import { useMood } from '../useMood';
import { useOwnProfile } from '../useOwnProfile';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'runtime', 'membership']);
  const navigation = useAppNavigation();
  const { role } = useOwnProfile();
  const { mood, choose } = useMood();
  const { moods } = useTasteOptions();
  const tier = tierOf(useLive(ownEntitlement).data, useNow());

  return (
    <Screen
      title={t('runtime:tab.Profile')}
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ProfileCard />
      <Section title={t('mood.title')}>
        <SingleChoice
          label={t('mood.title')}
          hideLabel
          hint={t('mood.hint', { hours: MOOD_LIFETIME / HOUR })}
          options={moods}
          value={mood}
          onChange={choose}
        />
      </Section>
      <RowGroup>
        <ListRow
          icon="calendar"
          title={t('profile.events')}
          onPress={() => navigation.navigate('MyEvents')}
        />
        <ListRow
          icon="heart"
          title={t('profile.recommendations')}
          onPress={() => navigation.navigate('MyRecommendations')}
        />
        <ListRow
          icon="bag"
          title={t('profile.shelf')}
          onPress={() => navigation.navigate('Shelf')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="crown"
          title={t('profile.membership')}
          value={t(`membership:tier.${tier}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        {tier === 'business' && (
          <ListRow
            icon="briefcase"
            title={t('profile.business')}
            onPress={() => navigation.navigate('Business')}
          />
        )}
        {role === 'admin' && (
          <ListRow
            icon="shield"
            title={t('profile.adminQueue')}
            onPress={() => navigation.navigate('AdminQueue')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
