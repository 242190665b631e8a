import { PIXEL_BUFFER_SIZES } from './featureFormat';

const IMAGE_SIZE = PIXEL_BUFFER_SIZES.grayscaleSize;
/** Excludes the outermost pixels, which lack a neighbour. */
const INTERIOR_SIZE = IMAGE_SIZE - 2;
/** Coprime with `INTERIOR_SIZE`, so that the samples cover every row and column. */
const SAMPLE_STRIDE = 59;
/** In luma levels across two pixels. A weaker gradient is noise or soft shading, such as a cloud. */
const MIN_EDGE_GRADIENT = 10;

/** Returns the coherence of the structure tensor: 1 if all edges are parallel, 0 if no direction dominates. */
export function measureEdgeCoherence(grayscale: Uint8Array): number {
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (let position = 0; position < INTERIOR_SIZE * INTERIOR_SIZE; position += SAMPLE_STRIDE) {
    const x = position % INTERIOR_SIZE;
    const y = (position - x) / INTERIOR_SIZE;
    const index = (y + 1) * IMAGE_SIZE + x + 1;
    const gradientX = grayscale[index + 1] - grayscale[index - 1];
    const gradientY = grayscale[index + IMAGE_SIZE] - grayscale[index - IMAGE_SIZE];
    if (gradientX * gradientX + gradientY * gradientY < MIN_EDGE_GRADIENT * MIN_EDGE_GRADIENT) continue;
    sumXX += gradientX * gradientX;
    sumYY += gradientY * gradientY;
    sumXY += gradientX * gradientY;
  }
  return sumXX + sumYY === 0 ? 0 : Math.hypot(sumXX - sumYY, 2 * sumXY) / (sumXX + sumYY);
}
