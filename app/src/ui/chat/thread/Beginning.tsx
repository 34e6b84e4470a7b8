import { openerTopics, type Match, type MemberSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addedToDraft } from '../../../core/chat';
import { colors, Icon, radius, Section, size, space, Stack, Tappable, Text } from '../../design';
import { useAppDispatch } from '../../runtime';
import { PartnerAvatar } from '../PartnerAvatar';
import { Bubble } from './Bubble';

interface BeginningProps {
  match: Match;
  partner: MemberSummary | null;
  withOpeners: boolean;
}

/** How the two met, with the notes of their invites. */
export function Beginning({ match, partner, withOpeners }: BeginningProps) {
  const { t } = useTranslation('chat');

  if (!partner) return null;
  return (
    <Stack gap="md" style={styles.beginning}>
      <Stack align="center" gap="xs">
        <PartnerAvatar partner={partner} size={72} />
        <Text variant="subheading" align="center">
          {t('matchedWith', { name: partner.displayName })}
        </Text>
      </Stack>
      {match.notes.map(({ authorId, text }) => (
        <Stack key={authorId} gap="xxs" align={authorId === partner.id ? 'flex-start' : 'flex-end'}>
          <Bubble text={text} isOwn={authorId !== partner.id} />
          <Text variant="caption" tone="secondary">
            {t('inviteNote')}
          </Text>
        </Stack>
      ))}
      {withOpeners && <Openers match={match} />}
    </Stack>
  );
}

function Openers({ match }: { match: Match }) {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const openers = openerTopics(match.score.shared).map((topic) => t(`opener.${topic}`));
  return (
    <Section title={t('openers')}>
      <Stack gap="xs">
        {openers.map((text) => (
          <Tappable
            key={text}
            style={styles.opener}
            onPress={() => dispatch(addedToDraft({ matchId: match.id, text }))}
          >
            <Text flex>{text}</Text>
            <Icon name="corner-right-down" size={18} tone="accent" />
          </Tappable>
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  beginning: { paddingTop: space.lg },
  opener: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
});
