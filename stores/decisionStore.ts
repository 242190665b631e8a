import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import { DecisionTally } from '@/lib/decisions/DecisionTally';
import { getPruningChanges, getRelistingChanges } from '@/lib/decisions/pruning';
import { resolveListedItems, type Month } from '@/lib/library/libraryIndex';
import type { ShardedMap } from '@/lib/persistence/ShardedMap';
import type {
  Choice,
  ChoiceLookup,
  Collection,
  Decision,
  ItemChoice,
  SortingProgress,
  UndoEntry,
  UndoStep,
} from '@/types/decision.types';
import type { MediaFilter, MediaItem } from '@/types/media.types';
import type { LibraryStore } from './libraryStore';

/** Reads the current decisions of listed items. The store replaces it on every change, so it can be a dependency. */
export interface DecisionReader {
  getChoice: ChoiceLookup;
  getMonthProgress(month: Month, filter: MediaFilter): SortingProgress;
  getAsideItems(): MediaItem[];
}

interface DecisionStoreState {
  isLoaded: boolean;
  decisions: DecisionReader;
  asideCount: number;
  undoStack: UndoStep[];
  loadDecisions(): Promise<void>;
  /** Applies `choices` as one undo step. Returns null if nothing changed, as before the decisions have loaded. */
  recordDecisions(choices: ItemChoice[], collection: Collection): UndoStep | null;
  undoLastStep(): UndoStep | null;
  /** Removes deleted assets from the decisions, the library index and the undo stack. */
  removeDeletedAssets(assetIds: string[]): void;
  resetDecisions(): void;
  /** Call only after a complete listing under full access. */
  pruneDecisions(): void;
}

export type DecisionStore = StoreApi<DecisionStoreState>;

export function createDecisionStore(decisionMap: ShardedMap<Decision>, libraryStore: LibraryStore): DecisionStore {
  const decisionsByAssetId = decisionMap.entries;
  const getIndex = () => libraryStore.getState().index;
  let tally = new DecisionTally();
  let lastStepId = 0;

  function getChoice(item: MediaItem): Choice | null {
    const decision = decisionsByAssetId.get(item.id);
    if (decision?.fingerprint !== item.fingerprint) return null;
    // Sharing the item's equal string frees the copy that was parsed from storage.
    decision.fingerprint = item.fingerprint;
    return decision.choice;
  }

  function getDerivedState(): Pick<DecisionStoreState, 'decisions' | 'asideCount'> {
    return {
      asideCount: tally.asideItems.size,
      decisions: {
        getChoice,
        getAsideItems: () => [...tally.asideItems],
        getMonthProgress: (month, filter) => ({
          totalCount: month.itemCounts[filter],
          ...tally.getMonthCounts(month.monthKey, filter),
        }),
      },
    };
  }

  /** Saves those of `choices` that change a listed item, and returns what changed. An item's last choice counts. */
  function applyChoices(choices: ItemChoice[]): UndoEntry[] {
    const choicesById = new Map(resolveListedItems(getIndex(), choices).map((entry) => [entry.item.id, entry]));
    const entries = [...choicesById.values()]
      .map(({ item, choice }) => ({ item, previousChoice: getChoice(item), newChoice: choice }))
      .filter((entry) => entry.previousChoice !== entry.newChoice);
    const decidedAt = Date.now();
    decisionMap.setEntries(
      entries.map(({ item: { id, monthKey, fingerprint }, newChoice }) => [
        id,
        newChoice && { choice: newChoice, monthKey, decidedAt, fingerprint, missingSince: null },
      ]),
    );
    for (const { item, previousChoice, newChoice } of entries) tally.applyChange(item, previousChoice, newChoice);
    return entries;
  }

  return createStore((set, get) => {
    /** Recounts the changed months and drops the undo entries of unlisted items. */
    function synchronizeWithLibrary(): void {
      decisionMap.setEntries(getRelistingChanges(decisionsByAssetId, getIndex().itemsById));
      tally.setMonths(getIndex().months, getChoice);
      const undoStack = get()
        .undoStack.map((step) => ({ ...step, entries: resolveListedItems(getIndex(), step.entries) }))
        .filter((step) => step.entries.length > 0);
      set({ ...getDerivedState(), undoStack });
    }

    libraryStore.subscribe((state, previousState) => {
      if (get().isLoaded && state.index !== previousState.index) synchronizeWithLibrary();
    });

    return {
      isLoaded: false,
      undoStack: [],
      ...getDerivedState(),

      async loadDecisions() {
        await decisionMap.loadEntries();
        synchronizeWithLibrary();
        set({ isLoaded: true });
      },

      recordDecisions(choices, collection) {
        const entries = get().isLoaded ? applyChoices(choices) : [];
        if (entries.length === 0) return null;
        lastStepId++;
        const step = { id: lastStepId, entries, collection };
        set({ ...getDerivedState(), undoStack: [...get().undoStack, step].slice(-MAX_UNDO_STEP_COUNT) });
        return step;
      },

      undoLastStep() {
        const step = get().undoStack.at(-1);
        if (!step) return null;
        applyChoices(step.entries.map(({ item, previousChoice }) => ({ item, choice: previousChoice })));
        set({ ...getDerivedState(), undoStack: get().undoStack.slice(0, -1) });
        return step;
      },

      removeDeletedAssets(assetIds) {
        decisionMap.setEntries(assetIds.map((assetId) => [assetId, null]));
        libraryStore.getState().removeItems(assetIds);
      },

      resetDecisions() {
        decisionMap.setEntries([...decisionsByAssetId.keys()].map((assetId) => [assetId, null]));
        tally = new DecisionTally();
        tally.setMonths(getIndex().months, getChoice);
        set({ ...getDerivedState(), undoStack: [] });
      },

      pruneDecisions() {
        decisionMap.setEntries(getPruningChanges(decisionsByAssetId, getIndex().itemsById, Date.now()));
      },
    };
  });
}
