import { useEffect, useState } from 'react';
import { logError } from '@/utils/logger';

/**
 * Returns the result of `loadValue`: null while it is pending, and `fallbackValue` if it rejects. `loadValue` must be
 * memoized; the result of an earlier one is ignored.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>, fallbackValue: Value, errorContext: string) {
  const [result, setResult] = useState<{ loadValue: typeof loadValue; value: Value } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function storeValue(value: Value): void {
      if (isCurrent && value !== null) setResult({ loadValue, value });
    }
    loadValue().then(storeValue, (error: unknown) => {
      logError(errorContext, error);
      storeValue(fallbackValue);
    });
    return () => {
      isCurrent = false;
    };
  }, [loadValue, fallbackValue, errorContext]);

  return result?.loadValue === loadValue ? result.value : null;
}
