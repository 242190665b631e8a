import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChoiceMark, { CHOICE_ICONS } from '@/components/common/ChoiceMark';
import PhotoFan from '@/components/common/PhotoFan';
import Thumbnail from '@/components/media/Thumbnail';
import { Icon, Text } from '@/components/ui';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useFocusedDecisions, useFocusedSizes } from '@/hooks/focusedSelectors';
import { useIsAccessLimited } from '@/hooks/storeSelectors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import type { Choice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { groupByKey } from '@/utils/arrays';

interface FinishedSummaryProps {
  title: string;
  items: MediaItem[];
}

function ChoiceTotal({ choice, count, size }: { choice: Choice; count: number; size?: string | null }) {
  const { formatMessage, formatNumber } = useLocalization();
  const { isShort } = useLayoutClass();
  return (
    <View accessible testID={`${choice}-total`} style={styles.total}>
      <View style={[styles.figure, isShort && styles.inlineFigure]}>
        <Icon name={CHOICE_ICONS[choice]} color={palette[choice]} />
        <Text variant={isShort ? 'heading' : 'display'} color={palette.white}>
          {formatNumber(count)}
        </Text>
      </View>
      <Text variant="caption" color={palette.steelLight} isCentered>
        {formatMessage(`finished.${choice}Total`)}
        {size && `\n${size}`}
      </Text>
    </View>
  );
}

/** Returns the middle, first and last of `items`, which are more likely to differ than neighbours are. */
function selectFanItems(items: MediaItem[]): MediaItem[] {
  return [...new Set([items[Math.floor(items.length / 2)], items[0], items[items.length - 1]])];
}

/** `items` must not be empty. */
export default function FinishedSummary({ title, items }: FinishedSummaryProps) {
  const { formatMessage, formatFreeableSize } = useLocalization();
  const { isShort } = useLayoutClass();
  const isAccessLimited = useIsAccessLimited();
  const decisions = useFocusedDecisions();
  const sizes = useFocusedSizes();
  const itemsByChoice = useMemo(() => groupByKey(items, decisions.getChoice), [items, decisions]);
  const keptItems = itemsByChoice.get('keep') ?? [];
  const asideItems = itemsByChoice.get('aside') ?? [];
  const fanItems = selectFanItems(keptItems.length > 0 ? keptItems : items);
  useAnnouncement(title);

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.content, { gap: isShort ? spacing.sm : spacing.xl }]}>
      <PhotoFan
        images={fanItems.map((item) => (
          <Thumbnail key={item.id} assetId={item.id} />
        ))}
      >
        <ChoiceMark choice="keep" size={isShort ? 44 : 60} iconSize={isShort ? 22 : 30} style={styles.completionMark} />
      </PhotoFan>
      <View style={styles.text}>
        <Text role="heading" variant={isShort ? 'heading' : 'title'} color={palette.white} isCentered>
          {title}
        </Text>
        <Text variant={isShort ? 'body' : 'bodyLarge'} color={palette.steelLight} isCentered>
          {formatMessage(asideItems.length > 0 ? 'finished.message' : 'finished.nothingAside')}
        </Text>
        {isAccessLimited && (
          <Text variant="labelSmall" color={palette.gold} isCentered>
            {formatMessage('limited.banner')}
          </Text>
        )}
      </View>
      <View style={styles.totals}>
        <ChoiceTotal choice="keep" count={keptItems.length} />
        <ChoiceTotal choice="aside" count={asideItems.length} size={formatFreeableSize(sizes.getTotal(asideItems))} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.contentColumn, flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  completionMark: { borderWidth: 4, borderColor: palette.navyDeep, backgroundColor: palette.gold },
  text: { gap: spacing.xs },
  figure: { alignItems: 'center' },
  inlineFigure: { flexDirection: 'row', gap: spacing.sm },
  totals: { flexDirection: 'row', gap: spacing.md },
  total: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.navy,
  },
});
