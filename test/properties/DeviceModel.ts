import { MINUTE_MS } from '@/constants/time';
import { createFakeAsset, type FakeAsset } from '@/test/fakes/createFakeAsset';
import { createDevice, PLATFORM } from '@/test/support/device';
import { setTimeZone } from '@/test/support/timeZone';
import type { Choice } from '@/types/decision.types';
import type { DeletionRecord } from '@/types/deletion.types';
import { getFileKey, type ModelDecision } from './DecisionModel';
import type { AssetTemplate, DeviceChange } from './scenario.types';
import { selectByIndex, selectByMask } from './selection';

type StoredDecision = [id: string, choice: Choice, monthKey: string, decidedAt: number, fingerprint: string | null];

const INITIAL_SELECTION_MASK = 0b0101_0101_0101_0101;

export function getRecordedAssets(records: DeletionRecord[]) {
  return records.flatMap((record) => record.assets).map((asset) => ({ ...asset, id: asset.assetId }));
}

/** The fake device, and the truth about what happened on it. */
export class DeviceModel {
  readonly services = createDevice([]);
  readonly library = this.services.library;
  /** By file key, the assets that the app trashed and that nobody has restored since. */
  readonly deletedAssets = new Map<string, FakeAsset>();
  /** The file keys trashed while writes were failing. A kill may lose their deletion record. */
  readonly unrecordedKeys = new Set<string>();
  /** The ids that were out of the library at some time since the app's listing was last current. */
  readonly prunableIds = new Set<string>();
  /**
   * The ids in a deletion or restoration whose outcome the app has not yet seen and saved. If such an asset vanished,
   * nothing could tell whose doing it was, so device changes do not remove, replace or deselect them.
   */
  readonly unobservedIds = new Set<string>();

  private readonly assetIds: string[] = [];
  private fileCount = 0;
  private offsetHours = 0;

  constructor(templates: AssetTemplate[]) {
    setTimeZone('UTC');
    for (const template of templates) this.applyChange({ kind: 'addAsset', template });
    this.applyChange({ kind: 'setSelection', assetMask: INITIAL_SELECTION_MASK });
    this.library.onMutation = () => {
      this.trackMissingAssets();
      this.trackRestoredAssets();
    };
  }

  getMonthKey({ creationTime }: FakeAsset): string {
    if (creationTime === null) return 'undated';
    return new Date(creationTime + this.offsetHours * 60 * MINUTE_MS).toISOString().slice(0, 'YYYY-MM'.length);
  }

  readStoredDecisions(): ModelDecision[] {
    return [...this.services.keyValue.values]
      .filter(([key]) => key.startsWith('decisions.'))
      .flatMap(([, value]) => JSON.parse(value) as StoredDecision[])
      .map(([id, choice, , , fingerprint]) => ({ id, fingerprint, choice }));
  }

  resetPrunableIds(): void {
    this.prunableIds.clear();
    this.trackMissingAssets();
  }

  /** Call once the app has seen the whole library and saved its state, with the records that it then has. */
  markAllObserved(records: DeletionRecord[]): void {
    const recordedKeys = getRecordedAssets(records).map(getFileKey);
    for (const fileKey of this.unrecordedKeys) {
      if (!recordedKeys.includes(fileKey)) this.deletedAssets.delete(fileKey);
    }
    this.unrecordedKeys.clear();
    this.unobservedIds.clear();
  }

  applyChange(change: DeviceChange): void {
    const { library } = this;
    switch (change.kind) {
      case 'addAsset': {
        const id = `id-${this.assetIds.length}`;
        this.assetIds.push(id);
        return library.addAssets([this.createFile(id, change.template)]);
      }
      case 'restoreAsset': {
        const id = selectByIndex([...library.trash.keys()], change.assetIndex);
        return library.restoreFromTrash(id ? [id] : []);
      }
      case 'setAccess':
        return library.setAccess(change.state);
      case 'setSelection': {
        const pinnedIds = [...library.selectedAssetIds].filter((id) => this.unobservedIds.has(id));
        return library.setSelection([...pinnedIds, ...selectByMask(this.assetIds, change.assetMask)]);
      }
      case 'setTimeZone':
        this.offsetHours = change.timeZone.offsetHours;
        return setTimeZone(change.timeZone.name);
      case 'setDiskFull':
        this.services.keyValue.isFull = change.isFull;
        this.services.cache.isFull = change.isFull;
        return;
      default:
        return this.changeAsset(change);
    }
  }

  private changeAsset(change: Extract<DeviceChange, { assetIndex: number }>): void {
    const { library } = this;
    const changeableIds = [...library.assets.keys()].filter((id) => !this.unobservedIds.has(id));
    const id = selectByIndex(changeableIds, change.assetIndex);
    if (!id) return;
    if (change.kind === 'trashAsset') library.moveToTrash([id]);
    if (change.kind === 'removeAsset') library.removeAssets([id]);
    if (change.kind === 'redateAsset') library.updateAsset(id, { creationTime: change.template.creationTime });
    if (change.kind === 'reuseAssetId') library.addAssets([this.createFile(id, change.template)]);
  }

  private createFile(id: string, template: AssetTemplate): FakeAsset {
    this.fileCount++;
    const fingerprint = PLATFORM === 'android' ? `file-${this.fileCount}` : null;
    return createFakeAsset({ ...template, id, fingerprint, modificationTime: 1 });
  }

  private trackMissingAssets(): void {
    for (const id of this.assetIds) {
      if (!this.library.assets.has(id)) this.prunableIds.add(id);
    }
  }

  private trackRestoredAssets(): void {
    for (const asset of this.library.assets.values()) {
      if (this.deletedAssets.delete(getFileKey(asset))) this.unobservedIds.add(asset.id);
    }
  }
}
