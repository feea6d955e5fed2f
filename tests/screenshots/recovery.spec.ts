import { injectLaunchFault, injectRenderFault } from '../support/recovery';
import { tour } from '../support/tour';

tour('recovery', async ({ app, page, t, shot }) => {
  // The app logs both injected faults, and a tour fails on any console error.
  await page.addInitScript(() => (console.error = () => undefined));
  await app.open();
  await app.button(t('settings:title')).waitFor();
  await injectRenderFault(page);
  await app.tap(t('settings:title'));
  await shot('recovery-crash');

  await injectLaunchFault(page);
  await page.reload();
  await app.text(t('recovery.launchTitle')).waitFor();
  await shot('recovery-launch');
});
