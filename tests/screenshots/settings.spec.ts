import { tour } from '../support/tour';

tour('settings', async ({ app, shot }) => {
  await app.open();
  await shot('tab-bar');
});
