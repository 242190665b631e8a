import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ScaledLayoutProps {
  layoutScale: number;
  children: ReactNode;
}

/**
 * Lays out `children` at `layoutScale` times the parent's size, and transforms them back to fill it. expo-image
 * decodes at the layout size, so this sets the resolution of an image.
 */
export default function ScaledLayout({ layoutScale, children }: ScaledLayoutProps) {
  const sideLength = `${layoutScale * 100}%` as const;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={{ width: sideLength, height: sideLength, transform: [{ scale: 1 / layoutScale }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
