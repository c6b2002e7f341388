import { useRef } from 'react';
import { useStore } from 'react-redux';

import { useToast } from '../components/ToastProvider';
import type { DrinkEntry, DrinkTemplate } from '../domain/drinks/drink';
import { formatDrinkTitle } from '../domain/drinks/drinkText';
import { useServices } from '../services/ServicesContext';
import {
  useDeleteDrinkMutation,
  useRepeatDrinkMutation,
  useRestoreDrinkMutation,
} from '../store/drinks/drinksApi';
import { selectFix } from '../store/pubs/positionSlice';
import type { RootState } from '../store/rootReducer';

const MIN_REPEAT_INTERVAL_MS = 500;

export const SAVE_DRINK_ERROR =
  "Couldn't save this drink. Your phone may be out of space.";

/** Writes that take one gesture and offer undo. */
export function useDrinkActions() {
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const store = useStore<RootState>();
  const [addRepeat] = useRepeatDrinkMutation();
  const [deleteDrink] = useDeleteDrinkMutation();
  const [restoreDrink] = useRestoreDrinkMutation();
  const lastRepeatMsRef = useRef(0);

  function showUndoToast(
    message: string,
    undo: () => Promise<{ error?: unknown }>,
  ) {
    async function handleUndo() {
      const { error } = await undo();
      if (error) {
        showToast({
          message: "Couldn't undo that",
          isError: true,
          action: { label: 'Retry', onPress: handleUndo },
        });
      }
    }
    showToast({ message, action: { label: 'Undo', onPress: handleUndo } });
  }

  async function repeatDrink(template: DrinkTemplate) {
    // A double tap would log two drinks, and Undo removes only the second.
    const nowMs = clock.getNow().getTime();
    if (Math.abs(nowMs - lastRepeatMsRef.current) < MIN_REPEAT_INTERVAL_MS) {
      return;
    }
    lastRepeatMsRef.current = nowMs;

    // Read on demand: a subscription would re-render every row on each position update.
    const fix = selectFix(store.getState());
    const { data: drink } = await addRepeat({ template, fix });
    if (!drink) {
      showToast({ message: SAVE_DRINK_ERROR, isError: true });
      return;
    }
    haptics.playFeedback('selection');
    showUndoToast(`${formatDrinkTitle(drink)} logged`, () =>
      deleteDrink(drink.id),
    );
  }

  /** Resolves to whether the drink was deleted. */
  async function removeDrink(drink: DrinkEntry) {
    const { error } = await deleteDrink(drink.id);
    if (error) {
      showToast({ message: "Couldn't delete this drink", isError: true });
      return false;
    }
    haptics.playFeedback('impact');
    showUndoToast(`${formatDrinkTitle(drink)} deleted`, () =>
      restoreDrink(drink),
    );
    return true;
  }

  return { repeatDrink, removeDrink };
}
