import { FEATURE_FIELDS, readInteger } from './featureFormat';
import { LAYOUT_ROW_COUNT, readLayoutRows } from './layoutHash';
import type { ImageFeatures } from './similarity.types';

const KEYS_PER_PHOTO = LAYOUT_ROW_COUNT + 1;
const BUCKET_INDEX_BIT_COUNT = 20;
const FIBONACCI_HASH_MULTIPLIER = 0x9e3779b1;
const INITIAL_NODE_CAPACITY = 1024;
const NO_NODE = -1;
/** Bounds the cost of a key that many photos share, such as a row of plain sky or one app's toolbar. */
const MAX_NODES_PER_LOOKUP = 8;

/** Recompression flips a few bits of the layout hash but leaves some of its rows intact, so each row is a key. */
function getKeys(features: ImageFeatures): number[] {
  const keys = readLayoutRows(features);
  keys.push(readInteger(features, FEATURE_FIELDS.checksum));
  return keys.map((key, position) => Math.imul(key ^ (position << 28), FIBONACCI_HASH_MULTIPLIER));
}

function getBucket(key: number): number {
  return key >>> (32 - BUCKET_INDEX_BIT_COUNT);
}

function doubleCapacity(values: Int32Array): Int32Array {
  const grownValues = new Int32Array(values.length * 2);
  grownValues.set(values);
  return grownValues;
}

/**
 * Finds the photos that may be copies of a photo, in constant time.
 * A chained hash table in typed arrays, because 100,000 photos would put 1.6 million entries in a Map.
 */
export class CopyIndex<Value> {
  /** The nodes of `values[n]` start at index `n * KEYS_PER_PHOTO`. */
  private readonly values: Value[] = [];
  private readonly bucketHeads = new Int32Array(1 << BUCKET_INDEX_BIT_COUNT).fill(NO_NODE);
  private nodeKeys: Int32Array = new Int32Array(INITIAL_NODE_CAPACITY);
  private nextNodes: Int32Array = new Int32Array(INITIAL_NODE_CAPACITY);

  addValue(features: ImageFeatures, value: Value): void {
    let node = this.values.length * KEYS_PER_PHOTO;
    if (node + KEYS_PER_PHOTO > this.nodeKeys.length) {
      this.nodeKeys = doubleCapacity(this.nodeKeys);
      this.nextNodes = doubleCapacity(this.nextNodes);
    }
    this.values.push(value);
    for (const key of getKeys(features)) {
      const bucket = getBucket(key);
      this.nodeKeys[node] = key;
      this.nextNodes[node] = this.bucketHeads[bucket];
      this.bucketHeads[bucket] = node;
      node++;
    }
  }

  /** Returns the values whose features share a key with `features`. */
  findCandidates(features: ImageFeatures): Set<Value> {
    const candidates = new Set<Value>();
    for (const key of getKeys(features)) {
      let node = this.bucketHeads[getBucket(key)];
      for (let nodeCount = 0; node !== NO_NODE && nodeCount < MAX_NODES_PER_LOOKUP; nodeCount++) {
        if (this.nodeKeys[node] === key) candidates.add(this.values[Math.floor(node / KEYS_PER_PHOTO)]);
        node = this.nextNodes[node];
      }
    }
    return candidates;
  }
}
