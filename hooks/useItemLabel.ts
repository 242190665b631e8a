import { useLocalization } from '@/contexts';
import type { MediaItem } from '@/types/media.types';
import { joinLabels } from '@/utils/text';

/** Describes `item` for screen readers. */
export function useItemLabel(item: MediaItem): string {
  const { formatMessage, formatDateTime, formatDuration } = useLocalization();
  return joinLabels(
    formatMessage(item.isLivePhoto ? 'item.livePhoto' : `item.${item.mediaType}`),
    item.durationSec !== null && formatDuration(item.durationSec),
    formatDateTime(item.creationTime),
    item.isFavorite && formatMessage('item.favorite'),
  );
}
