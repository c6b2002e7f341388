import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileService } from '../files';

/** On Android, react-native-share can share only files under the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function readPickedFile(uri: string): Promise<string> {
  if (Platform.OS === 'android') {
    return readFile(uri, 'utf8');
  }
  // iOS gives the percent-encoded URL of a temporary copy, which belongs to the app.
  const copyPath = decodeURIComponent(uri);
  try {
    return await readFile(copyPath, 'utf8');
  } finally {
    await unlink(copyPath);
  }
}

export const nativeFiles: FileService = {
  async writeExportFile(fileName, text) {
    const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(filePath, text, 'utf8');
    return `file://${filePath}`;
  },
  async deleteExportFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
  async pickFile() {
    try {
      // No type filter: mail and cloud apps often give a JSON file another MIME type.
      const [{ uri, size }] = await pick({ mode: 'import' });
      return { sizeBytes: size ?? 0, readText: () => readPickedFile(uri) };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
