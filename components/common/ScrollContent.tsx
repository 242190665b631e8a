import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A scrolling column of sections. */
export default function ScrollContent({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.contentColumn, gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
