import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceLabel from '@/components/common/ChoiceLabel';
import DurationBadge from '@/components/media/DurationBadge';
import { Badge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { ItemChoice } from '@/types/decision.types';

/** The date, the media type and any restored choice. The card's accessibility label repeats them. */
function CardBadges({ item, choice }: ItemChoice) {
  const { formatMessage, formatDateTime } = useLocalization();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.row}>
        <Badge label={formatDateTime(item.creationTime)} />
        {item.mediaType === 'video' && <DurationBadge durationSec={item.durationSec} />}
        {item.isLivePhoto && <Badge icon="aperture-outline" label={formatMessage('item.live')} />}
      </View>
      {choice && <ChoiceLabel choice={choice} label={formatMessage(`choices.${choice}State`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default memo(CardBadges);
