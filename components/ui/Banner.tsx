import { StyleSheet, View } from 'react-native';
import { Banner as PaperBanner } from 'react-native-paper';
import { palette, radius, spacing, type Tint } from '@/constants/theme';
import { useLiveRegionFallback } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledAction } from '@/types/ui.types';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text, { MAX_FONT_SCALE } from './Text';

type BannerTone = 'info' | 'warning';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: BannerTone;
  actions?: LabeledAction[];
}

const TINTS: Record<BannerTone, Tint> = { info: 'blueTint', warning: 'peachTint' };

export default function Banner({ icon, message, tone = 'info', actions = [] }: BannerProps) {
  const { colors } = useTheme();
  useLiveRegionFallback(tone === 'warning' ? message : null);
  return (
    <View style={[styles.container, { backgroundColor: colors[TINTS[tone]] }]}>
      <PaperBanner
        visible
        elevation={0}
        icon={() => <Icon name={icon} />}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.banner}
      >
        <Text variant={tone === 'info' ? 'label' : 'body'}>{message}</Text>
      </PaperBanner>
      {/* Paper's own row of actions cannot wrap, and two long labels overflow it. */}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" size="small" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card, overflow: 'hidden' },
  banner: { marginTop: -spacing.md, marginBottom: -spacing.xs, backgroundColor: palette.transparent },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
