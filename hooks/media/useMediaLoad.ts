import { useCallback, useEffect, useRef, useState } from 'react';
import { useDeviceStore } from '@/hooks/storeSelectors';
import { getLoadState, type LoadResult, type LoadState } from '@/lib/media/loadState';

export interface MediaLoad {
  state: LoadState;
  /** Increases on Retry and when the network returns. The loader starts again for each value. */
  attemptIndex: number;
  /** Restarts the timeout. */
  reportProgress(): void;
  /** Accepted after the timeout too. */
  reportLoad(): void;
  reportError(): void;
  retryLoad(): void;
}

interface MediaLoadOptions {
  isEnabled: boolean;
  isLocal: boolean | null;
  timeoutMs: number;
}

/** Tracks the load of one image or clip, whose loader calls the `report` functions. */
export function useMediaLoad({ isEnabled, isLocal, timeoutMs }: MediaLoadOptions): MediaLoad {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isForeground = useDeviceStore((device) => device.isForeground);
  const [result, setResult] = useState<LoadResult>('pending');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [wasOnline, setWasOnline] = useState(isOnline);

  function retryLoad(): void {
    setResult('pending');
    setAttemptIndex(attemptIndex + 1);
  }

  if (!isEnabled && result !== 'pending') setResult('pending');
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && isLocal === false && result !== 'loaded') retryLoad();
  }

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isWaiting = isEnabled && isForeground && result === 'pending';
  const restartTimeout = useCallback(() => {
    clearTimeout(timer.current);
    if (isWaiting) timer.current = setTimeout(() => setResult('failed'), timeoutMs);
  }, [isWaiting, timeoutMs]);

  useEffect(() => {
    restartTimeout();
    return () => clearTimeout(timer.current);
  }, [restartTimeout, attemptIndex]);

  return {
    state: getLoadState({ result, isLocal, isOnline }),
    attemptIndex,
    reportProgress: restartTimeout,
    reportLoad: useCallback(() => setResult('loaded'), []),
    reportError: useCallback(() => setResult('failed'), []),
    retryLoad,
  };
}
