import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiskSpace, LocaleSettings, Services } from '@/types/services.types';
import { runInBackground } from '@/utils/logger';

interface DeviceStoreState {
  isForeground: boolean;
  isOnline: boolean;
  localeSettings: LocaleSettings;
  /** Null until the first successful read. */
  diskSpace: DiskSpace | null;
  /** When the state was last read: the current time, for figures that change by the day. */
  refreshedAt: number;
  /** Reads everything that can change while the app is in the background. */
  refreshDeviceState(): void;
}

export type DeviceStore = StoreApi<DeviceStoreState>;

export function createDeviceStore({ system, network }: Pick<Services, 'system' | 'network'>): DeviceStore {
  return createStore((set) => ({
    isForeground: true,
    isOnline: true,
    localeSettings: system.getLocaleSettings(),
    diskSpace: null,
    refreshedAt: Date.now(),

    refreshDeviceState() {
      const readDiskSpace = async () => set({ diskSpace: await system.getDiskSpace() });
      const readNetworkState = async () => set({ isOnline: await network.isOnline() });
      set({ localeSettings: system.getLocaleSettings(), refreshedAt: Date.now() });
      runInBackground('Reading disk space failed', readDiskSpace());
      runInBackground('Reading network state failed', readNetworkState());
    },
  }));
}
