import type { SocketService } from '../../src/services/sockets';
import { findCrawl } from './crawlRoutes';
import type { FakeState } from './state';

const CRAWL_NOT_FOUND_CLOSE_CODE = 4404;

/** Serves `/crawls/{id}/events`, whose first client message holds the token. */
export function createFakeSockets(state: FakeState): SocketService {
  return {
    openSocket(url, { onOpen, onMessage, onClose }) {
      const [crawlId = ''] = url.split('/').slice(-2);
      const crawl = findCrawl(state, crawlId);
      const sendEvent = () =>
        onMessage(JSON.stringify({ type: 'crawl_updated', crawlId }));
      const openTimer = setTimeout(onOpen, 0);
      return {
        sendMessage(text) {
          const { token }: { token: string } = JSON.parse(text);
          const user = state.usersByToken.get(token);
          if (user && crawl?.members.has(user)) {
            crawl.eventListeners.add(sendEvent);
            sendEvent();
          } else {
            onClose(CRAWL_NOT_FOUND_CLOSE_CODE);
          }
        },
        close() {
          clearTimeout(openTimer);
          crawl?.eventListeners.delete(sendEvent);
        },
      };
    },
  };
}
