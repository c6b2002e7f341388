import { useCallback, useEffect, useState } from 'react';
import { findShareCodeInLink } from '../domain/crawls/shareCode';
import type { LinkService } from '../services/links';

export interface IncomingShareCode {
  code: string | null;
  clearCode: () => void;
}

/** Holds a join link's code in memory until the navigator, which mounts after the age gate, can open it. */
export function useIncomingShareCode(links: LinkService): IncomingShareCode {
  const [code, setCode] = useState<string | null>(null);
  const clearCode = useCallback(() => setCode(null), []);

  useEffect(() => {
    function handleUrl(url: string | null) {
      const linkedCode = findShareCodeInLink(url ?? '');
      if (linkedCode !== null) {
        setCode(linkedCode);
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.watchIncomingUrls(handleUrl);
  }, [links]);

  return { code, clearCode };
}
