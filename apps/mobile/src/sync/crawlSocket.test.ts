import type { SocketListeners } from '../services/sockets';
import { watchCrawlEvents } from './crawlSocket';

const HEARTBEAT = '{"type":"heartbeat"}';

function startWatching() {
  const connection = { sendMessage: jest.fn(), close: jest.fn() };
  let listeners: SocketListeners;
  const openSocket = jest.fn((_url: string, newListeners: SocketListeners) => {
    listeners = newListeners;
    return connection;
  });
  const onStale = jest.fn();
  const stopWatching = watchCrawlEvents(
    {
      http: { apiUrl: 'https://ginnel.test', adapter: jest.fn() },
      sockets: { openSocket },
    },
    { crawlId: 'crawl-1', token: 'token-1', onStale },
  );
  return {
    connection,
    openSocket,
    onStale,
    stopWatching,
    getListeners: () => listeners,
  };
}

jest.useFakeTimers();

it('keeps the token out of the URL', () => {
  const { openSocket } = startWatching();

  expect(openSocket.mock.lastCall?.[0]).toBe(
    'wss://ginnel.test/crawls/crawl-1/events',
  );
});

it('sends the token as the first message', () => {
  const { connection, getListeners } = startWatching();

  getListeners().onOpen();

  expect(connection.sendMessage).toHaveBeenCalledWith('{"token":"token-1"}');
});

it.each([
  ['{"type":"crawl_updated"}', 1],
  ['not JSON', 1],
  [HEARTBEAT, 0],
])('after the message %s, requests %i refreshes', (message, expectedCount) => {
  const { onStale, getListeners } = startWatching();

  getListeners().onMessage(message);

  expect(onStale).toHaveBeenCalledTimes(expectedCount);
});

it('requests a refresh when the socket closes', () => {
  const { onStale, getListeners } = startWatching();

  getListeners().onClose(1006);

  expect(onStale).toHaveBeenCalledTimes(1);
});

it('reconnects after an abnormal closure', () => {
  const { openSocket, getListeners } = startWatching();

  getListeners().onClose(1006);
  jest.advanceTimersByTime(2000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

it.each([4401, 4404])('does not reconnect after close code %i', closeCode => {
  const { openSocket, getListeners } = startWatching();

  getListeners().onClose(closeCode);
  jest.advanceTimersByTime(120_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

it('reconnects after 60 seconds without a message', () => {
  const { openSocket } = startWatching();

  jest.advanceTimersByTime(62_000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

it('stays connected while heartbeats arrive', () => {
  const { connection, getListeners } = startWatching();

  jest.advanceTimersByTime(50_000);
  getListeners().onMessage(HEARTBEAT);
  jest.advanceTimersByTime(50_000);

  expect(connection.close).not.toHaveBeenCalled();
});

it('cancels a scheduled reconnection when stopped', () => {
  const { openSocket, stopWatching, getListeners } = startWatching();
  getListeners().onClose(1006);

  stopWatching();
  jest.advanceTimersByTime(120_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
