import { StyleSheet, View } from 'react-native';
import LibraryPlaceholder from '@/components/common/LibraryPlaceholder';
import Screen from '@/components/common/Screen';
import { Skeleton } from '@/components/ui';
import { layout, palette, radius, spacing } from '@/constants/theme';
import type { Collection } from '@/types/decision.types';
import SorterHeader from './SorterHeader';

/** The Sorter while its collection or the decisions load. */
export default function SorterPlaceholder({ collection }: { collection: Collection }) {
  return (
    <Screen backgroundColor={palette.navyDeep} header={<SorterHeader collection={collection} />}>
      <LibraryPlaceholder>
        <View style={styles.content}>
          <Skeleton style={styles.card} />
          <View style={styles.controls}>
            <Skeleton style={styles.control} />
            <Skeleton style={styles.control} />
            <Skeleton style={styles.control} />
          </View>
        </View>
      </LibraryPlaceholder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.contentColumn, flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  card: { flex: 1, borderRadius: radius.sheet, backgroundColor: palette.navy },
  controls: { height: '26%', flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
  control: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: palette.navy },
});
