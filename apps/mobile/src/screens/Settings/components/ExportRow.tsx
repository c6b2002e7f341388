import { ListRow } from '../../../components/ListRow';
import { useExportData } from '../../../hooks/useExportData';
import { BusyRow } from './BusyRow';

export function ExportRow() {
  const { exportData, isExporting } = useExportData();
  return isExporting ? (
    <BusyRow label="Exporting…" />
  ) : (
    <ListRow label="Export my data" onPress={exportData} />
  );
}
