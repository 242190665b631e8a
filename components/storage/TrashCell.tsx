import GridCell from '@/components/grid/GridCell';
import DurationBadge from '@/components/media/DurationBadge';
import { Badge } from '@/components/ui';
import { DAY_MS } from '@/constants/time';
import { useLocalization } from '@/contexts';
import { useDeviceStore } from '@/hooks/storeSelectors';
import type { TrashedAsset } from '@/types/media.types';
import { joinLabels } from '@/utils/text';

interface TrashCellProps {
  asset: TrashedAsset;
  isSelected: boolean;
  onPress(): void;
}

export default function TrashCell({ asset, isSelected, onPress }: TrashCellProps) {
  const { formatMessage, formatBytes } = useLocalization();
  const now = useDeviceStore((state) => state.refreshedAt);
  const { id, mediaType, durationSec, byteCount, expiresAt } = asset;
  const daysLeft =
    expiresAt === null
      ? null
      : formatMessage('trash.daysLeft', { count: Math.max(0, Math.round((expiresAt - now) / DAY_MS)) });
  const label = joinLabels(formatMessage(`item.${mediaType}`), byteCount !== null && formatBytes(byteCount), daysLeft);

  return (
    <GridCell assetId={id} aria-label={label} selectionKind="neutral" isSelected={isSelected} onPress={onPress}>
      {daysLeft !== null && <Badge size="small" label={daysLeft} />}
      {mediaType === 'video' && <DurationBadge size="small" durationSec={durationSec} />}
    </GridCell>
  );
}
