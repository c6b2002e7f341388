import type { Unsubscribe } from '../../src/services/subscription';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue(value: Value) {
      listeners.forEach(listener => listener(value));
    },
    getListenerCount: () => listeners.size,
  };
}
