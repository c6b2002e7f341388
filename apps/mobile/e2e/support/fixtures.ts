import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { Client, defaults } from 'pg';
import { collectConsoleProblems } from './consoleProblems';
import { Device } from './Device';

// For a URL without a host or user, match the defaults of libpq, which the server uses.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
defaults.host = existsSync(DEBIAN_SOCKET_DIRECTORY)
  ? DEBIAN_SOCKET_DIRECTORY
  : '/tmp';
defaults.user = userInfo().username;

interface Fixtures {
  /** The phone that shows `page`. */
  device: Device;
  secondDevice: Device;
  /** A connection to the server's PostgreSQL database. */
  database: Client;
  /** Fails the test unless it is empty at the end. */
  consoleProblems: string[];
}

async function provideDevice(
  page: Page,
  consoleProblems: string[],
  runTest: (device: Device) => Promise<void>,
) {
  collectConsoleProblems(page, consoleProblems);
  await runTest(new Device(page, await page.context().newCDPSession(page)));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

export const test = baseTest.extend<Fixtures>({
  consoleProblems: async ({}, runTest) => {
    const problems: string[] = [];
    await runTest(problems);
    expect([...new Set(problems)], 'console warnings and errors').toEqual([]);
  },
  device: ({ page, consoleProblems }, runTest) =>
    provideDevice(page, consoleProblems, runTest),
  secondDevice: async ({ browser, consoleProblems }, runTest) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), consoleProblems, runTest);
    await context.close();
  },
  database: async ({ request }, runTest) => {
    const response = await request.get('/api/dev/database');
    const client = new Client((await response.json()).url);
    await client.connect();
    await runTest(client);
    await client.end();
  },
});

export { expect };
