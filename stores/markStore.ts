import { createStore, type StoreApi } from 'zustand/vanilla';
import { toggleMarkOverride, type MarkOverrides } from '@/lib/scan/marks';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';

/** The marks that Similar shots and Compare share. They are not saved until their group is applied. */
export interface MarkStoreState {
  overrides: MarkOverrides;
  toggleMark(group: UnresolvedGroup, assetId: string): void;
}

export function createMarkStore(): StoreApi<MarkStoreState> {
  return createStore((set, get) => ({
    overrides: new Map(),

    toggleMark(group, assetId) {
      set({ overrides: toggleMarkOverride(get().overrides, group, assetId) });
    },
  }));
}
