import type { DevicePlatform } from '@/types/services.types';
import type { FakeAsset } from './createFakeAsset';
import { SeededRandom } from './SeededRandom';

type AssetIdentity = Pick<FakeAsset, 'id' | 'fileName' | 'fingerprint'>;
type Capture = Pick<FakeAsset, 'mediaType' | 'isScreenCapture' | 'creationTime'>;

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

function createIosIdentity(serialNumber: number, { mediaType, isScreenCapture }: Capture): AssetIdentity {
  const random = new SeededRandom(serialNumber);
  const randomGroups = [8, 4, 4, 4].map((length) => formatHex(random.getInteger(0, 16 ** length - 1), length));
  const photoExtension = isScreenCapture ? 'PNG' : 'HEIC';
  const extension = mediaType === 'video' ? 'MOV' : photoExtension;
  return {
    id: `ph://${randomGroups.join('-')}-${formatHex(serialNumber, 12)}/L0/001`,
    fileName: `IMG_${String(serialNumber % 10_000).padStart(4, '0')}.${extension}`,
    fingerprint: null,
  };
}

function createAndroidFileName({ mediaType, isScreenCapture, creationTime }: Capture): string {
  const digits = new Date(creationTime ?? 0).toISOString().replace(/\D/g, '');
  const timestamp = `${digits.slice(0, 8)}_${digits.slice(8)}`;
  if (mediaType === 'video') return isScreenCapture ? `screen-${timestamp}.mp4` : `VID_${timestamp}.mp4`;
  return isScreenCapture ? `Screenshot_${timestamp}.png` : `IMG_${timestamp}.jpg`;
}

function createAndroidIdentity(serialNumber: number, capture: Capture): AssetIdentity {
  const fileName = createAndroidFileName(capture);
  return {
    id: `content://media/external/${capture.mediaType === 'video' ? 'video' : 'images'}/media/${serialNumber}`,
    fileName,
    fingerprint: `${fileName}|${capture.creationTime ?? ''}`,
  };
}

/** An id, file name and fingerprint in the platform's format. Each `serialNumber` gives a different id. */
export function createAssetIdentity(platform: DevicePlatform, serialNumber: number, capture: Capture): AssetIdentity {
  return platform === 'ios' ? createIosIdentity(serialNumber, capture) : createAndroidIdentity(serialNumber, capture);
}
