import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Pending } from '../content/Loadable';
import { Notice } from '../content/Notice';
import { ListSkeleton, Spinner } from '../content/Skeleton';
import { useOffline } from '../foundation/environment';
import { Stack } from '../foundation/Stack';
import { space, type Space } from '../tokens';
import { useBottomClearance } from './clearance';
import { UnderTabBar } from './UnderTabBar';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  /** Undefined until the first page, saved or fresh, is there. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** Names the kinds of row in a mixed list, so that each is recycled among its own. */
  kindOf?: (item: Item) => string;
  empty: ReactNode;
  failed?: boolean;
  /** Pull to refresh, and the retry after a failure. */
  onRefresh: () => unknown;
  /** Pass it only while there is a next page. */
  onEndReached?: () => unknown;
  loadingMore?: boolean;
  header?: ReactNode;
  /** The header holds the screen's main action. */
  headerLeads?: boolean;
  footer?: ReactNode;
  skeleton?: ReactNode;
  gap?: Space;
}

/** A list with all its states. It fills a `<Screen scroll={false}>` and brings its own margins. */
export function PagedList<Item>({
  items,
  renderItem,
  keyOf,
  kindOf,
  empty,
  failed,
  onRefresh,
  onEndReached,
  loadingMore,
  header,
  headerLeads,
  footer,
  skeleton = <ListSkeleton />,
  gap = 'sm',
}: PagedListProps<Item>) {
  const { t } = useTranslation('design');
  const list = useRef<FlashListRef<Item>>(null);
  const offline = useOffline();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const stale = failed && items !== undefined && !offline;

  return (
    <>
      <FlashList
        ref={list}
        data={items ?? []}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: space[gap] }}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <Stack gap="sm" style={header || stale ? styles.header : undefined}>
            {header}
            {stale && (
              <Notice
                tone="warning"
                message={t('failure.stale')}
                action={{ label: t('retry'), onPress: onRefresh }}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <>
            {items ? (
              empty
            ) : (
              <Pending
                failed={failed}
                onRetry={onRefresh}
                skeleton={skeleton}
                compact={headerLeads}
              />
            )}
          </>
        }
        ListFooterComponent={
          <>
            {loadingMore && <Spinner />}
            {footer}
          </>
        }
        onEndReached={() => {
          if (!offline && !loadingMore) onEndReached?.();
        }}
        onEndReachedThreshold={0.6}
        // A new first row must come into view, not be kept above the fold.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ ...styles.content, paddingBottom }}
      />
      <UnderTabBar scroller={list} />
    </>
  );
}

const styles = StyleSheet.create({
  // It grows so that an empty state stands in the middle.
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: space.xs },
  header: { paddingBottom: space.sm },
});
