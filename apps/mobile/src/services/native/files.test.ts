import { Platform } from 'react-native';
import { nativeModules } from '../../../testing/nativeModules';
import { nativeFiles } from './files';

const { ReactNativeFs, RNDocumentPicker } = nativeModules;
const TEXT = '{"notes":"Café 🍺"}';
const BASE64_TEXT = Buffer.from(TEXT).toString('base64');

describe('exports', () => {
  it('writes UTF-8 under the cache directory', async () => {
    const uri = await nativeFiles.writeExportFile('ginnel.json', TEXT);

    expect(uri).toBe('file:///app/Library/Caches/exports/ginnel.json');
    expect(ReactNativeFs.writeFile).toHaveBeenCalledWith(
      '/app/Library/Caches/exports/ginnel.json',
      BASE64_TEXT,
      {},
    );
  });

  it.each([
    [true, [['/app/Library/Caches/exports']]],
    [false, []],
  ])(
    'deletes the export directory only if it exists (%s)',
    async (isPresent, expectedCalls) => {
      ReactNativeFs.exists.mockResolvedValue(isPresent);

      await nativeFiles.deleteExportFiles();

      expect(ReactNativeFs.unlink.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('pickFile', () => {
  const COPY_SIZE_BYTES = 60_000_000;

  function pickFileAt(
    platform: 'android' | 'ios',
    uri: string,
    size: number | null = 22,
  ) {
    jest.replaceProperty(Platform, 'OS', platform);
    RNDocumentPicker.pick.mockResolvedValue([
      { uri, name: 'my export.json', size, type: 'application/json' },
    ]);
    ReactNativeFs.readFile.mockResolvedValue(BASE64_TEXT);
    ReactNativeFs.stat.mockResolvedValue({ size: COPY_SIZE_BYTES });
    return nativeFiles.pickFile();
  }

  it('reports the size without reading the file', async () => {
    const file = await pickFileAt('android', 'content://downloads/msf%3A7');

    expect(file?.sizeBytes).toBe(22);
    expect(ReactNativeFs.readFile).not.toHaveBeenCalled();
  });

  it("reads an Android content URI as it is, and keeps the user's file", async () => {
    const file = await pickFileAt('android', 'content://downloads/msf%3A7');

    expect(await file?.readText()).toBe(TEXT);
    expect(ReactNativeFs.readFile).toHaveBeenCalledWith(
      'content://downloads/msf%3A7',
    );
    expect(ReactNativeFs.unlink).not.toHaveBeenCalled();
  });

  it('reads and then deletes the iOS copy at its decoded path', async () => {
    const file = await pickFileAt('ios', 'file:///app/tmp/my%20export.json');

    expect(await file?.readText()).toBe(TEXT);
    expect(ReactNativeFs.unlink).toHaveBeenCalledWith(
      '/app/tmp/my export.json',
    );
  });

  it('measures a copy when the provider reports no size', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app/cache/1/import.json' },
    ]);

    const file = await pickFileAt('android', 'content://drive/7', null);

    expect(file?.sizeBytes).toBe(COPY_SIZE_BYTES);
  });

  it('rejects when a file of unknown size cannot be copied', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left on device' },
    ]);

    await expect(
      pickFileAt('android', 'content://drive/7', null),
    ).rejects.toThrow('No space left on device');
  });

  it('resolves to null when the picker is cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeFiles.pickFile()).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    RNDocumentPicker.pick.mockRejectedValue(error);

    await expect(nativeFiles.pickFile()).rejects.toBe(error);
  });
});
