import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import HeaderSurface from './HeaderSurface';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  dismissal?: 'back' | 'close';
  /** An `IconButton` at the end of the title row. */
  action?: ReactNode;
  isPlain?: boolean;
  children?: ReactNode;
}

export default function StackHeader({
  title,
  subtitle,
  dismissal = 'back',
  action,
  isPlain,
  children,
}: StackHeaderProps) {
  const navigation = useNavigation();
  const { formatMessage } = useLocalization();
  return (
    <HeaderSurface isPlain={isPlain}>
      <View style={styles.titleRow}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          label={formatMessage(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="subheading" color={palette.white} isCentered>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color={palette.steelLight} isCentered>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  action: { width: layout.minTouchTarget },
});
