import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { setConnected } from './fakes/network';
import { listDeliveredTitles, listPendingRequests } from './fakes/notifications';
import {
  confirmPayment,
  isPaymentSheetOpen,
  listUnfinishedPurchases,
  offerTrial,
} from './fakes/store';
import { backend, closeApp, launchApp, launchOnboardedApp } from './support/app';
import { findText, tap, waitFor } from './support/controls';

const RENEWAL_TEXT = 'Renews on 7 January 2028';

async function completePurchase() {
  await confirmPayment(backend);
  await findText('Welcome to Pro');
  await tap('Continue');
}

async function openPaymentSheet(buttonName = /^Subscribe for 39,99 €/) {
  await launchOnboardedApp();
  await tap('Settings');
  await tap('Get Pro');
  await tap(buttonName);
  await waitFor(() => expect(isPaymentSheetOpen()).toBe(true));
}

test('a guest buys the yearly plan and returns to Settings as Pro', async () => {
  await openPaymentSheet();
  await completePurchase();

  await findText(RENEWAL_TEXT);
  await waitFor(() => expect(listUnfinishedPurchases()).toEqual([]));
});

test('Pro is kept after an offline restart', async () => {
  await openPaymentSheet();
  await completePurchase();
  await closeApp();
  setConnected(false);
  await launchApp();
  await tap('Settings');

  await findText(RENEWAL_TEXT);
});

test('a payment made while the app is closed grants Pro at the next launch', async () => {
  await openPaymentSheet();
  await closeApp();
  await confirmPayment(backend);
  await launchApp();
  await tap('Settings');

  await findText(RENEWAL_TEXT);
});

test('a trial delivers its reminder two days before the first charge', async () => {
  offerTrial();
  await openPaymentSheet(/^1 week free, then 39,99 € a year/);
  await confirmPayment(backend);
  await tap(/^Reminder before you pay/, 'switch');
  await waitFor(() => expect(listPendingRequests()).toHaveLength(1));
  await closeApp();

  jest.setSystemTime(Date.now() + 5 * DAY_MS + HOUR_MS);
  expect(listDeliveredTitles()).toEqual(['Your free trial ends on 14 January']);
});
