import type { LibraryAccess } from '@/types/media.types';
import type { AccessService } from '@/types/services.types';
import { CallController } from './CallController';
import type { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePrompt } from './FakePrompt';

export type AccessAnswer = 'full' | 'limited' | 'denied';

export class FakeAccessService implements AccessService {
  readonly calls = {
    getAccess: new CallController(),
    requestAccess: new CallController(),
    presentSelectionPicker: new CallController(),
  };
  /** The answer `limited` opens `selectionPicker`. */
  readonly accessPrompt = new FakePrompt<void, AccessAnswer>('full');
  /** Receives the selected ids. Answers with the new selection, or with null to leave it unchanged. */
  readonly selectionPicker = new FakePrompt<string[], string[] | null>(null);

  constructor(private readonly library: FakePhotoLibrary) {}

  async getAccess(): Promise<LibraryAccess> {
    await this.calls.getAccess.interceptCall();
    return { ...this.library.access };
  }

  async requestAccess(): Promise<LibraryAccess> {
    await this.calls.requestAccess.interceptCall();
    const { platform, access } = this.library;
    if (access.canAskAgain) {
      const answer = await this.accessPrompt.requestAnswer();
      if (answer === 'limited') await this.updateSelection();
      const isFirstDenial = answer === 'denied' && access.state === 'notDetermined';
      this.library.setAccess(answer, platform === 'android' && isFirstDenial);
    }
    return { ...this.library.access };
  }

  async presentSelectionPicker(): Promise<void> {
    await this.calls.presentSelectionPicker.interceptCall();
    const { platform, access } = this.library;
    if (access.state !== 'limited') throw new Error(`The picker requires limited access, got ${access.state}`);
    const selectionUpdate = this.updateSelection();
    if (platform === 'android') await selectionUpdate;
  }

  private async updateSelection(): Promise<void> {
    const assetIds = await this.selectionPicker.requestAnswer([...this.library.selectedAssetIds]);
    if (assetIds) this.library.setSelection(assetIds);
  }
}
