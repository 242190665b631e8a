import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import HeaderSurface from './HeaderSurface';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export default function TabHeader({ title, action, children }: TabHeaderProps) {
  return (
    <HeaderSurface>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color={palette.white}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
