import { signInWithoutUi } from '../support/account';
import { stockPantry } from '../support/coach';
import { becomePro, pressStoreControl, storeEvent } from '../support/pro';
import { openScanPage, spendFreeScans } from '../support/scan';
import { expect, test } from '../support/screenshots';

const SUBSCRIBE_BUTTON = /^(Subscribe for|Suscribirme)/;
const TRIAL_BUTTON = /^7 (days free|días gratis)/;

test('paywall', async ({ app, page, context, t, captureScreen }) => {
  const getText = (key, values?) => t(`subscription:${key}`, values);
  async function captureNotice(name) {
    await expect(app.text(getText(`notices.${name}.title`))).toBeVisible();
    await captureScreen(`paywall-${name}`);
  }
  async function reopenPaywall() {
    await app.tap(t('close'));
    await app.tap(getText('actions.getPro'));
  }

  await app.open();
  await app.tap(t('settings:title'));
  const heldRequests = [];
  await page.route('**/dev/store', (route) => heldRequests.push(route));
  await app.tap(getText('actions.getPro'));
  await captureScreen('paywall-loading');
  await Promise.all(heldRequests.map((route) => route.continue()));
  await page.unroute('**/dev/store');
  await captureScreen('paywall');

  await app.tap(t('terms'));
  await captureScreen('legal-terms');
  await app.tap(t('back'));
  await app.tap(t('privacy'));
  await captureScreen('legal-privacy');
  await app.tap(t('back'));

  await app.tap(getText('actions.restore'));
  await captureNotice('nothingToRestore');
  await app.tap(SUBSCRIBE_BUTTON);
  await captureScreen('paywall-buying');
  await app.tap('Decline the card');
  await captureNotice('failed');
  await app.tap(SUBSCRIBE_BUTTON);
  await app.tap('Cancel');
  await captureNotice('cancelled');

  await pressStoreControl(app, 'Offer an introductory price');
  await reopenPaywall();
  await expect(app.button(/24[.,]99/)).toBeVisible();
  await captureScreen('paywall-introductory-price');
  await pressStoreControl(app, 'Offer an introductory price');

  await reopenPaywall();
  await context.setOffline(true);
  await captureNotice('offline');
  await context.setOffline(false);

  await pressStoreControl(app, 'Store unreachable');
  await reopenPaywall();
  await captureNotice('storeUnreachable');
  await pressStoreControl(app, 'Store unreachable');
  await pressStoreControl(app, 'Offer a trial');
  await app.tap(t('retry'));
  await page.evaluate(() => mesuraDev.runtime.reminders.requestPermission());
  await expect(page.getByRole('radio').first()).toBeInViewport({ ratio: 1 });
  await captureScreen('paywall-trial');

  await app.tap(TRIAL_BUTTON);
  await app.tap('Wait for approval');
  await captureNotice('pending');

  await pressStoreControl(app, 'Verification down');
  await pressStoreControl(app, 'Approve the payment');
  await captureNotice('unverified');
  await pressStoreControl(app, 'Verification down');
  await page.evaluate(() => mesuraDev.runtime.subscription.checkout.retryVerification());
  await expect(app.text(t('paywall:welcome.title'))).toBeVisible();
  await captureScreen('paywall-welcome');
});

test('paywall previews', async ({ app, page, t, captureScreen }) => {
  async function capturePreviews(name) {
    await app.tap(t('subscription:actions.getPro'));
    for (const position of [1, 2, 3, 4, 5, 6]) {
      const pageDots = app.button(t('paywall:nextPreview', { position, total: 6 }));
      await pageDots.waitFor();
      await captureScreen(`paywall-${name}-${position}`);
      await pageDots.tap();
    }
  }

  await app.open();
  await app.tap(t('settings:title'));
  await capturePreviews('example');
  await app.tap(t('close'));

  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 30));
  await stockPantry(page, [{ name: t('pantry:staples.rice') }]);
  await capturePreviews('own-data');
  await app.tap(t('paywall:comparison.open'));
  await captureScreen('paywall-comparison');
});

test('subscription', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await spendFreeScans(page);
  await page.evaluate(() => mesuraDev.runtime.subscription.refresh());
  await openScanPage(page);
  await expect(app.button(SUBSCRIBE_BUTTON)).toBeInViewport({ ratio: 1 });
  await captureScreen('paywall-scans');
  await app.button(t('paywall:comparison.open')).scrollIntoViewIfNeeded();
  await captureScreen('paywall-scrolled');
  await app.tap(t('close'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('close') })
    .tap();

  await app.tap(t('settings:title'));
  await captureScreen('subscription-settings-free');
  await app.tap(new RegExp(`^${t('subscription:title')}`));
  await captureScreen('subscription-free');

  await storeEvent(page, 'buy', { plan: 'monthly' });
  await app.tap(t('subscription:actions.getPro'));
  await captureScreen('paywall-restorable');
  await app.tap(t('close'));

  await becomePro(page, { plan: 'monthly' });
  await captureScreen('subscription-active');
  await app.tap(t('subscription:actions.changePlan'));
  await captureScreen('subscription-change-plan');
  await app.tap(t('close'));

  for (const event of ['cancel', 'grace', 'pause', 'expire', 'hold']) {
    await storeEvent(page, event);
    await captureScreen(`subscription-${event}`);
  }
  await app.tap(t('subscription:actions.getPro'));
  await captureScreen('paywall-on-hold');
  await app.tap(t('close'));

  await storeEvent(page, 'resume');
  await app.tap(t('back'));
  await captureScreen('subscription-settings-pro');
});

test('purchase transfer', async ({ app, backend, page, t, captureScreen }) => {
  const owner = await backend.signIn('owner@mesura.test');
  const { token } = (await owner.post('/dev/store', { event: 'buy' })).json();
  const claimForOwner = () =>
    owner.post('/subscription/receipts', { store: 'app_store', token, takeOver: true });
  await claimForOwner();
  await app.open();
  await signInWithoutUi(page, backend, 'other@mesura.test');
  await pressStoreControl(app, 'Verification down');
  await app.tap(t('settings:title'));
  await app.tap(t('subscription:actions.getPro'));
  await app.tap(t('subscription:actions.restorePurchases'));
  await expect(app.text(t('subscription:notices.checkingRestore.title'))).toBeVisible();
  await captureScreen('paywall-checking-restore');

  await owner.post('/dev/store/verification', { available: true });
  await page.evaluate(() => mesuraDev.runtime.subscription.checkout.retryVerification());
  await expect(app.text(t('subscription:transfer.title'))).toBeVisible();
  await captureScreen('paywall-transfer-question');
  await app.tap(t('subscription:transfer.confirm'));
  await app.tap(t('continue'));

  await claimForOwner();
  await app.tap(new RegExp(`^${t('subscription:title')}`));
  await expect(app.text(t('subscription:notices.transferred.title')).first()).toBeVisible();
  await captureScreen('subscription-transferred');
});
