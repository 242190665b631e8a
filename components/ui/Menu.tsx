import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Pressable, StyleSheet, type View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';
import { radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction, Point } from '@/types/ui.types';
import Icon, { type IconName } from './Icon';
import Text from './Text';

/** Longer than Paper's opening animation, because screen readers skip a transparent view. */
const FOCUS_DELAY_MS = 400;

export interface MenuItem extends LabeledAction {
  icon: IconName;
  isSelected?: boolean;
}

interface MenuProps {
  /** Where the menu opens: at a point, or below an element that it renders in place. */
  anchor: Point | ReactElement;
  items: MenuItem[];
  onDismiss(): void;
}

/** Visible for as long as it is mounted. */
export default function Menu({ anchor, items, onDismiss }: MenuProps) {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const firstItemRef = useRef<ComponentRef<typeof View>>(null);

  // Paper's own handler does not consume the event, so the navigator would also go back.
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (firstItemRef.current) AccessibilityInfo.sendAccessibilityEvent(firstItemRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function selectItem(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <PaperMenu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      // In an edge-to-edge Android window, the measured position already includes the status bar.
      statusBarHeight={0}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={formatMessage('common.dismiss')}
      contentStyle={[styles.menu, { backgroundColor: colors.raisedCard }]}
    >
      {items.map((item, index) => (
        <Pressable
          key={item.label}
          ref={index === 0 ? firstItemRef : undefined}
          role="menuitem"
          aria-label={item.label}
          aria-selected={item.isSelected}
          onPress={() => selectItem(item)}
          style={({ pressed }) => [styles.item, pressed && { backgroundColor: colors.border }]}
        >
          <Icon name={item.icon} />
          <Text variant="label">{item.label}</Text>
        </Pressable>
      ))}
    </PaperMenu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radius.card },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    maxWidth: 290,
    paddingHorizontal: spacing.lg,
  },
});
