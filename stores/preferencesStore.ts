import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { PersistentStorage } from '@/lib/persistence/PersistentStorage';
import {
  DEFAULT_PREFERENCES,
  parsePreferences,
  PREFERENCES_KEY,
  SCHEMA_VERSION,
  type Preferences,
} from '@/lib/persistence/preferencesFormat';

interface PreferencesStoreState {
  preferences: Preferences;
  /** `unsupported`: a newer release wrote the stored data, so nothing may be written. */
  status: 'loading' | 'loaded' | 'unsupported';
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Omit<Preferences, 'schemaVersion'>>): void;
}

export type PreferencesStore = StoreApi<PreferencesStoreState>;

export function createPreferencesStore(storage: PersistentStorage): PreferencesStore {
  return createStore((set, get) => {
    function savePreferences(): void {
      storage.scheduleWrites([[PREFERENCES_KEY, () => JSON.stringify(get().preferences)]]);
    }

    return {
      preferences: DEFAULT_PREFERENCES,
      status: 'loading',

      async loadPreferences() {
        if (get().status !== 'loading') return;
        const storedText = await storage.readValue(PREFERENCES_KEY);
        const preferences = storedText === null ? DEFAULT_PREFERENCES : parsePreferences(storedText);
        set({ preferences, status: preferences.schemaVersion > SCHEMA_VERSION ? 'unsupported' : 'loaded' });
        // The first launch stores `schemaVersion` before any other data.
        if (storedText === null) savePreferences();
      },

      updatePreferences(changes) {
        const preferences = { ...get().preferences, ...changes };
        if (get().status !== 'loaded' || shallow(preferences, get().preferences)) return;
        set({ preferences });
        savePreferences();
      },
    };
  });
}
