import * as v from 'valibot';
import { parseJson } from '@/utils/json';

export const PREFERENCES_KEY = 'preferences';
/** The version of everything in the key-value store. See "Stored format" in docs/architecture.md. */
export const SCHEMA_VERSION = 1;

const preferencesSchema = v.object({
  schemaVersion: v.fallback(v.pipe(v.number(), v.finite()), SCHEMA_VERSION),
  filter: v.fallback(v.picklist(['all', 'photo', 'video']), 'all'),
  lastMonthKey: v.fallback(v.nullable(v.string()), null),
  isSoundEnabled: v.fallback(v.boolean(), false),
  isHapticsEnabled: v.fallback(v.boolean(), true),
  hasSeenSwipeHint: v.fallback(v.boolean(), false),
  /** What the user last asked of the similar-shot scan. It stays `active` after the scan completes. */
  scanMode: v.fallback(v.picklist(['notStarted', 'active', 'paused']), 'notStarted'),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.getFallbacks(preferencesSchema);

/** A missing or invalid field takes its default value. */
export function parsePreferences(storedText: string): Preferences {
  const result = v.safeParse(preferencesSchema, parseJson(storedText));
  return result.success ? result.output : DEFAULT_PREFERENCES;
}
