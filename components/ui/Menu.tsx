import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu as PaperMenu, TouchableRipple } from 'react-native-paper';
import { radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction, Point } from '@/types/ui.types';
import Icon, { type IconName } from './Icon';
import Text from './Text';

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

  function selectItem(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <PaperMenu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={onDismiss}
      overlayAccessibilityLabel={formatMessage('common.dismiss')}
      contentStyle={[styles.menu, { backgroundColor: colors.raisedCard }]}
    >
      {items.map((item) => (
        <TouchableRipple
          key={item.label}
          role="menuitem"
          aria-label={item.label}
          aria-selected={item.isSelected}
          onPress={() => selectItem(item)}
        >
          <View style={styles.item}>
            <Icon name={item.icon} />
            <Text variant="label">{item.label}</Text>
          </View>
        </TouchableRipple>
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
