import {
  applyMarkChanges,
  createEmptyMark,
  type MarkChanges,
  type MarksByPubId,
} from '../../domain/pubs/marks';
import type { Pub } from '../../domain/pubs/pub';
import { listMarkedPubIds, marksDocument } from '../../storage/pubs/marks';
import { listPubsByIds } from '../../storage/pubs/pubRepository';
import { baseApi, createQueryFn } from '../baseApi';

export const marksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMarks: build.query<MarksByPubId, void>({
      queryFn: createQueryFn((_, { documents }) =>
        documents.read(marksDocument),
      ),
      providesTags: ['Mark'],
    }),

    listMarkedPubs: build.query<Pub[], void>({
      queryFn: createQueryFn(async (_, { database, documents }) =>
        listPubsByIds(database, await listMarkedPubIds(documents)),
      ),
      providesTags: ['Mark', 'Pub'],
    }),

    updateMark: build.mutation<void, { pubId: string; changes: MarkChanges }>({
      queryFn: createQueryFn(
        async ({ pubId, changes }, { documents, createTimestamp }) => {
          await documents.update(marksDocument, marks => {
            const updatedAt = createTimestamp(marks[pubId]?.updatedAt);
            const mark = marks[pubId] ?? createEmptyMark(pubId, updatedAt);
            return {
              ...marks,
              [pubId]: applyMarkChanges(mark, changes, updatedAt),
            };
          });
        },
      ),
      invalidatesTags: ['Mark'],
    }),
  }),
});

export const {
  useGetMarksQuery,
  useListMarkedPubsQuery,
  useUpdateMarkMutation,
} = marksApi;
