import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Text from './Text';

export interface SectionProps {
  title?: string;
  children: ReactNode;
}

export default function Section({ title, children }: SectionProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color={colors.mutedText} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginHorizontal: spacing.xs, textTransform: 'uppercase' },
});
