import type { LinkService } from '../../src/services/links';
import { createEmitter } from '../standIns/emitter';

/** Removes the link from the address, so that a reload does not deliver it again. */
function takeUrlFromFragment(): string | null {
  const url = window.location.hash.slice(1);
  window.history.replaceState(null, '', `/${window.location.search}`);
  return url || null;
}

async function openUrl(url: string) {
  window.open(url, '_blank', 'noopener');
}

/** The page's fragment is the incoming link, as in `/#ginnel://join/H4WQ9D`. */
export function createPreviewLinks(): LinkService {
  const emitter = createEmitter<string>();
  const initialUrl = takeUrlFromFragment();
  window.addEventListener('hashchange', () => {
    const url = takeUrlFromFragment();
    if (url !== null) {
      emitter.emitValue(url);
    }
  });

  return {
    openUrl,
    openDirections: ({ lat, lon }) =>
      openUrl(`https://www.openstreetmap.org/directions?to=${lat},${lon}`),
    getInitialUrl: async () => initialUrl,
    watchIncomingUrls: emitter.addListener,
  };
}
