import { z } from 'zod';

import type { Services } from '../services/Services';
import type { SocketConnection } from '../services/sockets';
import type { Unsubscribe } from '../services/subscription';
import { calculateBackoffMs } from './backoff';

/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** A refused token, and a crawl that is deleted or was left. */
const FINAL_CLOSE_CODES = [4401, 4404];

const heartbeatSchema = z.object({ type: z.literal('heartbeat') });

interface CrawlSocketOptions {
  crawlId: string;
  token: string;
  /** Called whenever the local crawl may be out of date. */
  onStale: () => void;
}

function isHeartbeat(message: string): boolean {
  try {
    return heartbeatSchema.safeParse(JSON.parse(message)).success;
  } catch {
    return false;
  }
}

/** Keeps a socket open for the crawl's events until the returned function is called. */
export function watchCrawlEvents(
  { http, sockets }: Pick<Services, 'http' | 'sockets'>,
  { crawlId, token, onStale }: CrawlSocketOptions,
): Unsubscribe {
  const url = `${http.apiUrl.replace(/^http/, 'ws')}/crawls/${crawlId}/events`;
  let connection: SocketConnection;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection() {
    clearTimeout(timer);
    connection.close();
  }

  function handleDisconnection(closeCode = 0) {
    closeConnection();
    if (!FINAL_CLOSE_CODES.includes(closeCode)) {
      failureCount += 1;
      replaceTimer(
        openConnection,
        calculateBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS),
      );
    }
    // On a network that blocks sockets, this makes the reconnection attempts poll over HTTP.
    onStale();
  }

  function openConnection() {
    replaceTimer(handleDisconnection, IDLE_TIMEOUT_MS);
    connection = sockets.openSocket(url, {
      // A token in the URL would reach proxy logs.
      onOpen: () => connection.sendMessage(JSON.stringify({ token })),
      onMessage: message => {
        failureCount = 0;
        replaceTimer(handleDisconnection, IDLE_TIMEOUT_MS);
        if (!isHeartbeat(message)) {
          onStale();
        }
      },
      onClose: handleDisconnection,
    });
  }

  openConnection();
  return closeConnection;
}
