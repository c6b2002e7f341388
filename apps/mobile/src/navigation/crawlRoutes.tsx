import type { Place, Pub } from '../domain/pubs/pub';
import { AddStopScreen } from '../screens/AddStop/AddStopScreen';
import { CrawlEditorScreen } from '../screens/CrawlEditor/CrawlEditorScreen';
import { CrawlModeScreen } from '../screens/CrawlMode/CrawlModeScreen';
import { CrawlSummaryScreen } from '../screens/CrawlSummary/CrawlSummaryScreen';
import { PlanCrawlScreen } from '../screens/PlanCrawl/PlanCrawlScreen';
import { PlanStartScreen } from '../screens/PlanStart/PlanStartScreen';
import { MODAL_SCREEN_OPTIONS, RootStack } from './RootStack';

export type CrawlParamList = {
  CrawlEditor: { crawlId: string };
  AddStop: { crawlId: string; replacedStopId?: string };
  /** Without a `start`, the plan begins at the user's position or town. */
  PlanCrawl: { start?: Pub | Place } | undefined;
  PlanStart: undefined;
  CrawlMode: { crawlId: string };
  CrawlSummary: { crawlId: string };
};

export const crawlRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="CrawlEditor" component={CrawlEditorScreen} />
    <RootStack.Screen
      name="AddStop"
      component={AddStopScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
    <RootStack.Screen name="PlanCrawl" component={PlanCrawlScreen} />
    <RootStack.Screen
      name="PlanStart"
      component={PlanStartScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
    <RootStack.Screen
      name="CrawlMode"
      component={CrawlModeScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
    <RootStack.Screen name="CrawlSummary" component={CrawlSummaryScreen} />
  </RootStack.Group>
);
