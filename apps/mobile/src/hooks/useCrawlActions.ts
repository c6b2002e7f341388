import { classifyError } from '../api/errors';
import { useToast } from '../components/ToastProvider';
import type { Crawl } from '../domain/crawls/crawl';
import type { CrawlAction } from '../domain/crawls/crawlAction';
import { isRemovalUndoable, type CrawlDraft } from '../domain/crawls/lifecycle';
import { useServices } from '../services/ServicesContext';
import {
  useChangeCrawlMutation,
  useCreateCrawlMutation,
  useRemoveCrawlMutation,
  useRestoreCrawlMutation,
} from '../store/crawls/crawlsApi';

interface Confirmation {
  message: string;
  undoAction: CrawlAction;
}

/** Writes to crawls. Each resolves to the crawl, or to null after telling the user why it failed. */
export function useCrawlActions() {
  const { haptics } = useServices();
  const showToast = useToast();
  const [sendCreate] = useCreateCrawlMutation();
  const [sendChange] = useChangeCrawlMutation();
  const [sendRemove] = useRemoveCrawlMutation();
  const [sendRestore] = useRestoreCrawlMutation();

  function reportFailure(error: unknown): null {
    const { kind, message } = classifyError(error);
    haptics.playFeedback('warning');
    showToast({
      message: kind === 'rule' ? message : "Couldn't save that. Try again.",
      isError: true,
    });
    return null;
  }

  function createCrawl(draft: CrawlDraft): Promise<Crawl | null> {
    return sendCreate(draft).unwrap().catch(reportFailure);
  }

  async function changeCrawl(
    crawlId: string,
    action: CrawlAction,
    confirmation?: Confirmation,
  ): Promise<Crawl | null> {
    const crawl = await sendChange({ crawlId, action })
      .unwrap()
      .catch(reportFailure);
    if (crawl && confirmation) {
      showToast({
        message: confirmation.message,
        action: {
          label: 'Undo',
          onPress: () => changeCrawl(crawlId, confirmation.undoAction),
        },
      });
    }
    return crawl;
  }

  async function removeCrawl(crawlId: string): Promise<Crawl | null> {
    const crawl = await sendRemove(crawlId).unwrap().catch(reportFailure);
    if (crawl) {
      const restoreCrawl = () =>
        sendRestore(crawl).unwrap().catch(reportFailure);
      showToast({
        message: `${crawl.role === 'member' ? 'Left' : 'Deleted'} ${crawl.name}`,
        action: isRemovalUndoable(crawl)
          ? { label: 'Undo', onPress: restoreCrawl }
          : undefined,
      });
    }
    return crawl;
  }

  return { createCrawl, changeCrawl, removeCrawl };
}
