import { EmptyState } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import type { Collection } from '@/types/decision.types';
import Screen from './Screen';
import StackHeader from './StackHeader';

/** The screen of an open collection whose items have all left the library. */
export default function EmptyCollection({ collection }: { collection: Collection }) {
  const { formatMessage } = useLocalization();
  const { openMonths } = useAppNavigation();
  const title = useCollectionTitle(collection);
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon="images-outline"
        title={formatMessage('collections.emptyTitle')}
        message={formatMessage('collections.emptyMessage')}
        action={{ label: formatMessage('finished.backToMonths'), onPress: openMonths }}
      />
    </Screen>
  );
}
