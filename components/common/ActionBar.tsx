import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, radius, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';

/** The sheet of actions under a grid. With large text it scrolls instead of covering the grid. */
export default function ActionBar({ children }: { children: ReactNode }) {
  const { colors, shadows } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, boxShadow: shadows.raised, paddingBottom: bottomInset }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxHeight: '45%', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: { ...layout.contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
