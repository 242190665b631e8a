import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Thumbnail from '@/components/media/Thumbnail';
import { COMPACT_FONT_SCALE, ScalePressable, Text } from '@/components/ui';
import { palette, radius } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { MarkedMember } from '@/lib/scan/marks';
import MemberCell from './MemberCell';
import Mosaic from './Mosaic';

/** Both counts fill whole rows of the mosaic. */
const INITIAL_CELL_COUNT = 13;
const CELL_COUNT_INCREMENT = 24;
/** The window width, in points, that each character of the best shot's reason needs to fit in a third of a card. */
const WINDOW_WIDTH_PER_REASON_CHARACTER = 46;

interface GroupMosaicProps {
  groupId: string;
  members: MarkedMember[];
  onToggleMark(assetId: string): void;
}

function ShowMoreCell({ hiddenMembers, onPress }: { hiddenMembers: MarkedMember[]; onPress(): void }) {
  const { formatMessage } = useLocalization();
  return (
    <ScalePressable aria-label={formatMessage('similar.showMore')} onPress={onPress} style={styles.showMore}>
      <Thumbnail assetId={hiddenMembers[0].item.id} />
      <View style={styles.scrim}>
        <Text variant="subheading" color={palette.white} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatMessage('similar.moreCount', { hiddenCount: hiddenMembers.length })}
        </Text>
      </View>
    </ScalePressable>
  );
}

/** The photos of a group. A large group expands in steps, since a card mounts all of its thumbnails at once. */
export default function GroupMosaic({ groupId, members, onToggleMark }: GroupMosaicProps) {
  const { formatMessage } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const [maxCellCount, setMaxCellCount] = useRecyclingState(INITIAL_CELL_COUNT, [groupId]);

  const { bestShotReason } = members[0];
  const reasonLength = bestShotReason ? formatMessage(`similar.reasons.${bestShotReason}`).length : 0;
  const visibleCount = members.length > maxCellCount ? maxCellCount - 1 : members.length;
  const cells = members
    .slice(0, visibleCount)
    .map((member) => (
      <MemberCell
        key={member.position}
        member={member}
        memberCount={members.length}
        onPress={() => onToggleMark(member.item.id)}
      />
    ));
  if (visibleCount < members.length) {
    cells.push(
      <ShowMoreCell
        hiddenMembers={members.slice(visibleCount)}
        onPress={() => setMaxCellCount(maxCellCount + CELL_COUNT_INCREMENT)}
      />,
    );
  }

  return (
    <Mosaic cells={cells} isFirstCellWide={reasonLength * fontScale * WINDOW_WIDTH_PER_REASON_CHARACTER > width} />
  );
}

const styles = StyleSheet.create({
  showMore: { flex: 1, borderRadius: radius.control, overflow: 'hidden' },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.mediaScrim },
});
