import { setConnected } from './fakes/network';
import { confirmPayment, isPaymentSheetOpen, listUnfinishedPurchases } from './fakes/store';
import { backend, closeApp, launchApp, launchOnboardedApp } from './support/app';
import { findText, tap, waitFor } from './support/controls';

const RENEWAL_TEXT = 'Renews on 7 January 2028';

async function completePurchase() {
  await confirmPayment(backend);
  await findText('Welcome to Pro');
  await tap('Continue');
}

beforeEach(async () => {
  await launchOnboardedApp();
  await tap('Settings');
  await tap('Get Pro');
  await tap(/^Subscribe for 39,99 €/);
  await waitFor(() => expect(isPaymentSheetOpen()).toBe(true));
});

test('a guest buys the yearly plan and returns to Settings as Pro', async () => {
  await completePurchase();

  await findText(RENEWAL_TEXT);
  await waitFor(() => expect(listUnfinishedPurchases()).toEqual([]));
});

test('Pro is kept after an offline restart', async () => {
  await completePurchase();
  await closeApp();
  setConnected(false);
  await launchApp();
  await tap('Settings');

  await findText(RENEWAL_TEXT);
});

test('a payment made while the app is closed grants Pro at the next launch', async () => {
  await closeApp();
  await confirmPayment(backend);
  await launchApp();
  await tap('Settings');

  await findText(RENEWAL_TEXT);
});
