import ShortcutCard from '@/components/common/ShortcutCard';
import { useLocalization } from '@/contexts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMonthProgress } from '@/hooks/useMonthProgress';
import { getUndecidedCount } from '@/lib/decisions/progress';
import type { Month } from '@/lib/library/libraryIndex';
import type { MediaFilter } from '@/types/media.types';
import { joinDetails } from '@/utils/text';

interface ContinueCardProps {
  month: Month;
  filter: MediaFilter;
}

/** Renders only while `month` has undecided items. */
export default function ContinueCard({ month, filter }: ContinueCardProps) {
  const { formatMessage, formatMonth } = useLocalization();
  const { openSorter } = useAppNavigation();
  const { monthKey, items } = month;
  const count = getUndecidedCount(useMonthProgress(month, filter));
  if (count === 0) return null;
  return (
    <ShortcutCard
      coverId={items[items.length - 1].id}
      caption={formatMessage('months.continue')}
      title={joinDetails(formatMonth(monthKey), formatMessage('months.remainingCount', { count }))}
      onPress={() => openSorter({ kind: 'month', monthKey, filter })}
    />
  );
}
