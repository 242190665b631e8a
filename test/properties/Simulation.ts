import assert from 'node:assert/strict';
import { WRITE_RETRY_DELAY_MS } from '@/constants/limits';
import { createMediaItem } from '@/lib/library/mediaItems';
import { loadStoredData } from '@/stores/loadStoredData';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import { PLATFORM } from '@/test/support/device';
import { SETTLE_TIME_MS } from '@/test/support/launchStores';
import { DecisionModel } from './DecisionModel';
import { DeletionDriver } from './DeletionDriver';
import { DeviceModel } from './DeviceModel';
import { FakeAppProcess } from './FakeAppProcess';
import { assertDecisions, assertDeck, assertDeletionRecords, assertListing, assertUndoStack } from './invariants';
import type { DeviceChange, Interruption, Operation, Scenario, Step } from './scenario.types';
import { SortingDriver } from './SortingDriver';

/** The changes that alter a listing and that the platform reports with no event. */
const SILENT_CHANGE_KINDS: DeviceChange['kind'][] =
  PLATFORM === 'ios' ? ['setAccess', 'setTimeZone'] : ['setAccess', 'setTimeZone', 'setSelection', 'redateAsset'];

/** Every scenario ends by removing all faults, after which nothing may remain unsaved, pending or stale. */
const RECOVERY_OPERATIONS: Operation[] = [
  { kind: 'changeDevice', change: { kind: 'setDiskFull', isFull: false }, notification: 'none' },
  { kind: 'waitForWriteRetry' },
  { kind: 'changeDevice', change: { kind: 'setAccess', state: 'full' }, notification: 'foreground' },
  { kind: 'relaunch' },
];

/** Runs a scenario on the real stores and on the models, and checks the invariants after each step. */
export class Simulation {
  private readonly model = new DecisionModel();
  private readonly device: DeviceModel;
  private readonly deletion: DeletionDriver;
  private app: { process: FakeAppProcess; sorting: SortingDriver };
  private interruption: Interruption | null = null;
  private checkpointCount = 0;
  /** False while the device may have changed without the app being able to know. */
  private isListingCurrent = false;
  /** True if the current step is a launch or a return to the foreground that no fault disturbed. */
  private isRefreshComplete = false;

  constructor(private readonly scenario: Scenario) {
    this.device = new DeviceModel(scenario.templates);
    this.deletion = new DeletionDriver(this.device, this.model);
    this.app = this.createApp();
  }

  async runScenario(): Promise<void> {
    await this.runStep({ operation: { kind: 'relaunch' }, interruption: null });
    for (const step of this.scenario.steps) await this.runStep(step);
    for (const operation of RECOVERY_OPERATIONS) await this.runStep({ operation, interruption: null });
    assert.ok(this.app.sorting.isReady, 'The app is not usable after all faults were removed');
    assert.deepEqual([...this.device.unobservedIds], []);
  }

  private createApp() {
    const process = new FakeAppProcess(this.device.services, {
      onCheckpoint: () => this.handleCheckpoint(),
      isWriteOrderReversed: this.scenario.isWriteOrderReversed,
    });
    return { process, sorting: new SortingDriver(process.stores, this.model) };
  }

  private async runStep({ operation, interruption }: Step): Promise<void> {
    this.interruption = interruption;
    this.checkpointCount = 0;
    this.isRefreshComplete = false;
    // An interruption during a debounced reload can start a second one.
    const settling = jest.advanceTimersByTimeAsync(
      2 * SETTLE_TIME_MS + (operation.kind === 'waitForWriteRetry' ? WRITE_RETRY_DELAY_MS : 0),
    );
    const completion = this.runOperation(operation).then(() => true);
    const isCompleted = await Promise.race([completion, settling.then(() => false)]).finally(() => settling);

    if (this.app.process.isKilled) return this.runStep({ operation: { kind: 'relaunch' }, interruption: null });
    assert.ok(isCompleted, `The operation "${operation.kind}" did not settle`);
    if (operation.kind === 'waitForWriteRetry' && !interruption && !this.device.services.keyValue.isFull) {
      assert.ok(!this.app.process.stores.persistenceStore.getState().hasWriteFailed, 'The write was not retried');
    }
    this.assertInvariants();
  }

