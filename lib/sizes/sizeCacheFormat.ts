import type { CacheValueFormat } from '@/lib/persistence/cacheFileFormat';

/** Stored for an asset whose size the system does not report, so that it is not requested on every launch. */
const UNKNOWN_BYTE_COUNT = -1;

export const SIZE_CACHE_FORMAT: CacheValueFormat<number | null> = {
  version: 1,
  valueByteCount: Float64Array.BYTES_PER_ELEMENT,

  encodeValue(byteCount) {
    const bytes = new Uint8Array(Float64Array.BYTES_PER_ELEMENT);
    new DataView(bytes.buffer).setFloat64(0, byteCount ?? UNKNOWN_BYTE_COUNT);
    return bytes;
  },

  decodeValue(file, byteOffset) {
    const byteCount = file.getFloat64(byteOffset);
    if (!Number.isSafeInteger(byteCount)) throw new Error(`Cached byteCount ${byteCount} is not an integer`);
    return byteCount < 0 ? null : byteCount;
  },
};
