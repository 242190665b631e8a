import { useSharedValue } from 'react-native-reanimated';
import EmptyCollection from '@/components/common/EmptyCollection';
import Screen from '@/components/common/Screen';
import ScreenFooter from '@/components/common/ScreenFooter';
import { palette } from '@/constants/theme';
import { useSorter } from '@/hooks/sorter/useSorter';
import { useCanUndo, useSizeStore } from '@/hooks/storeSelectors';
import { useHaptics } from '@/hooks/useHaptics';
import type { Choice, Collection } from '@/types/decision.types';
import CardStack from './CardStack';
import FinishedPanel from './FinishedPanel';
import SorterControls from './SorterControls';
import SorterHeader from './SorterHeader';
import SorterPlaceholder from './SorterPlaceholder';
import SorterToolbar from './SorterToolbar';

export default function Sorter({ initialCollection }: { initialCollection: Collection }) {
  const sorter = useSorter(initialCollection);
  const { collection, items, deck, topItem, transition } = sorter;
  const dragProgress = useSharedValue(0);
  const playHaptic = useHaptics();
  const canUndo = useCanUndo();
  const isCollectionGrowing = useSizeStore((state) => collection.kind === 'largest' && !state.isLoaded);

  // The last card stays displayed until its exit ends.
  const displayedItem = topItem ?? transition?.item;
  if (!deck || (!displayedItem && isCollectionGrowing)) return <SorterPlaceholder collection={collection} />;
  if (!displayedItem && items.length === 0) return <EmptyCollection collection={collection} />;

  const header = <SorterHeader collection={collection} progress={deck.progress} />;
  if (!displayedItem) {
    return (
      <FinishedPanel
        header={header}
        collection={collection}
        items={items}
        asideCount={deck.progress.asideCount}
        onOpenCollection={sorter.openCollection}
        onUndo={sorter.undoLastStep}
      />
    );
  }

  function chooseTopItem(choice: Choice): void {
    if (topItem) sorter.decideVisibleItem(topItem, choice);
    playHaptic('light');
  }

  const footer = (
    <ScreenFooter>
      <SorterToolbar item={displayedItem} />
      <SorterControls
        dragProgress={dragProgress}
        canUndo={canUndo}
        onChoose={chooseTopItem}
        onUndo={sorter.undoLastStep}
      />
    </ScreenFooter>
  );

  return (
    <Screen testID="sorter" backgroundColor={palette.navyDeep} header={header} footer={footer}>
      <CardStack
        deck={deck}
        transition={transition}
        isSettled={sorter.isSettled}
        dragProgress={dragProgress}
        onSwipe={sorter.decideItem}
        onAccessibilityChoice={sorter.decideVisibleItem}
      />
    </Screen>
  );
}
