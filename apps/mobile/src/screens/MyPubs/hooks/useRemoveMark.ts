import { MARK_APPEARANCE } from '../../../components/markAppearance';
import { useToast } from '../../../components/ToastProvider';
import { getToggleChanges, type MarkKind } from '../../../domain/pubs/marks';
import type { Pub } from '../../../domain/pubs/pub';
import { useUpdateMark } from '../../../hooks/useMarks';
import { useServices } from '../../../services/ServicesContext';
import { useGetMarksQuery } from '../../../store/pubs/marksApi';

/** The returned function removes only the `kind` mark of a pub, and offers undo. */
export function useRemoveMark(kind: MarkKind) {
  const { clock, haptics } = useServices();
  const { data: marks } = useGetMarksQuery();
  const updateMark = useUpdateMark();
  const showToast = useToast();

  return async (pub: Pub) => {
    const visitedAt = marks?.[pub.id]?.visitedAt ?? null;
    const undoChanges =
      kind === 'visited' ? { visited: true, visitedAt } : { [kind]: true };
    if (
      await updateMark(pub.id, getToggleChanges(kind, false, clock.getNow()))
    ) {
      haptics.playFeedback('impact');
      showToast({
        message: `Removed from ${MARK_APPEARANCE[kind].listName}`,
        action: {
          label: 'Undo',
          onPress: () => updateMark(pub.id, undoChanges),
        },
      });
    }
  };
}
