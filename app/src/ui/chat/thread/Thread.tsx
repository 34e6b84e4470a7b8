import type { Match, MemberSummary } from '@bahane/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { MessageRow, TimelineRow } from '../../../core/chat';
import { Button, IconButton, Pending, space, Stack } from '../../design';
import { Beginning } from './Beginning';
import { DayLabel } from './DayLabel';
import { MessageItem } from './MessageItem';
import { MessageMenu } from './MessageMenu';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useFollowEnd } from './useFollowEnd';
import { useThread } from './useThread';

const FROM_THE_END = { startRenderingFromBottom: true };

export function Thread({ match, partner }: { match: Match; partner: MemberSummary | null }) {
  const { t } = useTranslation('chat');
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const { isAtEnd, goToEnd, listProps } = useFollowEnd(list);
  const [menu, setMenu] = useState<{ row: MessageRow; open: boolean }>();
  const openMenu = useCallback((row: MessageRow) => setMenu({ row, open: true }), []);
  const { rows, unreadCount, isError, refetch, older } = useThread(match.id, partner?.id, isAtEnd);

  const newest = rows?.at(-1);
  const justWritten = newest?.kind === 'message' ? newest.outgoing?.id : undefined;
  useEffect(() => {
    if (justWritten) goToEnd();
  }, [justWritten, goToEnd]);

  const isEmpty = newest?.kind === 'beginning';
  const renderRow = useCallback(
    ({ item: row }: { item: TimelineRow }) => {
      if (row.kind === 'day') return <DayLabel at={row.at} />;
      if (row.kind === 'beginning')
        return <Beginning match={match} partner={partner} withOpeners={isEmpty} />;
      return <MessageItem row={row} matchId={match.id} partner={partner} onChoose={openMenu} />;
    },
    [match, partner, isEmpty, openMenu],
  );

  if (!rows) {
    return (
      <Stack flex padding="md" justify="flex-end">
        <Pending failed={isError} onRetry={refetch} skeleton={<ThreadSkeleton />} />
      </Stack>
    );
  }
  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) => (row.kind === 'message' ? row.message.kind : row.kind)}
        renderItem={renderRow}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={older.load}
        onStartReachedThreshold={0.5}
        {...listProps}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(older.isLoading || older.hasFailed) && (
        <View style={styles.older}>
          <Button
            compact
            variant="tonal"
            icon="refresh-cw"
            label={t('olderMessages')}
            busy={older.isLoading}
            onPress={older.load}
          />
        </View>
      )}
      {!isAtEnd && (
        <View style={styles.toEnd}>
          <IconButton
            icon="chevrons-down"
            label={t('toNewest')}
            badge={unreadCount}
            onPress={goToEnd}
          />
        </View>
      )}
      {menu && (
        <MessageMenu
          {...menu}
          matchId={match.id}
          partner={partner}
          onClose={() => setMenu({ ...menu, open: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  older: { position: 'absolute', top: space.xs, alignSelf: 'center' },
  toEnd: { position: 'absolute', right: space.md, bottom: space.xs },
});
