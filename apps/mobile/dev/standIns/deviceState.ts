import type { Unsubscribe } from '../../src/services/subscription';
import { createEmitter } from './emitter';

/** Stands still until `setNow`. The default is a Saturday evening, when UK time equals UTC. */
export function createStandInClock(initialTime = '2027-01-16T20:00:00.000Z') {
  let timeMs = Date.parse(initialTime);

  return {
    getNow: () => new Date(timeMs),
    setNow(now: Date | string) {
      timeMs = new Date(now).getTime();
    },
  };
}

export function createStandInConnectivity() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;

  return {
    watchOnlineState(listener: (isOnline: boolean) => void): Unsubscribe {
      listener(isOnline);
      return emitter.addListener(listener);
    },
    isOnline: () => isOnline,
    setIsOnline(value: boolean) {
      isOnline = value;
      emitter.emitValue(value);
    },
  };
}

export function createStandInAppLifecycle() {
  const emitter = createEmitter<boolean>();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    watchForegroundState: emitter.addListener,
    hideLaunchScreen: async () => {},
    setIsInForeground(value: boolean) {
      isInForeground = value;
      emitter.emitValue(value);
    },
  };
}

export function createStandInBackButton() {
  let handlers: (() => void)[] = [];

  return {
    subscribe(onPress: () => void): Unsubscribe {
      handlers.push(onPress);
      return () => {
        handlers = handlers.filter(handler => handler !== onPress);
      };
    },
    pressButton: () => handlers.at(-1)?.(),
  };
}
