import { ListRow } from '../../../components/ListRow';
import { ImportOutcomeDialog } from '../../../containers/ImportOutcomeDialog';
import { useImportDataMutation } from '../../../store/exports/exportsApi';
import { BusyRow } from './BusyRow';

export function ImportRow() {
  const [importData, importState] = useImportDataMutation();

  if (importState.isLoading) {
    return <BusyRow label="Importing…" />;
  }
  return (
    <>
      <ListRow label="Import from a file" onPress={() => importData()} />
      <ImportOutcomeDialog importState={importState} />
    </>
  );
}
