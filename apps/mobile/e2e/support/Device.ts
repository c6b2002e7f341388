import { randomUUID } from 'node:crypto';
import {
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';
import { LEEDS_CENTER } from '../../dev/standIns/location';
import type { Coordinate } from '../../src/domain/geo';
import { PHONE_SIZES, type PhoneSize } from './phoneSizes';

const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

type TabName = 'Discover' | 'Crawls' | 'Drinks' | 'My Pubs' | 'Settings';

interface LaunchOptions {
  /** Defaults to the centre of Leeds. Null denies the permission. */
  location?: Coordinate | null;
  /** The device's clock runs on from this ISO time. The server keeps the real time. */
  now?: string;
  /** The link that launches the app. */
  link?: string;
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Requests for what a phone has without a connection: the app itself and the cached map. */
function isAvailableOffline({ pathname }: URL): boolean {
  return !pathname.startsWith('/api/') || pathname.endsWith('/streets.geojson');
}

/** Runs in the page. Chromium's offline emulation resets `navigator.onLine` on a reload. */
function overrideOnlineState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('network') !== 'offline',
  });
}

/** One phone: a browser context with its own storage, clock, location and connection. */
export class Device {
  readonly page: Page;
  private readonly devToolsSession: CDPSession;

  constructor(page: Page, devToolsSession: CDPSession) {
    this.page = page;
    this.devToolsSession = devToolsSession;
  }

  /** Opens a fresh install, which shows the age gate. */
  async launchApp({ location = LEEDS_CENTER, now, link }: LaunchOptions = {}) {
    await this.page.addInitScript(overrideOnlineState);
    await this.setSize(PHONE_SIZES.regular);
    await this.setLocation(location);
    if (now !== undefined) {
      await this.page.clock.setSystemTime(now);
    }
    await this.page.goto(link === undefined ? '/' : `/#${link}`);
  }

  /** Launches the app and passes the age gate and the location explainer. */
  async completeOnboarding(options: LaunchOptions = {}) {
    await this.launchApp(options);
    await this.answerOnboarding();
  }

  /** The age gate must be showing. */
  async answerOnboarding() {
    await this.pressButton('Yes');
    const allowButton = this.page.getByRole('button', {
      name: 'Allow location',
    });
    await allowButton.click();
    await expect(allowButton).toBeHidden();
  }

  async restartApp() {
    await this.page.reload();
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async toggleCheckbox(name: string) {
    await this.page.getByRole('checkbox', { name, exact: true }).click();
  }

  async openLink(url: string) {
    await this.page.goto(`/#${url}`);
  }

  async setSize({ width, height, insets }: PhoneSize) {
    await this.devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets,
    });
    await this.page.setViewportSize({ width, height });
  }

  async setLocation(location: Coordinate | null, accuracyM = 10) {
    const context = this.page.context();
    if (location === null) {
      await context.clearPermissions();
      await context.grantPermissions(CLIPBOARD_PERMISSIONS);
      return;
    }
    await context.setGeolocation({
      latitude: location.lat,
      longitude: location.lon,
      accuracy: accuracyM,
    });
    await context.grantPermissions([...CLIPBOARD_PERMISSIONS, 'geolocation']);
  }

  /** Applies from the next location request, and lasts through a restart. */
  async setLocationFailure(failure: 'blocked' | 'switchedOff' | 'timedOut') {
    await this.setLocation(null);
    await this.page.evaluate(
      value => sessionStorage.setItem('locationFailure', value),
      failure,
    );
  }

  /** Changes the clock and returns the app to the foreground, where it reads the clock again. */
  async setTime(now: string) {
    await this.page.clock.setSystemTime(now);
    await this.page.locator('html').dispatchEvent('visibilitychange');
  }

  async goOffline() {
    await this.page.route(isAvailableOffline, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.setNetworkState('offline');
  }

  async goOnline() {
    await this.setNetworkState('online');
  }

  private async setNetworkState(state: 'online' | 'offline') {
    await this.page.context().setOffline(state === 'offline');
    await this.page.evaluate(eventName => {
      sessionStorage.setItem('network', eventName);
      window.dispatchEvent(new Event(eventName));
    }, state);
  }

  /** Returns the copied or shared text. */
  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async readSignInCode(email: string): Promise<string> {
    const response = await this.page.request.get('/api/dev/sign-in-code', {
      params: { email },
      failOnStatusCode: true,
    });
    return (await response.json()).code;
  }

  /** The sign-in screen must be showing. Returns its code input. */
  async requestSignInCode(email: string): Promise<Locator> {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.pressButton('Email me a code');
    const codeInput = this.page.getByRole('textbox', { name: '6-digit code' });
    await codeInput.waitFor();
    return codeInput;
  }

  /** Completes the sign-in screen, which must be showing. Returns the address. */
  async completeSignIn(email = createEmail()): Promise<string> {
    const codeInput = await this.requestSignInCode(email);
    await codeInput.fill(await this.readSignInCode(email));
    await expect(codeInput).toBeHidden();
    return email;
  }

  /** Signs in from the Settings tab. Returns the address. */
  async signIn(email?: string): Promise<string> {
    await this.openTab('Settings');
    await this.pressButton(/^Sign in/);
    return this.completeSignIn(email);
  }

  /** The Settings tab must be showing. */
  async signOut() {
    await this.pressButton('Sign out');
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
  }
}
