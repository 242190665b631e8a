import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';
import { radius, spacing, type Tint } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction } from '@/types/ui.types';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

type BannerTone = 'info' | 'warning';

interface BannerProps {
  icon: IconName;
  message: string;
  /** A `warning` is announced to screen readers when it appears. */
  tone?: BannerTone;
  actions?: LabeledAction[];
  style?: StyleProp<ViewStyle>;
}

const TINTS: Record<BannerTone, Tint> = { info: 'blueTint', warning: 'peachTint' };

/** Built on Paper's `Surface`, because Paper's `Banner` cannot wrap actions that are too long for one row. */
export default function Banner({ icon, message, tone = 'info', actions = [], style }: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'warning' ? message : null);

  return (
    <Surface elevation={0} style={[styles.banner, { backgroundColor: colors[TINTS[tone]] }, style]}>
      <View style={styles.message}>
        <Icon name={icon} size={22} />
        <Text variant="labelSmall">{message}</Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" size="small" {...action} />
          ))}
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
