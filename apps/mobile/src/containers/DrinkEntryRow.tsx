import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { createAccessibilityActions } from '../components/createAccessibilityActions';
import { DrinkRow } from '../components/DrinkRow';
import type { DrinkEntry } from '../domain/drinks/drink';
import { useDrinkActions } from '../hooks/useDrinkActions';

interface DrinkEntryRowProps {
  drink: DrinkEntry;
  timeText: string;
  pubName?: string | null;
  notes?: string | null;
}

/** A logged drink: a tap edits it and a long press deletes it. */
export const DrinkEntryRow = memo(
  ({ drink, ...rowProps }: DrinkEntryRowProps) => {
    const navigation = useNavigation();
    const { removeDrink } = useDrinkActions();
    const handleDelete = () => removeDrink(drink);
    return (
      <DrinkRow
        {...rowProps}
        drink={drink}
        rating={drink.rating}
        onPress={() => navigation.navigate('DrinkForm', { drinkId: drink.id })}
        onLongPress={handleDelete}
        {...createAccessibilityActions({ Delete: handleDelete })}
      />
    );
  },
);
