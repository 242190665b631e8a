/** Exports the app's PNG icons from the SVG files in assets/. Usage: npx tsx scripts/export-icons.ts */
import path from 'node:path';
import sharp from 'sharp';

const ICON_SIZE = 1024;
/** Keeps the mark inside Android's safe zone, a centred circle of 66 dp in a layer of 108 dp. */
const ADAPTIVE_ICON_PADDING = 200;

function getAssetPath(fileName: string): string {
  return path.join(__dirname, '..', 'assets', fileName);
}

/** The App Store rejects an icon with an alpha channel. */
async function exportOpaqueIcon(outputFileName: string): Promise<void> {
  await sharp(getAssetPath('icon-background.svg'))
    .composite([{ input: getAssetPath('icon-mark.svg') }])
    .removeAlpha()
    .toFile(getAssetPath(outputFileName));
}

async function exportMark(inputFileName: string, outputFileName: string, padding: number): Promise<void> {
  await sharp(getAssetPath(inputFileName))
    .resize(ICON_SIZE - 2 * padding)
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background: 'transparent' })
    .toFile(getAssetPath(outputFileName));
}

Promise.all([
  exportOpaqueIcon('icon.png'),
  exportMark('icon-mark.svg', 'adaptive-icon.png', ADAPTIVE_ICON_PADDING),
  exportMark('icon-mark-monochrome.svg', 'adaptive-icon-monochrome.png', ADAPTIVE_ICON_PADDING),
  exportMark('icon-mark.svg', 'splash-icon.png', 0),
]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
