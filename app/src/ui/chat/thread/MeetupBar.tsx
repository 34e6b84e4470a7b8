import type { Match } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, colors, Row, space, Text } from '../../design';
import { useAppNavigation, useIsOnline } from '../../runtime';

export function MeetupBar({ match }: { match: Match }) {
  const { t } = useTranslation(['chat', 'design']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { methods, tasteNotes } = match.score.shared;
  const shared = [
    ...methods.map((method) => t(`design:method.${method}`)),
    ...tasteNotes.map((note) => t(`design:note.${note}`)),
  ];

  return (
    <Row gap="sm" style={styles.bar}>
      <Text flex variant="caption" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {shared.length > 0 ? t('inCommon', { shared: shared.join(', ') }) : t('nothingInCommon')}
      </Text>
      <Button
        compact
        variant="tonal"
        icon="calendar"
        label={t('planMeetup')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('EventForm', { matchId: match.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
});
