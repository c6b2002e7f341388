import type { UkDate } from '../domain/ukTime';
import { ChooseDrinkPubScreen } from '../screens/ChooseDrinkPub/ChooseDrinkPubScreen';
import { DrinkFormScreen } from '../screens/DrinkForm/DrinkFormScreen';
import { InsightsScreen } from '../screens/Insights/InsightsScreen';
import { PubDrinksScreen } from '../screens/PubDrinks/PubDrinksScreen';
import { WeekSummaryScreen } from '../screens/WeekSummary/WeekSummaryScreen';
import { MODAL_SCREEN_OPTIONS, RootStack } from './RootStack';

export type DrinkParamList = {
  /** `pubId` names a stored pub; null means "No pub" and undefined takes the default. */
  DrinkForm: { drinkId?: string; pubId?: string | null } | undefined;
  ChooseDrinkPub: undefined;
  PubDrinks: { pubId: string };
  Insights: undefined;
  WeekSummary: { weekStart: UkDate };
};

export const drinkRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="DrinkForm"
      component={DrinkFormScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
    <RootStack.Screen name="ChooseDrinkPub" component={ChooseDrinkPubScreen} />
    <RootStack.Screen name="PubDrinks" component={PubDrinksScreen} />
    <RootStack.Screen name="Insights" component={InsightsScreen} />
    <RootStack.Screen name="WeekSummary" component={WeekSummaryScreen} />
  </RootStack.Group>
);
