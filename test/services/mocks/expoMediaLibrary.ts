import { randomUUID } from 'node:crypto';
import { posix as path } from 'node:path';
import type { AssetMetadata as AssetRow, MediaLibraryAssetsChangeEvent } from 'expo-media-library';
import { Platform } from 'react-native';
import { writeFile } from './expoFileSystem';
import { downloadAsset, fakeDevice, getAsset, LIBRARY_PATH, queryAssets, TEMPORARY_PATH } from './fakeDevice';

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const AssetUriVersion = { CURRENT: 'current' };
export const MediaSubtype = { LIVE_PHOTO: 'livePhoto', SCREENSHOT: 'screenshot', SCREEN_RECORDING: 'screenRecording' };
export const MediaType = { AUDIO: 'audio', IMAGE: 'image', UNKNOWN: 'unknown', VIDEO: 'video' };
export const PermissionStatus = { DENIED: 'denied', GRANTED: 'granted', UNDETERMINED: 'undetermined' };

const SLOW_MOTION_EXPORT_PATH = `${TEMPORARY_PATH}/MediaLibraryUriExtractorDirectory`;

function assertIos(methodName: string): void {
  if (Platform.OS !== 'ios') throw new Error(`${methodName} is only available on iOS`);
}

export async function getPermissionsAsync(_isWriteOnly?: boolean, mediaTypes = ['photo', 'video', 'audio']) {
  const { accessState, canAskAgain } = fakeDevice;
  const isAudioRefused = Platform.OS === 'android' && mediaTypes.includes('audio');
  if (accessState === 'full') return { status: 'granted', granted: true, accessPrivileges: 'all', canAskAgain };
  if (accessState === 'limited' && !isAudioRefused) {
    return { status: 'granted', granted: true, accessPrivileges: 'limited', canAskAgain };
  }
  const status = accessState === 'notDetermined' ? 'undetermined' : 'denied';
  return { status, granted: false, accessPrivileges: 'none', canAskAgain };
}

export async function requestPermissionsAsync(isWriteOnly?: boolean, mediaTypes?: string[]) {
  fakeDevice.accessState = fakeDevice.accessPromptResult;
  return getPermissionsAsync(isWriteOnly, mediaTypes);
}

export const presentPermissionsPicker = jest.fn(async () => {});

export function addListener(listener: (event: MediaLibraryAssetsChangeEvent) => void) {
  fakeDevice.changeListeners.add(listener);
  return { remove: () => fakeDevice.changeListeners.delete(listener) };
}

class FakeAssetHandle {
  constructor(readonly id: string) {
    fakeDevice.nativeCallCount += 1;
  }

  getCreationTime = async () => getAsset(this.id).creationTime;
  getDuration = async () => getAsset(this.id).duration;
  getFavorite = async () => getAsset(this.id).isFavorite;
  getFilename = async () => getAsset(this.id).filename;
  getMediaType = async () => getAsset(this.id).mediaType;
  getModificationTime = async () => getAsset(this.id).modificationTime;

  async getShape() {
    const { width, height } = getAsset(this.id);
    return width && height ? { width, height } : null;
  }

  async getMediaSubtypes() {
    assertIos('getMediaSubtypes');
    return getAsset(this.id).mediaSubtypes ?? [];
  }

  async getIsInCloud() {
    assertIos('getIsInCloud');
    return getAsset(this.id).isInCloud;
  }

  async setFavorite(isFavorite: boolean) {
    getAsset(this.id).isFavorite = isFavorite;
  }

  /** Returns a file of the user's library, except that each call exports a slow-motion video to a new file. */
  async getUri() {
    const asset = downloadAsset(this.id);
    if (asset.isSlowMotion) {
      fakeDevice.directoryPaths.add(SLOW_MOTION_EXPORT_PATH);
      return writeFile(`${SLOW_MOTION_EXPORT_PATH}/slowMoVideo-${randomUUID()}.mov`, 'slow motion');
    }
    return asset.editedExtension
      ? writeFile(`${LIBRARY_PATH}/FullSizeRender${asset.editedExtension}`, 'edited')
      : writeFile(`${LIBRARY_PATH}/Original${path.extname(asset.filename ?? '')}`, 'original');
  }

  /** Writes a new temporary file on each call. */
  async getLivePhotoVideoUri() {
    assertIos('getLivePhotoVideoUri');
    const isLivePhoto = downloadAsset(this.id).mediaSubtypes?.some((subtype) => subtype === 'livePhoto');
    return isLivePhoto ? writeFile(`${TEMPORARY_PATH}/${randomUUID().toUpperCase()}.MOV`, 'motion') : null;
  }
}

class FakeQuery {
  private readonly steps: ((rows: AssetRow[]) => AssetRow[])[] = [];

  constructor() {
    fakeDevice.nativeCallCount += 1;
  }

  within(field: 'mediaType', values: string[]) {
    return this.addStep((rows) => rows.filter((row) => values.includes(row[field])));
  }

  orderBy({ key, ascending = true }: { key: 'creationTime'; ascending?: boolean }) {
    const direction = ascending ? 1 : -1;
    return this.addStep((rows) => rows.sort((left, right) => direction * ((left[key] ?? 0) - (right[key] ?? 0))));
  }

  limit(rowCount: number) {
    return this.addStep((rows) => rows.slice(0, rowCount));
  }

  async exeForMetadata() {
    return this.steps.reduce<AssetRow[]>((rows, applyStep) => applyStep(rows), queryAssets());
  }

  private addStep(step: (rows: AssetRow[]) => AssetRow[]) {
    fakeDevice.nativeCallCount += 1;
    this.steps.push(step);
    return this;
  }
}

export { FakeAssetHandle as Asset, FakeQuery as Query };
