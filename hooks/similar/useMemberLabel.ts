import { useLocalization } from '@/contexts';
import { useItemLabel } from '@/hooks/useItemLabel';
import type { MarkedMember } from '@/lib/scan/marks';
import { joinLabels } from '@/utils/text';

/** Describes `member` for screen readers. Its position tells apart retakes from the same minute. */
export function useMemberLabel({ item, mark, position, bestShotReason }: MarkedMember, totalCount: number): string {
  const { formatMessage } = useLocalization();
  return joinLabels(
    formatMessage('similar.position', { position, totalCount }),
    useItemLabel(item),
    bestShotReason && formatMessage('similar.bestShot', { reason: formatMessage(`similar.reasons.${bestShotReason}`) }),
    formatMessage(mark === 'keep' ? 'similar.markedKeep' : 'similar.markedAside'),
  );
}
