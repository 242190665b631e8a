import { memo } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import ItemCell from '@/components/grid/ItemCell';
import { useLocalization } from '@/contexts';
import type { MediaItem } from '@/types/media.types';
import type { Point } from '@/types/ui.types';

interface ReviewCellProps {
  item: MediaItem;
  isSelected: boolean;
  onToggle(assetId: string): void;
  onOpenMenu(menu: { item: MediaItem; anchor: Point }): void;
  onReturn(items: MediaItem[]): void;
  onPreview(item: MediaItem): void;
}

function ReviewCell({ item, isSelected, onToggle, onOpenMenu, onReturn, onPreview }: ReviewCellProps) {
  const { formatMessage } = useLocalization();

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'return') onReturn([item]);
    if (actionName === 'preview') onPreview(item);
  }

  return (
    <ItemCell
      item={item}
      selectionKind="deletion"
      isSelected={isSelected}
      onPress={() => onToggle(item.id)}
      onLongPress={({ nativeEvent }) => onOpenMenu({ item, anchor: { x: nativeEvent.pageX, y: nativeEvent.pageY } })}
      accessibilityActions={[
        { name: 'return', label: formatMessage('review.return') },
        { name: 'preview', label: formatMessage('common.preview') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
    />
  );
}

export default memo(ReviewCell);
