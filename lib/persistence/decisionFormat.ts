import type { Decision } from '@/types/decision.types';
import type { ShardFormat } from './ShardedMap';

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
      typeof decidedAt === 'number' &&
      (fingerprint === null || typeof fingerprint === 'string') &&
      (missingSince === null || typeof missingSince === 'number');
    return isValid ? [assetId, { choice, monthKey, decidedAt, fingerprint, missingSince }] : null;
  },
};
