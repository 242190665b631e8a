import { MAX_IMMEDIATE_PRUNE_COUNT, PRUNE_GRACE_PERIOD_MS } from '@/constants/limits';
import type { Decision } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';

/**
 * Returns the changes that prune decisions for assets that no longer exist; a null decision deletes its entry.
 * `itemsById` must come from a complete listing under full access.
 */
export function getPruningChanges(
  decisions: ReadonlyMap<string, Decision>,
  itemsById: ReadonlyMap<string, MediaItem>,
  now: number,
): [assetId: string, decision: Decision | null][] {
  if (itemsById.size === 0) return [];

  const changes: [string, Decision | null][] = [];
  const missingEntries: [string, Decision][] = [];
  decisions.forEach((decision, assetId) => {
    if (!itemsById.has(assetId)) missingEntries.push([assetId, decision]);
    else if (decision.missingSince !== null) changes.push([assetId, { ...decision, missingSince: null }]);
  });

  const needsGracePeriod = missingEntries.length > MAX_IMMEDIATE_PRUNE_COUNT;
  for (const [assetId, decision] of missingEntries) {
    if (!needsGracePeriod) changes.push([assetId, null]);
    else if (decision.missingSince === null) changes.push([assetId, { ...decision, missingSince: now }]);
    else if (now - decision.missingSince >= PRUNE_GRACE_PERIOD_MS) changes.push([assetId, null]);
  }
  return changes;
}
