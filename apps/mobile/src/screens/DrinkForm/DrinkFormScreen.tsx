import { skipToken } from '@reduxjs/toolkit/query/react';

import { DrinksPlaceholder } from '../../components/DrinksPlaceholder';
import { StackScreen } from '../../components/StackScreen';
import type { RootScreenProps } from '../../navigation/types';
import { useGetDrinkQuery } from '../../store/drinks/drinksApi';
import { DrinkForm } from './components/DrinkForm';

export function DrinkFormScreen({ route }: RootScreenProps<'DrinkForm'>) {
  const { drinkId, pubId } = route.params ?? {};
  const drinkQuery = useGetDrinkQuery(drinkId ?? skipToken);

  if (drinkId === undefined) {
    return <DrinkForm drink={null} chosenPubId={pubId} />;
  }
  if (drinkQuery.data) {
    return <DrinkForm drink={drinkQuery.data} chosenPubId={pubId} />;
  }
  return (
    <StackScreen title="Edit drink" backLabel="Cancel">
      <DrinksPlaceholder
        query={drinkQuery}
        title="This drink has been deleted"
        hint="It may have been removed on another phone."
      />
    </StackScreen>
  );
}
