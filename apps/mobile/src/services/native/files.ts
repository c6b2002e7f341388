import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileService, PickedFile } from '../files';

/** On Android, react-native-share can share only files under the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function readAndDeleteFile(filePath: string): Promise<string> {
  try {
    return await readFile(filePath, 'utf8');
  } finally {
    await unlink(filePath);
  }
}

/** `copyUri` is the percent-encoded URL of a temporary copy, which belongs to the app. */
async function openTemporaryCopy(copyUri: string): Promise<PickedFile> {
  const copyPath = decodeURIComponent(copyUri);
  const { size } = await stat(copyPath);
  return { sizeBytes: size, readText: () => readAndDeleteFile(copyPath) };
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function pickDocument(): Promise<PickedFile> {
  // No type filter: mail and cloud apps often give a JSON file another MIME type.
  const [{ uri, size }] = await pick({ mode: 'import' });
  if (Platform.OS === 'ios') {
    return openTemporaryCopy(uri);
  }
  // An Android provider may report no size, and then only a copy can be measured.
  return size === null
    ? openTemporaryCopy(await copyToCache(uri))
    : { sizeBytes: size, readText: () => readFile(uri, 'utf8') };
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
      return await pickDocument();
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
