import type { ClipboardService } from '../../src/services/clipboard';
import type { FileService, PickedFile } from '../../src/services/files';
import type { ShareService } from '../../src/services/share';

const exportedFileNameByUrl = new Map<string, string>();

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? { sizeBytes: file.size, readText: () => file.text() } : null,
      );
    });
    input.click();
  });
}

export const previewFiles: FileService = {
  async writeExportFile(fileName, text) {
    const url = URL.createObjectURL(new Blob([text]));
    exportedFileNameByUrl.set(url, fileName);
    return url;
  },
  async deleteExportFiles() {
    for (const url of exportedFileNameByUrl.keys()) {
      URL.revokeObjectURL(url);
    }
    exportedFileNameByUrl.clear();
  },
  pickFile,
};

export const previewClipboard: ClipboardService = {
  getText: () => navigator.clipboard.readText(),
  setText: text => navigator.clipboard.writeText(text),
};

/** Shared text goes to the clipboard, and a shared file is downloaded. */
export const previewShare: ShareService = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'shared';
  },
  async shareFile(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = exportedFileNameByUrl.get(url) ?? '';
    link.click();
    return 'shared';
  },
};
