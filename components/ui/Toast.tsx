import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastContent } from '@/stores/toastStore';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface ToastProps extends ToastContent {
  onDismiss(): void;
}

const TONE_ICONS: Record<ToastContent['tone'], { name: IconName; color: string }> = {
  success: { name: 'checkmark-circle', color: palette.keep },
  error: { name: 'alert-circle', color: palette.aside },
  info: { name: 'information-circle', color: palette.steelPale },
};

/** Visible for as long as it is mounted. */
export default function Toast({ message, tone, action, onDismiss }: ToastProps) {
  const { colors } = useTheme();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Snackbar
      visible
      duration={Infinity}
      testID="toast"
      accessibilityLiveRegion="none"
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      contentStyle={styles.contentMargins}
      style={[styles.toast, { backgroundColor: colors.toast }]}
    >
      <View style={styles.content}>
        <Icon size={22} {...TONE_ICONS[tone]} />
        <Text color={palette.white} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button variant="accentText" size="small" label={action.label} onPress={runAction} style={styles.action} />
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...layout.contentColumn, position: 'relative', paddingBottom: 0 },
  toast: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.whiteOverlay,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  contentMargins: { marginVertical: spacing.xs },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', marginEnd: -spacing.sm },
});
