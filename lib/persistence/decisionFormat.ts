import type { Decision } from '@/types/decision.types';
import type { ShardFormat } from './ShardedMap';

function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export const DECISION_FORMAT: ShardFormat<Decision> = {
  keyPrefix: 'decisions',
  shardCount: 256,

  encodeEntry(assetId, { choice, monthKey, decidedAt, fingerprint, missingSince }) {
    return [assetId, choice, monthKey, decidedAt, fingerprint, missingSince];
  },

  // A launch runs this once for each decision, so it checks the fields directly instead of through a schema.
  decodeEntry(storedEntry) {
    if (!Array.isArray(storedEntry)) return null;
    const [assetId, choice, monthKey, decidedAt, fingerprint, missingSince] = storedEntry as unknown[];
    const isValid =
      typeof assetId === 'string' &&
      (choice === 'keep' || choice === 'aside') &&
      typeof monthKey === 'string' &&
      isFiniteNumber(decidedAt) &&
      (fingerprint === null || typeof fingerprint === 'string') &&
      (missingSince === null || isFiniteNumber(missingSince));
    return isValid ? [assetId, { choice, monthKey, decidedAt, fingerprint, missingSince }] : null;
  },
};
