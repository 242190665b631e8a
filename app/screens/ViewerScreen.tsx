import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo } from 'react';
import Screen from '@/components/common/Screen';
import StackHeader from '@/components/common/StackHeader';
import ViewerActions from '@/components/viewer/ViewerActions';
import ViewerBar from '@/components/viewer/ViewerBar';
import ViewerPage from '@/components/viewer/ViewerPage';
import { palette } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useFocusedDecisions, useFocusedIndex } from '@/hooks/focusedSelectors';
import { useViewerPager } from '@/hooks/media/useViewerPager';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getItemsByIds } from '@/lib/collections/collectionItems';
import type { RootStackParamList } from '@/types/navigation.types';

export default function ViewerScreen({ route, navigation }: NativeStackScreenProps<RootStackParamList, 'Viewer'>) {
  const { assetIds, initialIndex, origin } = route.params;
  const isFromReview = origin === 'review';
  const { formatMessage, formatMonth, formatDateTime } = useLocalization();
  const libraryIndex = useFocusedIndex();
  const decisions = useFocusedDecisions();
  const items = useMemo(
    () =>
      getItemsByIds(libraryIndex, assetIds).filter((item) => !isFromReview || decisions.getChoice(item) === 'aside'),
    [libraryIndex, assetIds, isFromReview, decisions],
  );
  const pager = useViewerPager(initialIndex, items.length);
  const { pageIndex, pageCount, dismissOffset } = pager;

  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  useEffect(() => {
    if (pageCount === 0) closeViewer();
  }, [pageCount, closeViewer]);

  const item = items.at(pageIndex);
  const positionLabel =
    item && isFromReview ? formatMessage('viewer.position', { position: pageIndex + 1, totalCount: pageCount }) : null;
  useAnnouncement(positionLabel);
  const mountedIndices = [pageIndex - 1, pageIndex, pageIndex + 1].filter((index) => index >= 0 && index < pageCount);

  const header = item && (
    <ViewerBar dismissOffset={dismissOffset}>
      <StackHeader
        isPlain
        dismissal="close"
        title={positionLabel ?? formatMonth(item.monthKey)}
        subtitle={formatDateTime(item.creationTime)}
      />
    </ViewerBar>
  );
  const footer = item && (
    <ViewerBar dismissOffset={dismissOffset}>
      <ViewerActions item={item} pager={pager} isFromReview={isFromReview} />
    </ViewerBar>
  );

  return (
    <Screen testID="viewer" backgroundColor={palette.black} header={header} footer={footer}>
      {mountedIndices.map((index) => (
        <ViewerPage key={items[index].id} item={items[index]} index={index} pager={pager} onDismiss={closeViewer} />
      ))}
    </Screen>
  );
}
