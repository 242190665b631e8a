/** A cache file is its fixed-size values, then a JSON index, then the byte length of that index as a uint32. */
const TRAILER_BYTE_COUNT = 4;

export interface CacheValueFormat<Value> {
  /** Files written with another version are discarded. */
  version: number;
  valueByteCount: number;
  encodeValue(value: Value): Uint8Array;
  decodeValue(file: DataView, byteOffset: number): Value;
}

export interface CacheEntry<Value> {
  assetId: string;
  /** `fingerprint` and `modificationTime` are those of the asset when `value` was read. */
  fingerprint: string | null;
  modificationTime: number | null;
  value: Value;
}

interface CacheFileIndex {
  version: number;
  /** Stored once, because most of an Android id is the URI of its table. */
  idPrefix: string;
  idSuffixes: string[];
  fingerprints: (string | null)[];
  modificationTimes: (number | null)[];
}

function getCommonPrefix(texts: string[]): string {
  let prefix = texts.at(0) ?? '';
  for (const text of texts) {
    while (!text.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix;
}

export function encodeCacheFile<Value>(entries: CacheEntry<Value>[], format: CacheValueFormat<Value>): Uint8Array {
  const idPrefix = getCommonPrefix(entries.map((entry) => entry.assetId));
  const fileIndex: CacheFileIndex = {
    version: format.version,
    idPrefix,
    idSuffixes: entries.map((entry) => entry.assetId.slice(idPrefix.length)),
    fingerprints: entries.map((entry) => entry.fingerprint),
    modificationTimes: entries.map((entry) => entry.modificationTime),
  };
  const indexBytes = new TextEncoder().encode(JSON.stringify(fileIndex));
  const indexOffset = entries.length * format.valueByteCount;
  const bytes = new Uint8Array(indexOffset + indexBytes.length + TRAILER_BYTE_COUNT);
  entries.forEach((entry, index) => bytes.set(format.encodeValue(entry.value), index * format.valueByteCount));
  bytes.set(indexBytes, indexOffset);
  new DataView(bytes.buffer).setUint32(bytes.length - TRAILER_BYTE_COUNT, indexBytes.length);
  return bytes;
}

/** Throws if `bytes` is truncated, malformed or of another version. */
export function decodeCacheFile<Value>(bytes: Uint8Array, format: CacheValueFormat<Value>): CacheEntry<Value>[] {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const trailerOffset = bytes.length - TRAILER_BYTE_COUNT;
  const indexOffset = trailerOffset - file.getUint32(trailerOffset);
  const indexText = new TextDecoder().decode(bytes.subarray(indexOffset, trailerOffset));
  const { version, idPrefix, idSuffixes, fingerprints, modificationTimes } = JSON.parse(indexText) as CacheFileIndex;
  if (version !== format.version || indexOffset !== idSuffixes.length * format.valueByteCount) {
    throw new Error(`Cache file of version ${version} and ${bytes.length} bytes is not in format ${format.version}`);
  }
  return idSuffixes.map((idSuffix, index) => ({
    assetId: idPrefix + idSuffix,
    fingerprint: fingerprints[index],
    modificationTime: modificationTimes[index],
    value: format.decodeValue(file, index * format.valueByteCount),
  }));
}
