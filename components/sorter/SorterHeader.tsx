import StackHeader from '@/components/common/StackHeader';
import { IconButton, ProgressBar } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import { getDecidedCount } from '@/lib/decisions/progress';
import type { Collection, SortingProgress } from '@/types/decision.types';

interface SorterHeaderProps {
  collection: Collection;
  /** Undefined while the collection loads. */
  progress?: SortingProgress;
}

export default function SorterHeader({ collection, progress }: SorterHeaderProps) {
  const { formatMessage } = useLocalization();
  const { navigation } = useAppNavigation();
  const title = useCollectionTitle(collection);
  if (!progress || progress.totalCount === 0) return <StackHeader isPlain title={title} />;

  const { keepCount, asideCount, totalCount } = progress;
  return (
    <StackHeader
      isPlain
      title={title}
      subtitle={formatMessage('common.progress', { decidedCount: getDecidedCount(progress), totalCount })}
      action={
        <IconButton
          icon="grid-outline"
          label={formatMessage('sorter.openGrid')}
          onPress={() => navigation.navigate('Grid', { collection })}
        />
      }
    >
      <ProgressBar
        height={4}
        total={totalCount}
        segments={[
          { value: keepCount, color: palette.keep },
          { value: asideCount, color: palette.orange },
        ]}
      />
    </StackHeader>
  );
}
