import { useToast } from '../components/ToastProvider';
import { useExportDataMutation } from '../store/exports/exportsApi';

/** Writes the export file and opens the share sheet. A failure gets a toast. */
export function useExportData() {
  const showToast = useToast();
  const [runExport, { isLoading }] = useExportDataMutation();

  async function exportData() {
    const { error } = await runExport();
    if (error) {
      showToast({
        message: "Couldn't export your data. Your phone may be out of space.",
        isError: true,
      });
    }
  }

  return { exportData, isExporting: isLoading };
}
