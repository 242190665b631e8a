import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useLiveRegionFallback } from '@/hooks/useAnnouncement';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import type { LoadState } from '@/lib/media/loadState';

type NoticeState = Exclude<LoadState, 'ready' | 'loading'>;

/** A local load is brief, so it has no notice. */
export function hasLoadNotice(state: LoadState): state is NoticeState {
  return state !== 'ready' && state !== 'loading';
}

const UNREADABLE_TITLE_KEYS = { image: 'media.unreadableTitle', clip: 'media.unplayableTitle' } as const;

interface LoadNoticeProps {
  state: NoticeState;
  subject: 'image' | 'clip';
  /** False on a card or page that is mounted in advance. */
  isAnnounced: boolean;
  onRetry(): void;
}

/** Says why an image or a clip is not shown. Touches outside its button reach the item under it. */
export default function LoadNotice({ state, subject, isAnnounced, onRetry }: LoadNoticeProps) {
  const { formatMessage } = useLocalization();
  const { isShort } = useLayoutClass();
  const isUnreadable = state === 'unreadable';
  const canRetry = isUnreadable || state === 'cloudError';
  const title = formatMessage(isUnreadable ? UNREADABLE_TITLE_KEYS[subject] : `media.${state}Title`);
  useLiveRegionFallback(isAnnounced && state !== 'downloading' ? title : null);

  return (
    <View style={[styles.row, styles.notice]}>
      <View accessible aria-live="polite" style={[styles.row, styles.message]}>
        {state === 'downloading' ? (
          <ActivityIndicator color={palette.white} />
        ) : (
          <Icon
            name={isUnreadable ? 'alert-circle-outline' : 'cloud-offline-outline'}
            size={26}
            color={palette.white}
          />
        )}
        <View style={styles.texts}>
          <Text variant="label" color={palette.white}>
            {title}
          </Text>
          {!isShort && state !== 'cloudError' && (
            <Text variant="caption" color={palette.white}>
              {formatMessage(isUnreadable ? 'media.unreadableDetail' : 'media.previewDetail')}
            </Text>
          )}
        </View>
      </View>
      {canRetry && (
        <Button size="small" isPill label={formatMessage('common.retry')} onPress={onRetry} style={styles.retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.mediaScrim,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, flexShrink: 1, gap: spacing.md, pointerEvents: 'none' },
  retry: { flexGrow: 1 },
  texts: { flexShrink: 1 },
});
