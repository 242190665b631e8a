import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A column of controls at the bottom of a screen, clear of the home indicator. */
export default function ScreenFooter({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { ...layout.contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
