import type { ReactNode } from 'react';
import Screen from '@/components/common/Screen';
import ScreenFooter from '@/components/common/ScreenFooter';
import { Button } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useFocusedDecisions, useFocusedIndex } from '@/hooks/focusedSelectors';
import { useCanUndo } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { findNextUnsortedMonth } from '@/lib/decisions/progress';
import type { Collection } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { parseMonthKey } from '@/utils/monthKeys';
import FinishedSummary from './FinishedSummary';

interface FinishedPanelProps {
  header: ReactNode;
  collection: Collection;
  items: MediaItem[];
  asideCount: number;
  onOpenCollection(collection: Collection): void;
  onUndo(): void;
}

/** Returns the next month with undecided items, or null if there is none or `collection` is not a month. */
function useNextMonth(collection: Collection): Collection | null {
  const { months } = useFocusedIndex();
  const { getMonthProgress } = useFocusedDecisions();
  if (collection.kind !== 'month') return null;
  const next = findNextUnsortedMonth(months, collection.monthKey, (month) =>
    getMonthProgress(month, collection.filter),
  );
  return next ? { ...collection, monthKey: next.monthKey } : null;
}

export default function FinishedPanel({
  header,
  collection,
  items,
  asideCount,
  onOpenCollection,
  onUndo,
}: FinishedPanelProps) {
  const { formatMessage } = useLocalization();
  const { openMonths, openReview } = useAppNavigation();
  const canUndo = useCanUndo();
  const nextMonth = useNextMonth(collection);
  const monthKey = collection.kind === 'month' ? collection.monthKey : null;

  function getTitle(): string {
    if (collection.kind === 'month' && !nextMonth) return formatMessage(`finished.libraryTitle.${collection.filter}`);
    const month = monthKey && parseMonthKey(monthKey);
    if (!month) return formatMessage('finished.collectionTitle');
    return formatMessage('finished.monthTitle', { month: formatMessage(`dates.monthNames.${month.monthIndex}`) });
  }

  const footer = (
    <ScreenFooter>
      <Button
        variant={asideCount > 0 ? 'primary' : 'tonal'}
        label={formatMessage(monthKey ? 'finished.reviewMonth' : 'finished.openReview')}
        onPress={() => openReview(monthKey, collection.kind === 'month' ? collection.filter : 'all')}
      />
      <Button
        variant={asideCount > 0 ? 'tonal' : 'primary'}
        label={formatMessage(nextMonth ? 'finished.nextMonth' : 'finished.backToMonths')}
        onPress={nextMonth ? () => onOpenCollection(nextMonth) : openMonths}
      />
      <Button
        variant="accentText"
        size="small"
        icon="arrow-undo"
        label={formatMessage('common.undo')}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
    </ScreenFooter>
  );

  return (
    <Screen testID="finished-panel" backgroundColor={palette.navyDeep} header={header} footer={footer}>
      <FinishedSummary title={getTitle()} items={items} />
    </Screen>
  );
}
