import { TRASH_RETENTION_MS } from '@/constants/limits';
import type { AccessState, LibraryAccess, LibraryChange } from '@/types/media.types';
import type { DevicePlatform } from '@/types/services.types';
import type { FakeAsset } from './createFakeAsset';
import { FakeEventEmitter } from './FakeEventEmitter';

export interface FakeTrashEntry {
  asset: FakeAsset;
  expiresAt: number;
}

function getSortTime(asset: FakeAsset): number {
  return asset.creationTime ?? Number.MIN_SAFE_INTEGER;
}

/**
 * The system library that the fake services share. A test calls its methods to act as the user does in another app.
 * They emit the change events that the platform emits.
 */
export class FakePhotoLibrary {
  readonly platform: DevicePlatform;
  access: LibraryAccess = { state: 'full', canAskAgain: false };
  /** The assets outside the trash by id, newest first. */
  assets = new Map<string, FakeAsset>();
  /** Android's system trash or iOS's Recently Deleted, by asset id. */
  trash = new Map<string, FakeTrashEntry>();
  /** The assets that are accessible under limited access. */
  selectedAssetIds = new Set<string>();
  readonly changes = new FakeEventEmitter<LibraryChange>();
  /** When false, changes emit no event, as while the app is suspended. */
  emitsChanges = true;
  /** Runs after every mutating method, whether or not the platform emits an event for it. */
  onMutation: (() => void) | null = null;

  constructor(platform: DevicePlatform) {
    this.platform = platform;
  }

  /** Changes access as the system settings do, without an event. */
  setAccess(state: AccessState, canAskAgain = state === 'notDetermined'): void {
    this.access = { state, canAskAgain };
    this.reportMutation(null);
  }

  /** Android emits no event for a changed selection. */
  setSelection(assetIds: string[]): void {
    this.selectedAssetIds = new Set(assetIds);
    this.reportMutation(this.platform === 'ios' ? { kind: 'structural' } : null);
  }

  findAccessibleAsset(assetId: string): FakeAsset | undefined {
    return this.isAccessible(assetId) ? this.assets.get(assetId) : undefined;
  }

  getAccessibleAsset(assetId: string): FakeAsset {
    const asset = this.findAccessibleAsset(assetId);
    if (!asset) throw new Error(`Asset ${assetId} is missing or not accessible`);
    return asset;
  }

  listAccessibleAssets(limit = Infinity): FakeAsset[] {
    const accessibleAssets: FakeAsset[] = [];
    for (const asset of this.assets.values()) {
      if (accessibleAssets.length >= limit) break;
      if (this.isAccessible(asset.id)) accessibleAssets.push(asset);
    }
    return accessibleAssets;
  }

  /** The disk space that originals use, including those in the trash. */
  getLocalByteCount(): number {
    const trashedAssets = [...this.trash.values()].map((entry) => entry.asset);
    return [...this.assets.values(), ...trashedAssets]
      .filter((asset) => !asset.isInCloud)
      .reduce((total, asset) => total + (asset.byteCount ?? 0), 0);
  }

  /** An asset with an existing id replaces the old one. */
  addAssets(newAssets: FakeAsset[]): void {
    for (const asset of newAssets) this.assets.set(asset.id, asset);
    const sortedAssets = [...this.assets.values()].sort((left, right) => getSortTime(right) - getSortTime(left));
    this.assets = new Map(sortedAssets.map((asset) => [asset.id, asset]));
    this.reportMutation({ kind: 'structural' });
  }

  /** Android emits no event for an edit or a favorite. */
  updateAsset(assetId: string, changedFields: Partial<Omit<FakeAsset, 'id'>>): void {
    const asset = this.assets.get(assetId);
    if (!asset) throw new Error(`Asset ${assetId} is not in the library`);
    this.assets.set(assetId, { ...asset, ...changedFields });
    this.reportMutation(this.platform === 'ios' ? { kind: 'update', assetIds: [assetId] } : null);
  }

  moveToTrash(assetIds: string[]): void {
    const expiresAt = Date.now() + TRASH_RETENTION_MS;
    for (const assetId of assetIds) {
      const asset = this.assets.get(assetId);
      if (asset) this.trash.set(assetId, { asset, expiresAt });
      this.assets.delete(assetId);
    }
    this.reportMutation({ kind: 'structural' });
  }

  restoreFromTrash(assetIds: string[]): void {
    const restoredAssets = assetIds.flatMap((assetId) => this.trash.get(assetId)?.asset ?? []);
    for (const assetId of assetIds) this.trash.delete(assetId);
    this.addAssets(restoredAssets);
  }

  /** Removes assets permanently, whether or not they are in the trash. */
  removeAssets(assetIds: string[]): void {
    for (const assetId of assetIds) {
      this.assets.delete(assetId);
      this.trash.delete(assetId);
    }
    this.reportMutation({ kind: 'structural' });
  }

  private isAccessible(assetId: string): boolean {
    const { state } = this.access;
    return state === 'full' || (state === 'limited' && this.selectedAssetIds.has(assetId));
  }

  private reportMutation(change: LibraryChange | null): void {
    this.onMutation?.();
    if (change && this.emitsChanges) this.changes.emitEvent(change);
  }
}
