import type { MemberSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Row, size, Stack, Tappable, Text } from '../../design';
import { useAppNavigation } from '../../runtime';
import { PartnerAvatar } from '../PartnerAvatar';

export function ChatTitle({ partner, score }: { partner: MemberSummary | null; score: number }) {
  const { t } = useTranslation(['chat', 'design']);
  const navigation = useAppNavigation();
  const person = (
    <Row gap="sm">
      <PartnerAvatar partner={partner} size={size.target} />
      <Stack flex>
        <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {partner?.displayName ?? t('deletedMember')}
        </Text>
        {partner && (
          <Text variant="caption" tone="accent" maxFontSizeMultiplier={1.4}>
            {t('design:score', { value: score })}
          </Text>
        )}
      </Stack>
    </Row>
  );
  if (!partner) return person;
  return (
    <Tappable
      aria-label={t('openCard', { name: partner.displayName })}
      onPress={() => navigation.navigate('Member', { memberId: partner.id })}
    >
      {person}
    </Tappable>
  );
}
