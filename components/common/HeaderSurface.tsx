import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headerGradient, layout, radius, spacing } from '@/constants/theme';

interface HeaderSurfaceProps {
  children: ReactNode;
  /** Omits the gradient, for a screen that is dark throughout. */
  isPlain?: boolean;
}

export default function HeaderSurface({ children, isPlain = false }: HeaderSurfaceProps) {
  const insets = useSafeAreaInsets();
  const content = <View style={[styles.content, { paddingTop: insets.top + spacing.sm }]}>{children}</View>;
  if (isPlain) return content;
  return (
    <LinearGradient colors={headerGradient} style={styles.gradient}>
      {content}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet, paddingBottom: spacing.xs },
  content: { ...layout.contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
