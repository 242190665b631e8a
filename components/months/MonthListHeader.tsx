import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useIsLibraryReady, useLibraryStore, usePreferencesStore } from '@/hooks/storeSelectors';
import { MEDIA_FILTERS } from '@/lib/library/mediaItems';
import CollectionTiles from './CollectionTiles';
import ContinueCard from './ContinueCard';
import MonthsBanners from './MonthsBanners';

/** Everything that scrolls above the month rows. */
export default function MonthListHeader() {
  const { formatMessage } = useLocalization();
  const isReady = useIsLibraryReady();
  const filter = usePreferencesStore((state) => state.preferences.filter);
  const lastMonthKey = usePreferencesStore((state) => state.preferences.lastMonthKey);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const lastMonth = useLibraryStore((state) => (lastMonthKey ? state.index.monthsByKey.get(lastMonthKey) : undefined));

  return (
    <View style={styles.header}>
      <MonthsBanners />
      {isReady && lastMonth && <ContinueCard month={lastMonth} filter={filter} />}
      <CollectionTiles />
      <SegmentedControl
        options={MEDIA_FILTERS.map((value) => ({ value, label: formatMessage(`filters.${value}`) }))}
        selectedValue={filter}
        onSelect={(value) => updatePreferences({ filter: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
