import {
  injectDamagedProfile,
  injectLaunchFault,
  injectNewerSchemaVersion,
  injectRenderFault,
} from '../support/recovery';
import { test } from '../support/screenshots';

test.beforeEach(async ({ app, page, t }) => {
  // The app logs the injected faults, and captureScreen fails on any console error.
  await page.addInitScript(() => (console.error = () => undefined));
  await app.open();
  await app.button(t('settings:title')).waitFor();
});

test('a crashed page and an outdated app', async ({ app, page, t, captureScreen }) => {
  await injectRenderFault(page);
  await app.tap(t('settings:title'));
  await captureScreen('recovery-crash');

  await injectNewerSchemaVersion(page);
  await page.reload();
  await app.text(t('recovery.outdatedAppTitle')).waitFor();
  await captureScreen('recovery-outdated-app');
});

test('a failed launch', async ({ app, page, t, captureScreen }) => {
  await injectLaunchFault(page);
  await page.reload();
  await app.text(t('recovery.launchTitle')).waitFor();
  await captureScreen('recovery-launch');
});

test('a damaged diary', async ({ app, page, t, captureScreen }) => {
  await injectDamagedProfile(page);
  await page.reload();
  await app.tap(t('account:damaged.export'));
  await page.getByText(t('account:damaged.profile')).waitFor();
  await captureScreen('recovery-damaged');
  await app.tap(t('account:damaged.startFresh'));
  await captureScreen('recovery-damaged-confirm');
});
