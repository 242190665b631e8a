import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction } from '@/types/ui.types';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
}

/** Fills its parent with the illustration, sentence and action of an empty or failed state. */
export default function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors, shadows } = useTheme();
  return (
    <ScrollView bounces={false} style={{ backgroundColor: colors.screen }} contentContainerStyle={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={[styles.sideCard, styles.leftCard, { backgroundColor: colors.peachTint }]} />
        <View style={[styles.sideCard, styles.rightCard, { backgroundColor: colors.blueTint }]} />
        <View style={[styles.frontCard, { backgroundColor: colors.raisedCard, boxShadow: shadows.card }]}>
          <Icon name={icon} size={44} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color={colors.mutedText} isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.lg },
  sideCard: { position: 'absolute', width: 76, height: 92, borderRadius: radius.card },
  leftCard: { transform: [{ translateX: -50 }, { rotate: '-12deg' }] },
  rightCard: { transform: [{ translateX: 50 }, { rotate: '12deg' }] },
  frontCard: { width: 96, height: 110, borderRadius: radius.dialog, alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.md },
});
