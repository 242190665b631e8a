/** Each method ends the hold, so later calls pass. */
export interface CallHold {
  /** Lets the pending calls continue. */
  release(): void;
  /** Rejects the pending calls. */
  reject(error?: Error): void;
  /** Leaves the pending calls unsettled, as when the app is killed during them. */
  abandon(): void;
}

interface ActiveHold<Arguments extends unknown[]> {
  isMatch(...callArguments: Arguments): boolean;
  pendingCalls: { resolve(): void; reject(error: Error): void }[];
}

/** Records the calls of one asynchronous method of a fake, and delays, holds or fails them before they take effect. */
export class CallController<Arguments extends unknown[] = []> {
  /** The arguments of each call, oldest first, including pending and failed calls. */
  history: Arguments[] = [];
  /** While set, every call rejects with it. */
  error: Error | null = null;
  delayMs = 0;

  private readonly queuedErrors: Error[] = [];
  private readonly holds = new Set<ActiveHold<Arguments>>();

  get count(): number {
    return this.history.length;
  }

  failOnce(error = new Error('Simulated failure')): void {
    this.queuedErrors.push(error);
  }

  /** Keeps every later call pending, or only those for which `isMatch` returns true. */
  hold(isMatch: (...callArguments: Arguments) => boolean = () => true): CallHold {
    const hold: ActiveHold<Arguments> = { isMatch, pendingCalls: [] };
    this.holds.add(hold);
    return {
      release: () => {
        this.holds.delete(hold);
        for (const call of hold.pendingCalls) call.resolve();
      },
      reject: (error = new Error('Simulated failure')) => {
        this.holds.delete(hold);
        for (const call of hold.pendingCalls) call.reject(error);
      },
      abandon: () => {
        this.holds.delete(hold);
      },
    };
  }

  /** The fake awaits this first in the controlled method. */
  async interceptCall(...callArguments: Arguments): Promise<void> {
    this.history.push(callArguments);
    const error = this.queuedErrors.shift() ?? this.error;
    const hold = [...this.holds].find((candidate) => candidate.isMatch(...callArguments));
    if (hold) await new Promise<void>((resolve, reject) => hold.pendingCalls.push({ resolve, reject }));
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (error) throw error;
  }
}
