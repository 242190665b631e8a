/** Metro's directory import. In a browser, an image module is an object and a video module is its URL. */
declare const require: {
  context(
    directory: string,
    isRecursive: boolean,
    pattern: RegExp,
  ): { (path: string): string | { uri: string }; keys(): string[] };
};

export interface SampleClip {
  fileName: string;
  /** The photograph that matches the first frame. */
  posterFileName: string;
  durationSec: number;
}

export interface SampleScene {
  fileNames: string[];
  clip?: SampleClip;
}

/** Ordered so that adjacent scenes differ in colour. */
export const SCENES: SampleScene[] = [
  {
    fileNames: ['mountain-path-portrait.jpg', 'mountain-path.jpg'],
    clip: { fileName: 'mountain-path-video.mp4', posterFileName: 'mountain-path.jpg', durationSec: 7 },
  },
  { fileNames: ['dogs-retake-1.jpg', 'dogs.jpg'] },
  { fileNames: ['paint-brushes-portrait.jpg', 'paint-brushes.jpg'] },
  { fileNames: ['autumn-ridge-portrait.jpg', 'autumn-ridge.jpg'] },
  {
    fileNames: ['fig-portrait.jpg', 'fig.jpg'],
    clip: { fileName: 'fig-video.mp4', posterFileName: 'fig-portrait.jpg', durationSec: 3 },
  },
  { fileNames: ['bridge-portrait.jpg', 'bridge.jpg'] },
  {
    fileNames: ['dandelions-portrait.jpg', 'dandelions.jpg'],
    clip: { fileName: 'dandelions-portrait.mp4', posterFileName: 'dandelions-portrait.jpg', durationSec: 2 },
  },
  { fileNames: ['nuthatch-portrait.jpg', 'nuthatch.jpg'] },
  { fileNames: ['living-room.jpg'] },
  { fileNames: ['stream-portrait.jpg', 'stream.jpg'] },
  {
    fileNames: ['sunset-portrait.jpg', 'sunset.jpg'],
    clip: { fileName: 'sunset-video.mp4', posterFileName: 'sunset-portrait.jpg', durationSec: 5 },
  },
  { fileNames: ['dragonfly.jpg'] },
  { fileNames: ['budgie-portrait.jpg', 'budgie.jpg'] },
];

export const CLIPS = SCENES.flatMap((scene) => scene.clip ?? []);
export const LIVE_PHOTO_CLIPS = CLIPS.filter((clip) => clip.durationSec <= 3);
export const SCREENSHOT_FILE_NAMES = ['screenshot-chat.png', 'screenshot-weather.png', 'screenshot-map.png'];

const mediaModules = require.context('../sample-media', false, /\.(jpg|png|mp4)$/);
const imagesByFileName = new Map<string, ImageBitmap>();

export function getSampleUri(fileName: string): string {
  const mediaModule = mediaModules(`./${fileName}`);
  return typeof mediaModule === 'string' ? mediaModule : mediaModule.uri;
}

/** Decodes every image in advance, because `getImageSource` draws from them synchronously. */
export async function loadSampleImages(): Promise<void> {
  const fileNames = mediaModules.keys().map((path) => path.replace('./', ''));
  const imageFileNames = fileNames.filter((fileName) => !fileName.endsWith('.mp4'));
  await Promise.all(
    imageFileNames.map(async (fileName) => {
      const response = await fetch(getSampleUri(fileName));
      imagesByFileName.set(fileName, await createImageBitmap(await response.blob()));
    }),
  );
}

export function getSampleImage(fileName: string): ImageBitmap {
  const image = imagesByFileName.get(fileName);
  if (!image) throw new Error(`Sample image ${fileName} is not loaded`);
  return image;
}

export function isPortrait({ width, height }: { width: number; height: number }): boolean {
  return height > width;
}
