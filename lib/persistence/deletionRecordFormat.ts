import * as v from 'valibot';
import type { DeletionRecord } from '@/types/deletion.types';
import type { ShardFormat } from './ShardedMap';

const finiteNumberSchema = v.pipe(v.number(), v.finite());
const countSchema = v.pipe(finiteNumberSchema, v.minValue(0));

const storedEntrySchema = v.tuple([
  v.string(),
  v.object({
    status: v.picklist(['pending', 'completed']),
    deletedAt: finiteNumberSchema,
    accessState: v.picklist(['notDetermined', 'denied', 'restricted', 'limited', 'full']),
    assets: v.array(
      v.object({ assetId: v.string(), fingerprint: v.nullable(v.string()), byteCount: v.nullable(countSchema) }),
    ),
    expiredTotal: v.nullable(v.object({ itemCount: countSchema, byteCount: countSchema, unknownCount: countSchema })),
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
