import { Modal as NativeModal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction } from '@/types/ui.types';
import Button from './Button';
import ButtonRow from './ButtonRow';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Text from './Text';

const MAX_WIDTH = 420;
const WIDTH_RATIO = 0.88;
const MAX_HEIGHT_RATIO = 0.85;

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  dismissAction: LabeledAction;
  confirmAction?: LabeledAction;
  isDestructive?: boolean;
}

/**
 * Visible for as long as it is mounted. The native modal keeps screen readers inside it, and Paper's `Modal` takes a
 * translated backdrop label, which Paper's `Dialog` does not.
 */
export default function Dialog({
  icon,
  title,
  message,
  dismissAction,
  confirmAction,
  isDestructive = false,
}: DialogProps) {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const { width, height } = useWindowDimensions();
  // In points, because on iOS Paper applies `width` to one view and the maximum sizes to another inside it.
  const size = { width: Math.min(MAX_WIDTH, width * WIDTH_RATIO), maxHeight: height * MAX_HEIGHT_RATIO };

  return (
    <NativeModal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissAction.onPress}>
      <PaperModal
        visible
        testID="dialog"
        onDismiss={dismissAction.onPress}
        overlayAccessibilityLabel={formatMessage('common.dismiss')}
        contentContainerStyle={[styles.dialog, size, { backgroundColor: colors.raisedCard }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.text}>
          <IconTile icon={icon} tint={isDestructive ? 'peachTint' : 'goldTint'} size={56} />
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text color={colors.mutedText} isCentered>
            {message}
          </Text>
        </ScrollView>
        <ButtonRow>
          <Button variant="outline" {...dismissAction} />
          {confirmAction && <Button variant={isDestructive ? 'destructive' : 'primary'} {...confirmAction} />}
        </ButtonRow>
      </PaperModal>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', gap: spacing.xl, padding: spacing.xl, borderRadius: radius.dialog },
  text: { alignItems: 'center', gap: spacing.md },
});
