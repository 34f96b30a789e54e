export type Unsubscribe = () => void;

export interface Signal<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function unsubscriberOf(subscription: { remove(): void }): Unsubscribe {
  return () => {
    subscription.remove();
  };
}
