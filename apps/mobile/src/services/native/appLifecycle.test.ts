import { AppState } from 'react-native';
import '../../../testing/nativeModules';
import { nativeAppLifecycle } from './appLifecycle';

it.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
] as const)(
  'reports the states %j as the foreground changes %j',
  (states, expected) => {
    const listener = jest.fn();
    nativeAppLifecycle.watchForegroundState(listener);
    const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    states.forEach(state => emitState?.(state));

    expect(listener.mock.calls.flat()).toEqual(expected);
  },
);
