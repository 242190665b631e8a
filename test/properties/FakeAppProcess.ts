import { createStores, type Stores } from '@/stores/createStores';
import { startStores } from '@/stores/startStores';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import type { Services, Unsubscribe } from '@/types/services.types';

interface ProcessOptions {
  /** Runs before each service call takes effect and again before it resolves. If it throws, the call rejects. */
  onCheckpoint(): void;
  /** A write stores its keys one at a time, so a fault can half-apply it. This chooses which half. */
  isWriteOrderReversed: boolean;
}

/** One launch of the real stores. Once killed, its service calls neither reach the device nor resolve. */
export class FakeAppProcess {
  readonly stores: Stores;
  isKilled = false;

  private readonly services: Services;
  private stopStores: Unsubscribe | null = null;

  constructor(
    device: FakeServices,
    private readonly options: ProcessOptions,
  ) {
    const keyValue = this.guardService(device.keyValue);
    this.services = {
      ...device,
      access: this.guardService(device.access),
      mediaLibrary: this.guardService(device.mediaLibrary),
      cache: this.guardService(device.cache),
      trash: device.trash && this.guardService(device.trash),
      keyValue: {
        getValue: (key) => keyValue.getValue(key),
        async setValues(entries) {
          const orderedEntries = options.isWriteOrderReversed ? [...entries].reverse() : entries;
          for (const entry of orderedEntries) await keyValue.setValues([entry]);
        },
      },
    };
    this.stores = createStores(this.services);
  }

  startProcess(): void {
    this.stopStores = startStores(this.services, this.stores);
  }

  killProcess(): void {
    this.isKilled = true;
    this.stopStores?.();
  }

  /** Guards the asynchronous methods of a fake, which are those in its `calls`. */
  private guardService<Service extends { calls: object }>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function' || !Object.hasOwn(target.calls, name)) return member;
        return (...callArguments: unknown[]) => this.guardCall(() => member.apply(target, callArguments));
      },
    });
  }

  private async guardCall(callService: () => Promise<unknown>): Promise<unknown> {
    if (!this.passCheckpoint()) return new Promise(() => {});
    const result = await callService();
    return this.passCheckpoint() ? result : new Promise(() => {});
  }

  /** Returns false if the process is dead afterwards. */
  private passCheckpoint(): boolean {
    if (!this.isKilled) this.options.onCheckpoint();
    return !this.isKilled;
  }
}
