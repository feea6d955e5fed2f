// Steps that several journeys share.
import { Platform } from 'react-native';
import { expectValue, find, tap, typeText } from './controls';

export const openTab = (name: string) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

export const expectEatenKcal = (expectedKcal: number) =>
  expectValue('progressbar', 'Calories', new RegExp(`^${expectedKcal} `));

export async function openAddFoodOption(name: string | RegExp) {
  await tap('Add food');
  await tap(name);
}

/** On the manual form: logs 80 g at 379 kcal per 100 g. */
export async function submitOats() {
  await typeText('Name', 'Oats');
  await typeText('Amount', '80');
  await typeText('Calories', '379');
  await tap('Add to lunch · 303 kcal');
}

export async function logOats() {
  await openAddFoodOption('Manual');
  await submitOats();
  await expectEatenKcal(303);
}

export async function startFirstFast() {
  await openTab('Fasting');
  await tap('Start fast');
  await tap('Got it, start');
  await find('button', 'End fast');
}

/** On the camera page, without AI consent yet: photographs the sample plate and waits for its review. */
export async function takeFirstPhoto() {
  await tap('Take photo');
  await tap('Allow');
  await find('button', /^Save · /);
}
