import { signInWithoutUi } from '../support/account';
import { test } from '../support/screenshots';

test('settings', async ({ app, page, t, captureScreen }) => {
  const openRow = (key) =>
    page
      .getByRole('button')
      .filter({ has: page.getByText(t(key), { exact: true }) })
      .tap();

  await app.open();
  await app.tap(t('settings:title'));
  await captureScreen('settings');
  for (const preference of ['units', 'language', 'appearance']) {
    await openRow(`settings:${preference}.title`);
    await captureScreen(`settings-${preference}`);
    await app.tap(t('close'));
  }
  await openRow('settings:about.title');
  await captureScreen('settings-about');
  await app.tap(t('back'));

  await openRow('settings:goals.title');
  await captureScreen('goals');
  for (const detail of ['goal', 'activity', 'height', 'birthYear', 'sex']) {
    await openRow(`onboarding:${detail}.label`);
    await captureScreen(`goals-${detail}`);
    await app.tap(t('close'));
  }
  await app.tap(new RegExp(`${t('calories')}:`));
  await page.getByRole('textbox').fill('900');
  await app.tap(t('save'));
  await captureScreen('goals-target-too-low');
  await page.getByRole('textbox').fill('2000');
  await app.tap(t('save'));
  await app.text(t('settings:goals.edited')).waitFor();
  await captureScreen('goals-edited');
  await page.evaluate(() => mesuraDev.runtime.weight.record({ kg: 80 }));
  await app.text(t('settings:targetOffer.title')).scrollIntoViewIfNeeded();
  await captureScreen('goals-offer');
});

test('settings with an account and a month of data', async ({
  app,
  page,
  backend,
  t,
  captureScreen,
}) => {
  await app.open();
  await signInWithoutUi(page, backend, 'alex@example.com');
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 30));
  await page.evaluate(() =>
    mesuraDev.runtime.coach.saveRestrictions({
      diet: 'unrestricted',
      allergens: ['milk'],
      avoidedFoods: ['Kiwi'],
    }),
  );
  await app.tap(t('settings:title'));
  await page.getByRole('switch', { name: t('health:title') }).tap();
  await captureScreen('settings-signed-in');
  await app.text(t('settings:storageNotice')).scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');
});
