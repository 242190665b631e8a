import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import LibraryPlaceholder from '@/components/common/LibraryPlaceholder';
import LimitedAccessBanner from '@/components/common/LimitedAccessBanner';
import Screen from '@/components/common/Screen';
import ScrollContent from '@/components/common/ScrollContent';
import StackHeader from '@/components/common/StackHeader';
import DeletedSection from '@/components/storage/DeletedSection';
import DiskOverview from '@/components/storage/DiskOverview';
import LargestShortcut from '@/components/storage/LargestShortcut';
import LibrarySizeSection from '@/components/storage/LibrarySizeSection';
import ReclaimSection from '@/components/storage/ReclaimSection';
import YearChart from '@/components/storage/YearChart';
import { Skeleton } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useDeviceStore, useIsLibraryReady } from '@/hooks/storeSelectors';

export default function StorageScreen() {
  const { formatMessage } = useLocalization();
  const isReady = useIsLibraryReady();
  useFocusEffect(useDeviceStore((state) => state.refreshDeviceState));

  const header = (
    <StackHeader title={formatMessage('storage.title')}>
      <DiskOverview />
    </StackHeader>
  );

  return (
    <Screen testID="storage" header={header}>
      {isReady ? (
        <ScrollContent>
          <LimitedAccessBanner />
          <ReclaimSection />
          <YearChart />
          <LargestShortcut />
          <LibrarySizeSection />
          <DeletedSection />
        </ScrollContent>
      ) : (
        <LibraryPlaceholder>
          <ScrollContent>
            <Skeleton style={styles.sectionSkeleton} />
            <Skeleton style={styles.sectionSkeleton} />
          </ScrollContent>
        </LibraryPlaceholder>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionSkeleton: { height: 150, borderRadius: radius.card },
});
