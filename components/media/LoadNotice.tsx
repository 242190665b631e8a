import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, Text, type IconName } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import type { MediaLoad } from '@/hooks/useMediaLoad';
import type { MessageKey } from '@/locales/catalogue';

const ICONS = {
  offline: 'cloud-offline-outline',
  cloudError: 'cloud-offline-outline',
  unreadable: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface LoadNoticeProps {
  load: MediaLoad;
  unreadableTitleKey?: MessageKey;
}

/** Says why an image or a clip is not shown. A local load is brief, so it has no notice. */
export default function LoadNotice({ load, unreadableTitleKey = 'media.unreadableTitle' }: LoadNoticeProps) {
  const { formatMessage } = useLocalization();
  const { isLargeText } = useLayoutClass();
  const { state, retryLoad } = load;
  if (state === 'ready' || state === 'loading') return null;

  const isUnreadable = state === 'unreadable';
  return (
    <View style={[styles.notice, !isLargeText && styles.row]}>
      <View accessible aria-live="polite" style={[styles.row, styles.message]}>
        {state === 'downloading' ? (
          <ActivityIndicator color={palette.white} />
        ) : (
          <Icon name={ICONS[state]} size={26} color={palette.white} />
        )}
        <View style={styles.texts}>
          <Text variant="label" color={palette.white}>
            {formatMessage(isUnreadable ? unreadableTitleKey : `media.${state}Title`)}
          </Text>
          {!isLargeText && (
            <Text variant="caption" color={palette.white}>
              {formatMessage(isUnreadable ? 'media.unreadableDetail' : 'media.previewDetail')}
            </Text>
          )}
        </View>
      </View>
      {(isUnreadable || state === 'cloudError') && (
        <Button size="small" isPill label={formatMessage('common.retry')} onPress={retryLoad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.mediaScrim,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, flexShrink: 1, gap: spacing.md, pointerEvents: 'none' },
  texts: { flexShrink: 1 },
});
