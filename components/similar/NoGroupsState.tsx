import { useMemo } from 'react';
import { EmptyState } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useDecisionStore, useScanStore } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LabeledAction } from '@/types/ui.types';

const UNFINISHED_ICONS = {
  scanning: 'search-outline',
  paused: 'pause-outline',
  failed: 'alert-circle-outline',
} as const;

function CompleteState({ monthsAction }: { monthsAction: LabeledAction }) {
  const { formatMessage } = useLocalization();
  const { openReview } = useAppNavigation();
  const results = useScanStore((state) => state.results);
  const hasAsideItems = useDecisionStore((state) => state.asideCount > 0);
  const hasFoundGroups = useMemo(() => results.getGroups().length > 0, [results]);

  if (!hasFoundGroups) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={formatMessage('similar.nothingFoundTitle')}
        message={formatMessage('similar.nothingFoundMessage')}
        action={monthsAction}
      />
    );
  }
  const reviewAction = { label: formatMessage('finished.openReview'), onPress: () => openReview() };
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={formatMessage('similar.resolvedTitle')}
      message={formatMessage(hasAsideItems ? 'similar.resolvedAsideMessage' : 'similar.resolvedMessage')}
      action={hasAsideItems ? reviewAction : monthsAction}
    />
  );
}

/** Explains why Similar shots has no group to show. */
export default function NoGroupsState({ status }: { status: keyof typeof UNFINISHED_ICONS | 'complete' }) {
  const { formatMessage } = useLocalization();
  const { openMonths } = useAppNavigation();
  const startScan = useScanStore((state) => state.startScan);
  const monthsAction = { label: formatMessage('finished.backToMonths'), onPress: openMonths };
  if (status === 'complete') return <CompleteState monthsAction={monthsAction} />;

  const actions = {
    scanning: monthsAction,
    paused: { label: formatMessage('scan.continue'), onPress: startScan },
    failed: { label: formatMessage('common.retry'), onPress: startScan },
  };
  return (
    <EmptyState
      icon={UNFINISHED_ICONS[status]}
      title={formatMessage(`scan.${status}Title`)}
      message={formatMessage(`scan.${status}Message`)}
      action={actions[status]}
    />
  );
}
