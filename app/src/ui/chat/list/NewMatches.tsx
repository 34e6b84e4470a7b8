import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ChatSummary } from '../../../core/chat';
import { colors, radius, Section, space, Tappable, Text } from '../../design';
import { PartnerAvatar } from '../PartnerAvatar';

interface NewMatchesProps {
  chats: ChatSummary[];
  onOpen: (matchId: string) => void;
}

export function NewMatches({ chats, onOpen }: NewMatchesProps) {
  const { t } = useTranslation('chat');
  return (
    <Section title={t('newMatches')}>
      <FlatList
        horizontal
        data={chats}
        keyExtractor={({ matchId }) => matchId}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.people}
        renderItem={({ item: { matchId, partner } }) => (
          <Tappable
            aria-label={t('newMatch', { name: partner?.displayName })}
            onPress={() => onOpen(matchId)}
            style={styles.person}
          >
            <View style={styles.ring}>
              <PartnerAvatar partner={partner} size={60} />
            </View>
            <Text variant="caption" numberOfLines={1} style={styles.name}>
              {partner?.displayName}
            </Text>
          </Tappable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  people: { gap: space.sm, paddingHorizontal: space.md },
  person: { width: 70, alignItems: 'center', gap: space.xxs },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.accent },
  name: { maxWidth: '100%' },
});
