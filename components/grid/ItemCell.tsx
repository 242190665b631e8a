import ChoiceMark from '@/components/common/ChoiceMark';
import DurationBadge from '@/components/media/DurationBadge';
import { Badge } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useItemLabel } from '@/hooks/useItemLabel';
import type { Choice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { joinLabels } from '@/utils/text';
import GridCell, { type GridCellProps } from './GridCell';

interface ItemCellProps extends Omit<GridCellProps, 'assetId'> {
  item: MediaItem;
  choice?: Choice | null;
  byteCount?: number | null;
}

/** The grid cell of a library item, with `choice` and `byteCount` as badges when they are given. */
export default function ItemCell({ item, choice = null, byteCount = null, ...props }: ItemCellProps) {
  const { formatMessage, formatBytes } = useLocalization();
  const size = byteCount === null ? null : formatBytes(byteCount);
  const label = joinLabels(useItemLabel(item), size, choice && formatMessage(`choices.${choice}State`));
  return (
    <GridCell assetId={item.id} aria-label={label} {...props}>
      {choice && <ChoiceMark choice={choice} />}
      {size !== null && <Badge size="small" label={size} />}
      {item.mediaType === 'video' && <DurationBadge size="small" durationSec={item.durationSec} />}
      {item.isFavorite && <Badge size="small" icon="heart" iconColor={palette.gold} />}
    </GridCell>
  );
}
