import { ListRow } from '../../../components/ListRow';
import { useExportData } from '../../../hooks/useExportData';
import { BusyRow } from './BusyRow';

export function ExportRow() {
  const { exportData, isExporting } = useExportData();
  return isExporting ? (
    <BusyRow label="Exporting…" />
  ) : (
    <ListRow
      label="Export my data"
      hint="For a new phone: cloud backups leave out your drink log."
      onPress={exportData}
    />
  );
}
