import {
  mergePreferences,
  type ImportCounts,
} from '../../domain/exports/merge';
import {
  assertImportableSize,
  parseExportFile,
} from '../../domain/exports/parseExportFile';
import { getUkDate } from '../../domain/ukTime';
import type { ShareOutcome } from '../../services/share';
import { readExportFile } from '../../storage/exports/exportRepository';
import { importRecords } from '../../storage/exports/importRepository';
import { settingsDocument } from '../../storage/settings';
import { baseApi, createQueryFn } from '../baseApi';
import { saveSettings } from '../settingsSlice';

export const exportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    exportData: build.mutation<ShareOutcome, void>({
      queryFn: createQueryFn(async (_, { database, documents, services }) => {
        const now = services.clock.getNow();
        const file = await readExportFile(database, documents, now);
        const uri = await services.files.writeExportFile(
          `ginnel-${getUkDate(now)}.json`,
          JSON.stringify(file),
        );
        return services.share.shareFile(uri, 'application/json');
      }),
    }),
    /** Resolves to null when the user cancels the file picker. */
    importData: build.mutation<ImportCounts | null, void>({
      queryFn: createQueryFn(
        async (_, { database, documents, services }, { dispatch }) => {
          const pickedFile = await services.files.pickFile();
          if (pickedFile === null) {
            return null;
          }
          assertImportableSize(pickedFile.sizeBytes);
          const file = parseExportFile(await pickedFile.readText());

          const now = services.clock.getNow();
          const counts = await importRecords(database, documents, file, now);
          const settings = await documents.read(settingsDocument);
          const preferences = mergePreferences(file.preferences, settings);
          await dispatch(saveSettings(preferences));
          return {
            ...counts,
            preferenceCount: Object.keys(preferences).length,
          };
        },
      ),
      invalidatesTags: ['Pub', 'Mark', 'Crawl', 'Drink'],
    }),
  }),
});

export const { useExportDataMutation, useImportDataMutation } = exportsApi;
