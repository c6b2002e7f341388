import { screen } from '@testing-library/react-native';

import { crawlRoutes } from '../src/navigation/crawlRoutes';
import { buildCrawlId } from './crawlFactory';
import type { Phone } from './phone';
import { renderScreen } from './render';

export function renderCrawlScreen(
  phone: Phone,
  name: 'CrawlEditor' | 'CrawlMode' | 'CrawlSummary' | 'AddStop',
) {
  return renderScreen(phone, {
    routes: crawlRoutes,
    route: { name, params: { crawlId: buildCrawlId(1) } },
  });
}

/** The pubs of the stop rows on screen, in order. */
export function listStopNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Stop \d+,/ })
    .map(row => String(row.props.accessibilityLabel).split(', ')[1] ?? '');
}
