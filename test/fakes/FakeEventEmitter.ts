import type { Unsubscribe } from '@/types/services.types';

export class FakeEventEmitter<Event> {
  private readonly subscriptions = new Set<{ listener: (event: Event) => void }>();

  get listenerCount(): number {
    return this.subscriptions.size;
  }

  addListener(listener: (event: Event) => void): Unsubscribe {
    const subscription = { listener };
    this.subscriptions.add(subscription);
    return () => {
      this.subscriptions.delete(subscription);
    };
  }

  emitEvent(event: Event): void {
    for (const { listener } of [...this.subscriptions]) listener(event);
  }
}