  private async runOperation(operation: Operation): Promise<void> {
    const { sorting, process } = this.app;
    const { stores } = process;
    switch (operation.kind) {
      case 'sort':
        return sorting.applyAction(operation.action);
      case 'delete':
        if (!sorting.isReady) return;
        return this.deletion.runDeletion(stores, sorting.getReviewSelection(operation.review), operation);
      case 'applyTrashAction':
        if (!sorting.isReady) return;
        return this.deletion.runTrashAction(stores, operation);
      case 'changeDevice':
        this.changeDevice(operation.change, operation.notification === 'event');
        if (operation.notification === 'foreground') this.enterForeground();
        return;
      case 'enterForeground':
        return this.enterForeground();
      case 'relaunch':
        return this.relaunchApp();
      case 'retryRead':
        if (stores.persistenceStore.getState().hasReadFailed) void loadStoredData(stores);
        return;
      case 'waitForWriteRetry':
        return;
    }
  }

  private handleCheckpoint(): void {
    if (this.checkpointCount++ !== this.interruption?.checkpointIndex) return;
    const { event } = this.interruption;
    if (event.kind === 'kill') return this.app.process.killProcess();
    if (event.kind !== 'sort') {
      this.isListingCurrent = false;
      this.isRefreshComplete = false;
    }
    if (event.kind === 'rejectCall') {
      this.deletion.handleInjectedFailure();
      throw new Error('Injected failure');
    }

    // Nothing can happen within the task that makes a call, so the event follows as the caller starts to wait.
    Promise.resolve()
      .then(() => {
        if (event.kind === 'sort') this.app.sorting.applyAction(event.action);
        if (event.kind === 'changeDevice') this.changeDevice(event.change, true);
      })
      .catch((error: unknown) => this.deletion.violations.push(String(error)));
  }

  private changeDevice(change: DeviceChange, emitsEvent: boolean): void {
    if (!emitsEvent || SILENT_CHANGE_KINDS.includes(change.kind)) this.isListingCurrent = false;
    this.device.library.emitsChanges = emitsEvent;
    this.device.applyChange(change);
    this.device.library.emitsChanges = true;
  }

  private expectRefresh(): void {
    this.isListingCurrent = true;
    this.isRefreshComplete = true;
  }

  private enterForeground(): void {
    this.expectRefresh();
    this.device.services.system.setForeground(true);
  }

  private relaunchApp(): void {
    this.app.process.killProcess();
    this.model.recoverAfterKill(this.device.readStoredDecisions(), this.device.prunableIds);
    this.expectRefresh();
    this.app = this.createApp();
    this.app.process.startProcess();
  }

  /** The app may erase the decision of an asset that is really gone, and of no other. */
  private acceptPrunedDecisions(): void {
    const { isLoaded, decisions } = this.app.process.stores.decisionStore.getState();
    if (!isLoaded) return;
    for (const { id, fingerprint } of [...this.model.decisionsById.values()]) {
      const item = createMediaItem(createFakeAsset({ id, fingerprint }), 'undated');
      if (this.device.prunableIds.has(id) && decisions.getChoice(item) === null) this.model.setChoice(item, null);
    }
    if (this.isListingCurrent) this.device.resetPrunableIds();
  }

  private assertInvariants(): void {
    const { device, model } = this;
    const { sorting, process } = this.app;
    const { stores } = process;
    assert.deepEqual(this.deletion.violations, []);
    if (this.isListingCurrent) assertListing(stores, device);

    this.acceptPrunedDecisions();
    const isSaved = !stores.persistenceStore.getState().hasWriteFailed;
    if (isSaved) model.assertSaved(device.readStoredDecisions());
    if (!sorting.isReady) return;

    if (isSaved && this.isRefreshComplete && device.library.access.state === 'full') {
      device.markAllObserved(stores.deletionStore.getState().records);
    }
    sorting.refreshDeck();
    assertDecisions(stores, model);
    assertUndoStack(stores, model);
    assertDeck(stores, sorting.deckStore.getState(), model);
    assertDeletionRecords(stores, device);
  }
}
