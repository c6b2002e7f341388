import type { ClipboardService } from '../../src/services/clipboard';
import type { FileService, PickedFile } from '../../src/services/files';
import type { ShareService } from '../../src/services/share';

export function createStandInClipboard(): ClipboardService {
  let content = '';

  return {
    getText: async () => content,
    setText(text) {
      content = text;
    },
  };
}

/** The picker is cancelled until `setPickedFile` is called. */
export function createStandInFiles() {
  const exportedTextByUri = new Map<string, string>();
  let pickedFile: PickedFile | null = null;
  const service: FileService = {
    async writeExportFile(fileName, text) {
      const uri = `file:///exports/${fileName}`;
      exportedTextByUri.set(uri, text);
      return uri;
    },
    deleteExportFiles: async () => exportedTextByUri.clear(),
    pickFile: async () => pickedFile,
  };

  return {
    ...service,
    exportedTextByUri,
    setPickedFile(
      text: string,
      sizeBytes = new TextEncoder().encode(text).length,
    ) {
      pickedFile = { sizeBytes, readText: async () => text };
    },
  };
}

export function createStandInShare() {
  /** Each shared text or file URI, oldest first. */
  const sharedItems: string[] = [];
  const recordItem: ShareService['shareText'] = async item => {
    sharedItems.push(item);
    return 'shared';
  };
  const service: ShareService = {
    shareText: recordItem,
    shareFile: recordItem,
  };

  return { ...service, sharedItems };
}
