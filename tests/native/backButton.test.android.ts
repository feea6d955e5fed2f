import { BackHandler } from 'react-native';
import { launchApp, launchOnboardedApp, pressAndroidBack } from './support/app';
import { expectValue, find, tap, typeText } from './support/controls';
import { openAddFoodOption, openTab, takeFirstPhoto } from './support/steps';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
beforeEach(() => exitApp.mockClear());

test('back returns to the previous onboarding step', async () => {
  await launchApp();
  await tap('Continue without account');
  await tap('Continue');
  await find('radio', /^Fat loss/);
  pressAndroidBack();

  await find('radio', /^Metric/);
});

describe('after onboarding', () => {
  beforeEach(launchOnboardedApp);

  test('back closes a sheet before its page', async () => {
    await tap('Settings');
    await tap(/^Language/);
    await find('radio', 'Español');

    pressAndroidBack();
    await find('button', /^Language/);
    pressAndroidBack();
    await find('button', 'Add food');
  });

  test('back asks before it discards typed text, and a second back keeps the text', async () => {
    await openAddFoodOption('Manual');
    await typeText('Name', 'Oats');

    pressAndroidBack();
    await find('button', 'Keep editing');
    pressAndroidBack();
    await expectValue('textbox', 'Name', 'Oats');
  });

  test('back leaves a scanned meal waiting on Today', async () => {
    await openAddFoodOption(/^Scan photo/);
    await takeFirstPhoto();
    pressAndroidBack();

    await find('button', 'Your scan is ready, 4 foods · 650 kcal');
  });

  test('back leaves the app only from Today', async () => {
    await openTab('Progress');

    pressAndroidBack();
    await find('progressbar', 'Calories');
    expect(exitApp).not.toHaveBeenCalled();
    pressAndroidBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
