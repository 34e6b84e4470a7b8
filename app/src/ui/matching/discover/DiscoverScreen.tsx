import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnProfile } from '../../account';
import { Icon, IconButton, Row, Screen, space, Text, useIsNarrow } from '../../design';
import { useAppNavigation } from '../../runtime';
import { InvitesButton } from '../invites/InvitesButton';
import { Deck } from './Deck';
import { FiltersButton } from './FiltersButton';
import { MoodBar } from './MoodBar';
import { useAllowance } from './useAllowance';

function TitleAndCounters() {
  const { t } = useTranslation('matching');
  const allowance = useAllowance();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
        {t('discover.title')}
      </Text>
      {allowance && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
          {t(isNarrow ? 'discover.allowance' : 'discover.allowanceLeft', {
            invites: t('discover.invites', { count: allowance.invitesLeft }),
            profiles: t('discover.profiles', { count: allowance.profilesLeft }),
          })}
        </Text>
      )}
    </>
  );
}

export function DiscoverScreen() {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const { paused, hidden } = useOwnProfile();

  return (
    <Screen
      scroll={false}
      title={<TitleAndCounters />}
      toolbar={!paused && <MoodBar />}
      actions={
        <>
          <IconButton
            icon="scan"
            label={t('discover.scan')}
            onPress={() => navigation.navigate('Scanner')}
          />
          <InvitesButton />
          <FiltersButton />
        </>
      }
    >
      {hidden && !paused && (
        <Row gap="xs" style={styles.hidden}>
          <Icon name="eye-off" size={14} tone="gold" />
          <Text variant="caption" tone="gold" flex>
            {t('discover.hidden')}
          </Text>
        </Row>
      )}
      <Deck />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { paddingHorizontal: space.md, paddingVertical: space.xxs },
});
