import { test } from '../support/screenshots';

test('health sources', async ({ app, context, page, t, captureScreen }) => {
  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(t('sources:link'));
  for (const topic of ['weight', 'fasting', 'water', 'food', 'coach']) {
    await page.getByRole('radio', { name: t(`sources:topics.${topic}`) }).tap();
    await captureScreen(`sources-${topic}`);
  }

  await context.setOffline(true);
  await page.getByRole('link').last().tap();
  await app.text(t('sources:linkOffline')).waitFor();
  await captureScreen('sources-offline');
});
