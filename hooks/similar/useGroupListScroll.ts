import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';

/**
 * FlashList keeps the visible groups in place when one is inserted above them. This scrolls to the inserted group
 * in the two cases where the user expects to see it: the list is at its top, or Undo has brought the group back.
 */
export function useGroupListScroll(groups: UnresolvedGroup[]) {
  const listRef = useRef<FlashListRef<UnresolvedGroup>>(null);
  const isAtTop = useRef(true);
  const appliedGroupId = useRef<string | null>(null);

  useEffect(() => {
    const list = listRef.current;
    const returnedIndex = groups.findIndex((group) => group.id === appliedGroupId.current);
    if (returnedIndex >= 0) appliedGroupId.current = null;

    if (isAtTop.current) {
      list?.scrollToTop();
    } else if (list && returnedIndex >= 0 && returnedIndex <= list.getFirstVisibleIndex()) {
      void list.scrollToIndex({ index: returnedIndex });
    }
  }, [groups]);

  const handleScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    isAtTop.current = nativeEvent.contentOffset.y <= 0;
  }, []);

  const trackAppliedGroup = useCallback((groupId: string) => {
    appliedGroupId.current = groupId;
  }, []);

  return { listRef, handleScroll, trackAppliedGroup };
}
