import assert from 'node:assert/strict';
import { DELETION_BATCH_SIZE } from '@/constants/limits';
import type { DeletionResult } from '@/lib/deletion/deleteInBatches';
import type { Stores } from '@/stores/createStores';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { MediaItem } from '@/types/media.types';
import type { PromptResult } from '@/types/services.types';
import { getFileKey, type DecisionModel } from './DecisionModel';
import type { DeviceModel } from './DeviceModel';
import type { DeletionOperation, TrashOperation } from './scenario.types';
import { selectByMask } from './selection';

/** Runs deletions and trash actions, and checks every call that can remove an asset from the device. */
export class DeletionDriver {
  /** Collected instead of thrown, because the app handles the errors of a service call. */
  readonly violations: string[] = [];

  private requestedKeys: string[] = [];
  private trashedAssets: FakeAsset[] = [];
  private isCancelled = false;
  private hasWriteFailed = () => false;

  constructor(
    private readonly device: DeviceModel,
    private readonly model: DecisionModel,
  ) {
    const { mediaLibrary, trash } = device.services;
    const trashAssets = mediaLibrary.trashAssets.bind(mediaLibrary);
    mediaLibrary.trashAssets = (assetIds) => this.checkTrashCall(assetIds, trashAssets);
    if (trash) trash.deletePrompt.handler = (assetIds) => this.checkPermanentDeletion(assetIds);
  }

  /** An injected failure may replace the answer of a prompt, in which case the app never sees the cancel. */
  handleInjectedFailure(): void {
    this.isCancelled = false;
  }

  async runDeletion(stores: Stores, items: MediaItem[], operation: DeletionOperation): Promise<void> {
    const { mediaLibrary } = this.device.services;
    mediaLibrary.deletePrompt.queuedAnswers = [...operation.promptAnswers];
    mediaLibrary.retainedAssetIds = new Set(selectByMask(items, operation.retainedMask).map((item) => item.id));
    const { status, failedItems } = await this.deleteItems(stores, items, 'standard');
    if (status === 'failed' && operation.retriesInSmallerBatches)
      await this.deleteItems(stores, failedItems, 'smaller');
  }

  async runTrashAction({ trashStore }: Stores, { action, assetMask }: TrashOperation): Promise<void> {
    const { assets, trash } = this.device.library;
    const trashedAssets = [...trash.values()].map((entry) => entry.asset);
    const requestedAssets = selectByMask([...trashedAssets, ...assets.values()], assetMask);
    this.requestedKeys = action === 'deletePermanently' ? requestedAssets.map(getFileKey) : [];

    const assetIds = requestedAssets.map((asset) => asset.id);
    const [outcome] = await Promise.allSettled([trashStore.getState().applyTrashAction(action, assetIds)]);
    if (outcome.status === 'rejected') return assert.match(String(outcome.reason), /Injected failure/);
    for (const { id } of outcome.value.changedAssets) {
      assert.ok(assetIds.includes(id), `${action} reports ${id}, which was not requested`);
    }
  }

  private async deleteItems(
    { deletionStore, persistenceStore, storage }: Stores,
    items: MediaItem[],
    batching: 'standard' | 'smaller',
  ): Promise<DeletionResult> {
    const { library, unobservedIds } = this.device;
    const observedIds = items.map((item) => item.id).filter((id) => !unobservedIds.has(id));
    for (const id of observedIds) unobservedIds.add(id);
    this.requestedKeys = items.map(getFileKey);
    this.trashedAssets = [];
    this.isCancelled = false;
    this.hasWriteFailed = () => persistenceStore.getState().hasWriteFailed;

    const result = await deletionStore.getState().deleteItems(items, batching);
    assert.ok(result, 'deleteItems was refused although no deletion was running');
    assert.ok(result.removedCount <= this.trashedAssets.length, `removedCount ${result.removedCount} is too high`);
    if (result.status === 'aborted' || result.status === 'unverified') return result;

    // An asset that is restored before its batch is verified counts as failed, and a retry can trash it again.
    const removedAssets = [...new Set(this.trashedAssets)].filter((asset) => !library.assets.has(asset.id));
    assert.ok(result.removedCount >= removedAssets.length, `removedCount ${result.removedCount} is too low`);
    const undoIds = this.model.undoStack.flat().map((file) => file.id);
    for (const asset of removedAssets) {
      assert.ok(!undoIds.includes(asset.id), `Undo refers to the deleted asset ${asset.id}`);
      this.model.setChoice(asset, null);
    }

    await storage.flushWrites();
    const isAnyRestored = removedAssets.length < this.trashedAssets.length;
    if (!isAnyRestored && !persistenceStore.getState().hasWriteFailed) {
      for (const id of observedIds) unobservedIds.delete(id);
    }
    return result;
  }

  private async checkTrashCall(
    assetIds: string[],
    trashAssets: (assetIds: string[]) => Promise<PromptResult>,
  ): Promise<PromptResult> {
    const { library, deletedAssets, unrecordedKeys } = this.device;
    const assets = assetIds.flatMap((id) => library.assets.get(id) ?? []);
    this.checkCondition(!this.isCancelled, 'A prompt followed a cancelled one');
    this.checkCondition(assets.length === assetIds.length, `A prompt has a stale id among ${assetIds.join()}`);
    this.checkCondition(assets.length > 0 && assets.length <= DELETION_BATCH_SIZE, `A prompt has ${assets.length} ids`);
    for (const asset of assets) {
      this.checkCondition(this.model.getChoice(asset) === 'aside', `${asset.id} is in a prompt but not aside`);
      this.checkCondition(
        this.requestedKeys.includes(getFileKey(asset)),
        `${asset.id} is in a prompt but not selected`,
      );
    }

    const isRecordSaved = !this.hasWriteFailed();
    const result = await trashAssets(assetIds);
    this.isCancelled = result === 'cancelled';
    for (const asset of assets.filter(({ id }) => library.trash.has(id))) {
      this.trashedAssets.push(asset);
      deletedAssets.set(getFileKey(asset), asset);
      if (!isRecordSaved) unrecordedKeys.add(getFileKey(asset));
    }
    return result;
  }

  private checkPermanentDeletion(assetIds: string[]): PromptResult {
    for (const id of assetIds) {
      const asset = this.device.library.trash.get(id)?.asset;
      const fileKey = asset ? getFileKey(asset) : 'not in the trash';
      this.checkCondition(this.device.deletedAssets.has(fileKey), `${id} is deleted permanently but is not the app's`);
      this.checkCondition(this.requestedKeys.includes(fileKey), `${id} is deleted permanently but was not selected`);
    }
    return 'confirmed';
  }

  private checkCondition(isSatisfied: boolean, violation: string): void {
    if (!isSatisfied) this.violations.push(violation);
  }
}
