import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, Icon, ScalePressable, Text, type IconName } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';
import { joinLabels } from '@/utils/text';

const MAX_BADGE_COUNT = 999;

interface TabBarItemProps {
  icon: IconName;
  label: string;
  /** Shown as a badge when above 0. */
  asideCount: number;
  isActive: boolean;
  onPress(): void;
}

export default function TabBarItem({ icon, label, asideCount, isActive, onPress }: TabBarItemProps) {
  const { colors } = useTheme();
  const { formatMessage, formatNumber } = useLocalization();
  const color = isActive ? colors.activeTab : colors.mutedText;

  return (
    <ScalePressable
      role="tab"
      aria-label={joinLabels(label, asideCount > 0 && formatMessage('months.asideCount', { count: asideCount }))}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.item}
    >
      {/* On Android, a flattened view that gains a background is created without its corner radius. */}
      <View collapsable={false} style={[styles.iconPill, isActive && { backgroundColor: colors.activeTabFill }]}>
        <Icon name={icon} size={22} color={color} />
        {asideCount > 0 && (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <Text variant="tabActive" color={palette.navyDark} maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
                {asideCount > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : formatNumber(asideCount)}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text
        variant={isActive ? 'tabActive' : 'tab'}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  iconPill: { width: 56, height: 32, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  badgeAnchor: { position: 'absolute', top: -2, start: 32, width: 56, alignItems: 'flex-start' },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.orange,
  },
});
