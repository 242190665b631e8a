import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '@/contexts';
import { useLibraryStore } from '@/hooks/storeSelectors';
import ListingError from './ListingError';

/** Stands in for content that needs the library: the skeleton in `children`, or the error if listing failed. */
export default function LibraryPlaceholder({ children }: { children: ReactNode }) {
  const { formatMessage } = useLocalization();
  const hasFailed = useLibraryStore((state) => state.hasFailed);
  if (hasFailed) return <ListingError />;
  return (
    <View accessible aria-busy aria-label={formatMessage('common.loading')} style={styles.skeleton}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
});
