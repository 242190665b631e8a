import { BYTES_PER_COLOR_PIXEL } from './featureFormat';

/** A square of luma values from 0 to 255, in row-major order. */
export interface LumaGrid {
  size: number;
  values: Float32Array;
}

/** Converts `size` × `size` RGBX pixels with the BT.601 weights. */
export function createLumaGrid(color: Uint8Array, size: number): LumaGrid {
  const values = new Float32Array(size * size);
  for (let index = 0; index < size * size; index++) {
    const offset = index * BYTES_PER_COLOR_PIXEL;
    values[index] = 0.299 * color[offset] + 0.587 * color[offset + 1] + 0.114 * color[offset + 2];
  }
  return { size, values };
}

/** Averages each block of 2 × 2 cells. */
export function halveLumaGrid(source: LumaGrid): LumaGrid {
  const { size: sourceSize, values: sourceValues } = source;
  const size = sourceSize / 2;
  const values = new Float32Array(size * size);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const top = 2 * (y * sourceSize + x);
      const bottom = top + sourceSize;
      values[y * size + x] =
        (sourceValues[top] + sourceValues[top + 1] + sourceValues[bottom] + sourceValues[bottom + 1]) / 4;
    }
  }
  return { size, values };
}
