import { useLocalization } from '@/contexts';
import type { Collection } from '@/types/decision.types';

export function useCollectionTitle(collection: Collection): string {
  const { formatMessage, formatMonth } = useLocalization();
  return collection.kind === 'month'
    ? formatMonth(collection.monthKey)
    : formatMessage(`collections.${collection.kind}`);
}
