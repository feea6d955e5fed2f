import { expect } from '../support/journey';
import { becomePro, pressStoreControl, storeEvent } from '../support/pro';
import { openScanPage, spendFreeScans } from '../support/scan';
import { tour } from '../support/tour';

const SUBSCRIBE_BUTTON = /^(Subscribe for|Suscribirme)/;

tour('paywall', async ({ app, page, context, t, shot }) => {
  const getText = (key, values?) => t(`subscription:${key}`, values);
  async function captureNotice(name) {
    await expect(app.text(getText(`notices.${name}.title`))).toBeVisible();
    await shot(`paywall-${name}`);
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
  await shot('paywall-loading');
  await Promise.all(heldRequests.map((route) => route.continue()));
  await page.unroute('**/dev/store');
  await shot('paywall');

  await app.tap(t('terms'));
  await shot('legal-terms');
  await app.tap(t('back'));
  await app.tap(t('privacy'));
  await shot('legal-privacy');
  await app.tap(t('back'));

  await app.tap(getText('actions.restore'));
  await captureNotice('nothingToRestore');
  await app.tap(SUBSCRIBE_BUTTON);
  await shot('paywall-buying');
  await app.tap('Decline the card');
  await captureNotice('failed');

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
  await shot('paywall-trial');

  const duration = getText('durations.day', { count: 7 });
  await app.tap(getText('plans.startTrial', { duration }));
  await app.tap('Wait for approval');
  await captureNotice('pending');

  await pressStoreControl(app, 'Verification down');
  await pressStoreControl(app, 'Approve the payment');
  await captureNotice('unverified');
  await pressStoreControl(app, 'Verification down');
  await page.evaluate(() => mesuraDev.runtime.subscription.checkout.retryVerification());
  await expect(app.text(getText('welcome.title'))).toBeVisible();
  await shot('paywall-welcome');
});

tour('subscription', async ({ app, page, t, shot }) => {
  await app.open();
  await spendFreeScans(page);
  await page.evaluate(() => mesuraDev.runtime.subscription.refresh());
  await openScanPage(page);
  await expect(app.button(SUBSCRIBE_BUTTON)).toBeInViewport({ ratio: 1 });
  await shot('paywall-scans');
  await app.text(t('subscription:benefits.earlyAccess.title')).scrollIntoViewIfNeeded();
  await shot('paywall-scrolled');
  await app.tap(t('close'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('close') })
    .click();

  await app.tap(t('settings:title'));
  await shot('subscription-settings-free');
  await app.tap(new RegExp(`^${t('subscription:title')}`));
  await shot('subscription-free');

  await storeEvent(page, 'buy', { plan: 'monthly' });
  await app.tap(t('subscription:actions.getPro'));
  await shot('paywall-restorable');
  await app.tap(t('close'));

  await becomePro(page, { plan: 'monthly' });
  await shot('subscription-active');
  await app.tap(t('subscription:actions.changePlan'));
  await shot('subscription-change-plan');
  await app.tap(t('close'));

  for (const event of ['cancel', 'grace', 'pause', 'expire', 'hold']) {
    await storeEvent(page, event);
    await shot(`subscription-${event}`);
  }
  await app.tap(t('subscription:actions.getPro'));
  await shot('paywall-on-hold');
  await app.tap(t('close'));

  await storeEvent(page, 'resume');
  await app.tap(t('back'));
  await shot('subscription-settings-pro');
});
