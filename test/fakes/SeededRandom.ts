import { hashString } from '@/utils/hash';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer pseudorandom generator. Equal seeds give equal sequences. */
export class SeededRandom {
  private state: number;

  constructor(seed: number | string) {
    this.state = (hashString(String(seed)) % (MODULUS - 1)) + 1;
  }

  /** Uniform between `min` and `max`, both exclusive. */
  getFloat(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (this.state / MODULUS) * (max - min);
  }

  /** Uniform between `min` and `max`, both inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getFloat(min, max + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFloat() < probability;
  }

  /** A long-tailed positive value; `sigma` is the standard deviation of its logarithm. */
  getLogNormal(median: number, sigma: number): number {
    const standardNormal = Math.sqrt(-2 * Math.log(this.getFloat())) * Math.cos(this.getFloat(0, 2 * Math.PI));
    return median * Math.exp(sigma * standardNormal);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
