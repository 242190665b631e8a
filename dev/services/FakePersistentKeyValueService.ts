import { entries, setMany, type UseStore } from 'idb-keyval';
import { FakeKeyValueService } from '@/test/fakes/FakeKeyValueService';
import type { DevicePlatform } from '@/types/services.types';

/** Copies every write to IndexedDB before it resolves. */
export class FakePersistentKeyValueService extends FakeKeyValueService {
  constructor(
    platform: DevicePlatform,
    private readonly store: UseStore,
  ) {
    super(platform);
  }

  async restoreValues(): Promise<void> {
    this.values = new Map(await entries<string, string>(this.store));
  }

  override async setValues(newEntries: [key: string, value: string][]): Promise<void> {
    await super.setValues(newEntries);
    await setMany(newEntries, this.store);
  }
}
