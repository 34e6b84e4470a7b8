import { foldForSearch, MAX_EVENT_INVITES_AT_ONCE, partnerIn } from '@bahane/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MemberAvatar, useOwnProfile } from '../../account';
import { colors, Field, Icon, radius, SearchField, space, Tappable, Text } from '../../design';
import { useAllMatches } from './useAllMatches';

/** Past this many matches, the rest are found by name. */
const MATCHES_SHOWN = 15;

interface InviteeFieldProps {
  /** The chosen matches, by id. */
  value: string[];
  onChange: (matchIds: string[]) => void;
  /** Members who have their invite already. */
  invitedIds: string[];
  hideLabel?: boolean;
}

export function InviteeField({ value, onChange, invitedIds, hideLabel }: InviteeFieldProps) {
  const { t } = useTranslation('events');
  const { id: ownId } = useOwnProfile();
  const [search, setSearch] = useState('');
  const [leadingIds] = useState(value);
  const guests = useAllMatches().flatMap((match) => {
    const member = match.status === 'active' && partnerIn(match, ownId);
    return member && !invitedIds.includes(member.id) ? [{ matchId: match.id, member }] : [];
  });
  const found = guests.filter(({ member }) =>
    foldForSearch(member.displayName).includes(foldForSearch(search)),
  );
  const shown = sortBy(found, [({ matchId }) => !leadingIds.includes(matchId)]).filter(
    ({ matchId }, index) => index < MATCHES_SHOWN || value.includes(matchId),
  );

  return (
    <Field
      label={t('hosting.invite')}
      hideLabel={hideLabel}
      hint={
        invitedIds.length > 0
          ? t('hosting.alreadyInvited', { count: invitedIds.length })
          : undefined
      }
    >
      {guests.length === 0 && <Text tone="secondary">{t('hosting.noMatches')}</Text>}
      {guests.length > MATCHES_SHOWN && (
        <SearchField label={t('hosting.searchMatches')} value={search} onChangeText={setSearch} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {shown.map(({ matchId, member }) => {
          const isChosen = value.includes(matchId);
          return (
            <Tappable
              key={matchId}
              role="checkbox"
              aria-checked={isChosen}
              disabled={!isChosen && value.length >= MAX_EVENT_INVITES_AT_ONCE}
              onPress={() => onChange(xor(value, [matchId]))}
              style={styles.guest}
            >
              <MemberAvatar member={member} size={52} />
              {isChosen && (
                <View style={styles.tick}>
                  <Icon name="check" size={14} tone="inverse" />
                </View>
              )}
              <Text
                variant="caption"
                tone={isChosen ? 'primary' : 'secondary'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.name}
              >
                {member.displayName}
              </Text>
            </Tappable>
          );
        })}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  guest: { width: 72, alignItems: 'center', gap: space.xxs },
  name: { maxWidth: '100%' },
  tick: {
    position: 'absolute',
    top: 32,
    right: 6,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.cream,
  },
});
