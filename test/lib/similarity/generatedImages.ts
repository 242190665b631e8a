import sharp from 'sharp';
import { SeededRandom } from '@/test/fakes/SeededRandom';

export const SCENE_WIDTH = 480;
const SCENE_HEIGHT = 360;
const PANORAMA_WIDTH = 4 * SCENE_WIDTH;

function renderSvg(width: number, height: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

/** Translucent discs, large to small, whose hue changes from the left end of the panorama to the right end. */
function drawPanorama(seed: string): string {
  const random = new SeededRandom(seed);
  const startHue = random.getInteger(0, 359);
  const discs = Array.from({ length: 2500 }, (_value, index) => {
    const x = random.getInteger(0, PANORAMA_WIDTH);
    const hue = Math.round(startHue + (300 * x) / PANORAMA_WIDTH + random.getFloat(0, 40)) % 360;
    const fill = `hsl(${hue}, 45%, ${random.getInteger(5, 90)}%)`;
    const radius = index < 500 ? random.getInteger(20, 70) : random.getInteger(3, 16);
    return `<circle cx="${x}" cy="${random.getInteger(0, SCENE_HEIGHT)}" r="${radius}" fill="${fill}" fill-opacity="0.6"/>`;
  });
  return drawRectangle(0, 0, PANORAMA_WIDTH, SCENE_HEIGHT, 'gray') + discs.join('');
}

function drawPerson(x: number): string {
  const buttons = [185, 205, 225].map((y) => `<circle cx="${x}" cy="${y}" r="5" fill="white"/>`);
  return `<circle cx="${x}" cy="150" r="20" fill="tan"/><ellipse cx="${x}" cy="215" rx="30" ry="48" fill="navy"/>${buttons.join('')}`;
}

interface SceneOptions {
  /** How far the camera has moved to the right, in pixels; at most 3 × `SCENE_WIDTH`. */
  panX?: number;
  personX?: number;
  hasBlurredBackground?: boolean;
}

export async function renderScene(seed: string, options: SceneOptions = {}): Promise<Buffer> {
  const { panX = 0, personX, hasBlurredBackground = false } = options;
  const view = await renderSvg(
    SCENE_WIDTH,
    SCENE_HEIGHT,
    `<g transform="translate(${-panX})">${drawPanorama(seed)}</g>`,
  );
  const background = hasBlurredBackground ? await applyDefocus(view, 6) : view;
  if (personX === undefined) return background;
  const person = await renderSvg(SCENE_WIDTH, SCENE_HEIGHT, drawPerson(personX));
  return sharp(background)
    .composite([{ input: person }])
    .toBuffer();
}

/** Joins the left half of one scene to the right half of another. */
export async function spliceScenes(leftScene: Buffer, rightScene: Buffer): Promise<Buffer> {
  const leftHalf = await sharp(leftScene)
    .extract({ left: 0, top: 0, width: SCENE_WIDTH / 2, height: SCENE_HEIGHT })
    .toBuffer();
  return sharp(rightScene)
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .toBuffer();
}

/** Draws strokes in place of glyphs, so that the result does not depend on the installed fonts. */
function drawTextLine(random: SeededRandom, startX: number, baselineY: number, width: number, fill: string): string {
  const strokes: string[] = [];
  for (let x = startX; x < startX + width; x += random.getBoolean(0.15) ? 12 : 5) {
    const height = random.getInteger(5, 10);
    strokes.push(drawRectangle(x, baselineY - height, 2, height, fill));
  }
  return strokes.join('');
}

function drawPage(seed: string, paperFill: string): string {
  const random = new SeededRandom(seed);
  const lines = Array.from({ length: 30 }, (_value, index) => drawTextLine(random, 50, 70 + index * 18, 380, '#222'));
  return drawRectangle(0, 0, 480, 660, paperFill) + lines.join('');
}

export function renderScannedPage(seed: string): Promise<Buffer> {
  return renderSvg(480, 660, drawPage(seed, 'white'));
}

/** An unevenly lit page, slightly rotated, on a desk. */
export function renderPhotographedPage(seed: string): Promise<Buffer> {
  const lighting =
    '<linearGradient id="paper" y2="1"><stop stop-color="#e8e2d0"/><stop offset="1" stop-color="#9a9280"/></linearGradient>';
  const page = `<g transform="translate(30 15) rotate(1.5)">${drawPage(seed, 'url(#paper)')}</g>`;
  return renderSvg(525, 700, lighting + drawRectangle(0, 0, 525, 700, '#6b4a2b') + page);
}

/** A list screen. `seed` determines its text, and `badgeWidth` the size of one mark as small as a digit. */
export function renderScreenshot(seed: string, { isDark = false, badgeWidth = 4 } = {}): Promise<Buffer> {
  const random = new SeededRandom(seed);
  const [backgroundFill, textFill] = isDark ? ['black', 'white'] : ['white', 'black'];
  const rows = Array.from({ length: 10 }, (_value, index) => {
    const y = 130 + index * 64;
    const avatar = `<circle cx="40" cy="${y}" r="20" fill="hsl(${index * 36}, 60%, 55%)"/>`;
    return avatar + drawTextLine(random, 76, y - 4, 120, textFill) + drawTextLine(random, 76, y + 16, 260, textFill);
  });
  const frame = drawRectangle(0, 0, 390, 844, backgroundFill) + drawRectangle(0, 0, 390, 80, 'teal');
  return renderSvg(390, 844, frame + rows.join('') + drawRectangle(360, 120, badgeWidth, 8, textFill));
}

export function renderGradient(topColor: string, bottomColor: string): Promise<Buffer> {
  const gradient = `<linearGradient id="fill" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
  return renderSvg(SCENE_WIDTH, SCENE_HEIGHT, gradient + drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT, 'url(#fill)'));
}

/** Dark parallel stripes against a sky with one soft cloud. A `stripeWidth` of `SCENE_WIDTH` draws a horizon. */
export function renderStripes(stripeWidth: number, gapWidth: number, angleDegrees: number): Promise<Buffer> {
  const cloud =
    '<radialGradient id="cloud"><stop stop-color="white"/><stop offset="1" stop-color="skyblue"/></radialGradient>' +
    '<ellipse cx="330" cy="70" rx="90" ry="50" fill="url(#cloud)"/>';
  const stripes: string[] = [];
  for (let y = -2 * SCENE_WIDTH; y < SCENE_WIDTH; y += stripeWidth + gapWidth) {
    stripes.push(drawRectangle(-SCENE_WIDTH, y, 2 * SCENE_WIDTH, stripeWidth, '#333'));
  }
  const transform = `translate(${SCENE_WIDTH / 2} ${SCENE_HEIGHT / 2}) rotate(${angleDegrees})`;
  const sky = drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT, 'skyblue') + cloud;
  return renderSvg(SCENE_WIDTH, SCENE_HEIGHT, `${sky}<g transform="${transform}">${stripes.join('')}</g>`);
}

export function applyDefocus(image: string | Buffer, sigma: number): Promise<Buffer> {
  return sharp(image).blur(sigma).toBuffer();
}

export function applyHorizontalMotionBlur(image: string | Buffer, length: number): Promise<Buffer> {
  const kernel = [0, 1, 0].flatMap((weight) => Array<number>(length).fill(weight));
  return sharp(image).convolve({ width: length, height: 3, kernel }).toBuffer();
}

/** Re-encodes `image` as a JPEG of quality 60, resized to `width` if that is given. */
export function recompressImage(image: string | Buffer, width?: number): Promise<Buffer> {
  return sharp(image).resize(width).jpeg({ quality: 60 }).toBuffer();
}
