import { StyleSheet, View } from 'react-native';
import ScreenFooter from '@/components/common/ScreenFooter';
import ItemToolbar from '@/components/media/ItemToolbar';
import { Button, IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { ViewerPager } from '@/hooks/media/useViewerPager';
import { useReturnToKept } from '@/hooks/review/useReturnToKept';
import type { MediaItem } from '@/types/media.types';

interface ViewerActionsProps {
  item: MediaItem;
  pager: ViewerPager;
  isFromReview: boolean;
}

export default function ViewerActions({ item, pager, isFromReview }: ViewerActionsProps) {
  const { pageIndex, pageCount, setPageIndex } = pager;
  const { formatMessage } = useLocalization();
  const returnToKept = useReturnToKept();

  return (
    <ScreenFooter>
      <ItemToolbar item={item} />
      {isFromReview && (
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            label={formatMessage('viewer.previous')}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Button
            variant="keep"
            icon="checkmark"
            label={formatMessage('review.return')}
            onPress={() => returnToKept([item])}
            style={styles.returnButton}
          />
          <IconButton
            icon="chevron-forward"
            label={formatMessage('viewer.next')}
            disabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  returnButton: { flex: 1 },
});
