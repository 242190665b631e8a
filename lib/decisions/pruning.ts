import { MAX_IMMEDIATE_PRUNE_COUNT, PRUNE_GRACE_PERIOD_MS } from '@/constants/limits';
import type { Decision } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';

/** A null decision deletes its entry. */
type DecisionChange = [assetId: string, decision: Decision | null];

/**
 * Returns the changes that prune decisions for assets that no longer exist.
 * `itemsById` must come from a complete listing under full access.
 */
export function getPruningChanges(
  decisions: ReadonlyMap<string, Decision>,
  itemsById: ReadonlyMap<string, MediaItem>,
  now: number,
): DecisionChange[] {
  if (itemsById.size === 0) return [];

  const missingEntries: [string, Decision][] = [];
  decisions.forEach((decision, assetId) => {
    if (!itemsById.has(assetId)) missingEntries.push([assetId, decision]);
  });

  const needsGracePeriod = missingEntries.length > MAX_IMMEDIATE_PRUNE_COUNT;
  const changes: DecisionChange[] = [];
  for (const [assetId, decision] of missingEntries) {
    if (decision.missingSince === null) {
      changes.push([assetId, needsGracePeriod ? { ...decision, missingSince: now } : null]);
    } else if (now - decision.missingSince >= PRUNE_GRACE_PERIOD_MS) {
      changes.push([assetId, null]);
    }
  }
  return changes;
}

/** Returns the changes that end the grace period of the decisions whose assets are listed again. */
export function getRelistingChanges(
  decisions: ReadonlyMap<string, Decision>,
  itemsById: ReadonlyMap<string, MediaItem>,
): DecisionChange[] {
  const changes: DecisionChange[] = [];
  decisions.forEach((decision, assetId) => {
    if (decision.missingSince !== null && itemsById.has(assetId)) {
      changes.push([assetId, { ...decision, missingSince: null }]);
    }
  });
  return changes;
}
