import { nativeModules } from '../../../testing/nativeModules';
import { createNativeConnectivity } from './connectivity';

const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockResolvedValue(new Response());
});

async function readOnlineState(nativeState: object) {
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  createNativeConnectivity('https://api.ginnel.invalid').watchOnlineState(
    listener,
  );
  await jest.advanceTimersByTimeAsync(0);
  return listener.mock.lastCall[0];
}

it('probes only our own API', async () => {
  await readOnlineState({ type: 'wifi', isConnected: true });

  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://api.ginnel.invalid/health/live']);
});

it('is offline without a network', async () => {
  expect(await readOnlineState({ type: 'none', isConnected: false })).toBe(
    false,
  );
});

it('is offline on a network that cannot reach the API', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect(await readOnlineState({ type: 'wifi', isConnected: true })).toBe(
    false,
  );
});

it('is online while the probe is unanswered', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  expect(await readOnlineState({ type: 'wifi', isConnected: true })).toBe(true);
});

it('is online when the API answers with an error', async () => {
  fetchMock.mockResolvedValue(new Response(null, { status: 503 }));

  expect(await readOnlineState({ type: 'wifi', isConnected: true })).toBe(true);
});
