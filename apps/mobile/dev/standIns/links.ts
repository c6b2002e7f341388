import type { LinkService } from '../../src/services/links';
import { createEmitter } from './emitter';

export function createStandInLinks() {
  const emitter = createEmitter<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;
  const service: LinkService = {
    async openUrl(url) {
      openedUrls.push(url);
    },
    openDirections: ({ lat, lon }) => service.openUrl(`geo:${lat},${lon}`),
    getInitialUrl: async () => initialUrl,
    watchIncomingUrls: emitter.addListener,
  };

  return {
    ...service,
    openedUrls,
    receiveUrl: emitter.emitValue,
    setInitialUrl(url: string) {
      initialUrl = url;
    },
  };
}
