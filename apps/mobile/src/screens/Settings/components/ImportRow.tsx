import { classifyError, type AppError } from '../../../api/errors';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import type { ImportCounts } from '../../../domain/exports/merge';
import { formatCount } from '../../../domain/formatting';
import { useImportDataMutation } from '../../../store/exports/exportsApi';
import { BusyRow } from './BusyRow';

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

export function ImportRow() {
  const [importData, { data: counts, error, isLoading, reset }] =
    useImportDataMutation();

  if (isLoading) {
    return <BusyRow label="Importing…" />;
  }
  const outcome = error
    ? describeFailure(classifyError(error))
    : counts && describeImport(counts);
  return (
    <>
      <ListRow label="Import from a file" onPress={() => importData()} />
      {outcome && <Dialog {...outcome} closeLabel="OK" onClose={reset} />}
    </>
  );
}
