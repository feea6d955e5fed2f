import { test } from '../support/screenshots';

test('welcome and onboarding', async ({ app, page, t, captureScreen }) => {
  const selectOption = (name) => page.getByRole('radio', { name: new RegExp(`^${name}`) }).tap();
  const goForward = () => app.tap(t('continue'));
  async function fillField(key, text) {
    const field = page.getByRole('textbox', { name: t(key) });
    await field.fill(text);
    await field.blur();
  }

  await app.install();
  await captureScreen('welcome');
  await app.tap(t('onboarding:welcome.continueAsGuest'));
  await captureScreen('onboarding-1-preferences');
  await goForward();
  await goForward();
  await captureScreen('onboarding-2-goal-required');
  await selectOption(t('goals.fat_loss'));
  await captureScreen('onboarding-2-goal');
  await goForward();
  await selectOption(t('onboarding:sex.male'));
  await fillField('onboarding:birthYear.label', '2012');
  await goForward();
  await captureScreen('onboarding-3-under-18');
  await fillField('onboarding:birthYear.label', '1990');
  await captureScreen('onboarding-3-demographics');
  await goForward();
  await fillField('onboarding:height.label', '180');
  await selectOption('ft');
  await captureScreen('onboarding-4-height-imperial');
  await selectOption('cm');
  await captureScreen('onboarding-4-height');
  await goForward();
  await fillField('onboarding:weight.label', '55');
  await selectOption('lb');
  await captureScreen('onboarding-5-weight-imperial');
  await selectOption('kg');
  await goForward();
  await selectOption(t('onboarding:activity.level3.name'));
  await captureScreen('onboarding-6-activity');
  await goForward();
  await captureScreen('onboarding-7-underweight');
  await app.tap(t('back'));
  await app.tap(t('back'));
  await fillField('onboarding:weight.label', '85');
  await goForward();
  await app.tap(t('back'));
  await captureScreen('onboarding-5-weight');
  await goForward();
  await goForward();
  await captureScreen('onboarding-7-targets');
  await app.tap(t('sources:link'));
  await captureScreen('sources-targets');
  await app.tap(t('back'));
  await app.tap(t('onboarding:targets.confirm'));
  await captureScreen('onboarding-8-permissions');
});
