import { useTranslation } from 'react-i18next';
import { Card, CountBadge, Icon, Row, Stack, Text } from '../../design';
import { useAppNavigation } from '../../runtime';
import { useWaitingInviteCount } from './useBadges';

export function InvitesEntry() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const count = useWaitingInviteCount();
  return (
    <Card glow={count > 0} onPress={() => navigation.navigate('Invites')}>
      <Row gap="sm">
        <Icon name="mail" size={24} tone={count > 0 ? 'accent' : 'secondary'} />
        <Stack flex>
          <Text variant="subheading">{t('invites.title')}</Text>
          <Text tone="secondary">
            {count > 0 ? t('invites.waiting', { count }) : t('invites.none')}
          </Text>
        </Stack>
        <Stack aria-hidden>
          <CountBadge count={count} />
        </Stack>
        <Icon name="chevron-right" size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
