import { selectBlockedIds } from '../../core/safety';
import { useAppSelector } from '../runtime';

/** A list without the rows of blocked members, whatever its cache still holds. */
export function useUnblocked<Item>(
  items: readonly Item[] | undefined,
  memberIdOf: (item: Item) => string,
): readonly Item[] | undefined {
  const blockedIds = useAppSelector(selectBlockedIds);
  const isShown = (item: Item) => !blockedIds.has(memberIdOf(item));
  return items?.every(isShown) ? items : items?.filter(isShown);
}
