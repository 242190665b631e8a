import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { palette, spacing, type Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { joinLabels } from '@/utils/text';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Text from './Text';

interface ListRowProps {
  icon: IconName;
  tint: Tint;
  title: string;
  detail?: string;
  /** What a press does: open a screen, leave the app, or toggle `isChecked`. */
  accessory?: 'chevron' | 'external' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

export default function ListRow({
  icon,
  tint,
  title,
  detail,
  accessory,
  isChecked,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const { colors } = useTheme();
  const label = joinLabels(title, detail);

  const content = (
    <View style={styles.row}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? colors.destructiveText : colors.text}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={colors.mutedText}>
            {detail}
          </Text>
        )}
      </View>
      {accessory === 'chevron' && <Icon name="chevron-forward" size={18} color={colors.mutedText} />}
      {accessory === 'external' && <Icon name="open-outline" size={18} color={colors.mutedText} />}
      {accessory === 'switch' && (
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isChecked}
            color={palette.gold}
            thumbColor={isChecked ? palette.gold : palette.white}
            trackColor={{ true: palette.navyLight, false: palette.steel }}
          />
        </View>
      )}
    </View>
  );

  if (!onPress) return <View accessible>{content}</View>;
  return (
    <TouchableRipple
      role={accessory === 'switch' ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 11 },
  text: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
