import type { Page } from '@playwright/test';

/** Messages that the browser or a library logs, whatever the app does. */
const IGNORED_PATTERNS = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // React Navigation and the bottom sheet still use this prop.
  /^props\.pointerEvents is deprecated/,
];

/** Appends the page's warnings, errors and uncaught exceptions to `problems`. */
export function collectConsoleProblems(page: Page, problems: string[]) {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !IGNORED_PATTERNS.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
}
