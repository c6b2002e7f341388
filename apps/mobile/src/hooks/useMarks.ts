import { useCallback } from 'react';

import { useToast } from '../components/ToastProvider';
import type { MarkChanges, MarkKind } from '../domain/pubs/marks';
import {
  useGetMarksQuery,
  useUpdateMarkMutation,
} from '../store/pubs/marksApi';

/** Renders its caller again only when this one flag changes. */
export function useIsMarked(pubId: string, kind: MarkKind): boolean {
  const { isMarked } = useGetMarksQuery(undefined, {
    selectFromResult: ({ data }) => ({
      isMarked: data?.[pubId]?.[kind] ?? false,
    }),
  });
  return isMarked;
}

/** The returned function reports a failed write to the user and resolves to false. */
export function useUpdateMark() {
  const [updateMark] = useUpdateMarkMutation();
  const showToast = useToast();

  return useCallback(
    async (pubId: string, changes: MarkChanges): Promise<boolean> => {
      const { error } = await updateMark({ pubId, changes });
      if (error) {
        showToast({ message: "Couldn't save that. Try again.", isError: true });
      }
      return !error;
    },
    [showToast, updateMark],
  );
}
