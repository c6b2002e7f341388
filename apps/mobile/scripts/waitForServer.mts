import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves to true when `url` responds, or to false if `subprocess` ends first. */
export async function waitForServer(
  url: string,
  subprocess: Promise<unknown>,
): Promise<boolean> {
  let isRunning = true;
  subprocess.then(() => {
    isRunning = false;
  });
  while (isRunning && !(await isResponding(url))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  return isRunning;
}
