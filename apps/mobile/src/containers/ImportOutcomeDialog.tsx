import { classifyError, type AppError } from '../api/errors';
import { Dialog } from '../components/Dialog';
import type { ImportCounts } from '../domain/exports/merge';
import { formatCount } from '../domain/formatting';

function describeImport(counts: ImportCounts) {
  const parts = [
    counts.drinkCount > 0 && formatCount(counts.drinkCount, 'drink'),
    counts.crawlCount > 0 && formatCount(counts.crawlCount, 'crawl'),
    counts.markCount > 0 && formatCount(counts.markCount, 'saved pub'),
    counts.preferenceCount > 0 &&
      formatCount(counts.preferenceCount, 'preference'),
  ].filter(Boolean);
  return parts.length === 0
    ? {
        title: 'Nothing new to import',
        message: 'This phone is already up to date with that file.',
      }
    : {
        title: 'Import finished',
        message: `Added or updated: ${parts.join(', ')}.`,
      };
}

function describeFailure({ kind, message }: AppError) {
  return {
    title: "Couldn't import",
    message:
      kind === 'rule'
        ? `${message} Nothing has changed.`
        : "The file couldn't be read or saved. Check that your phone has space, then import it again.",
  };
}

interface ImportOutcomeDialogProps {
  /** The state that `useImportDataMutation` returns. */
  importState: {
    data?: ImportCounts | null;
    error?: unknown;
    reset: () => void;
  };
}

/** Renders nothing until an import has finished or failed. */
export function ImportOutcomeDialog({ importState }: ImportOutcomeDialogProps) {
  const { data: counts, error, reset } = importState;
  const outcome = error
    ? describeFailure(classifyError(error))
    : counts && describeImport(counts);
  return outcome && <Dialog {...outcome} closeLabel="OK" onClose={reset} />;
}
