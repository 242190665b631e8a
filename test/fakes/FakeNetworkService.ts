import type { NetworkService, Unsubscribe } from '@/types/services.types';
import { CallController } from './CallController';
import { FakeEventEmitter } from './FakeEventEmitter';

export class FakeNetworkService implements NetworkService {
  readonly calls = { isOnline: new CallController() };
  /** Assigning it emits no event; `setOnline` does. */
  isConnected = true;

  private readonly changes = new FakeEventEmitter<boolean>();

  get listenerCount(): number {
    return this.changes.listenerCount;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emitEvent(isOnline);
  }

  async isOnline(): Promise<boolean> {
    await this.calls.isOnline.interceptCall();
    return this.isConnected;
  }

  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.addListener(listener);
  }
}
