import * as v from 'valibot';
import type { DeletionRecord } from '@/types/deletion.types';
import type { ShardFormat } from './ShardedMap';

const storedEntrySchema = v.tuple([
  v.string(),
  v.object({
    status: v.picklist(['pending', 'completed']),
    deletedAt: v.number(),
    accessState: v.picklist(['notDetermined', 'denied', 'restricted', 'limited', 'full']),
    assets: v.array(
      v.object({ assetId: v.string(), fingerprint: v.nullable(v.string()), byteCount: v.nullable(v.number()) }),
    ),
    expiredTotal: v.nullable(v.object({ itemCount: v.number(), byteCount: v.number(), unknownCount: v.number() })),
  }),
]);

export const DELETION_RECORD_FORMAT: ShardFormat<DeletionRecord> = {
  keyPrefix: 'deletions',
  shardCount: 64,

  encodeEntry(recordId, record) {
    return [recordId, record];
  },

  decodeEntry(storedEntry) {
    const result = v.safeParse(storedEntrySchema, storedEntry);
    return result.success ? result.output : null;
  },
};
