import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';

const SCENES = [
  {
    name: 'app-storage-failed',
    storedSettings: '{"version":1,',
    title: "Couldn't open your saved data",
  },
  {
    name: 'app-newer-version',
    storedSettings: '{"version":999,"data":{}}',
    title: 'Ginnel needs updating',
  },
];

for (const { name, storedSettings, title } of SCENES) {
  test(name, async ({ device, page, consoleProblems }) => {
    await page.addInitScript(
      json => localStorage.setItem('storage:settings', json),
      storedSettings,
    );

    await device.launchApp();

    await expect(page.getByText(title)).toBeVisible();
    await captureScene(device, name);
    expect(consoleProblems.splice(0).join()).toContain(
      'Local storage failed to open',
    );
  });
}
