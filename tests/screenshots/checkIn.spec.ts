import { DAY_MS } from '@mesura/core/days';
import { runScenario } from '../support/checkIn';
import { grantConsent } from '../support/coach';
import { becomePro } from '../support/pro';
import { test } from '../support/screenshots';

const matchPrefix = (text) => new RegExp(`^${text}`);

test.beforeEach(({ app }) => app.open());

test('a ready check-in', async ({ app, page, t, captureScreen }) => {
  await runScenario(page, 'loadReadyCheckIn');
  await captureScreen('check-in-announcement');
  await becomePro(page);
  await grantConsent(page);
  await app.tap(matchPrefix(t('checkIn:card.announcement')));
  await app.text(/yogur/).waitFor();
  await captureScreen('check-in');
  await app.tap(matchPrefix(t('checkIn:stats.expenditure')));
  await captureScreen('check-in-expenditure');
  await app.tap(t('close'));
  await app.tap(matchPrefix(t('checkIn:target.accept', { target: '' })));
  await captureScreen('check-in-accepted');

  await app.advanceClock(4 * DAY_MS);
  await app.tap(t('checkIn:history.title'));
  await captureScreen('check-in-history');
  await app.tap(/28.* – /);
  await captureScreen('check-in-past');
});

test('a check-in with missing data', async ({ app, backend, context, page, t, captureScreen }) => {
  await runScenario(page, 'loadEarlyCheckIn');
  await becomePro(page);
  await app.tap(matchPrefix(t('checkIn:card.announcement')));
  await captureScreen('check-in-missing-data');
  backend.model.queue('{}');
  await grantConsent(page);
  await app.button(t('retry')).scrollIntoViewIfNeeded();
  await captureScreen('check-in-focus-failed');
  await context.setOffline(true);
  await captureScreen('check-in-offline');
});

test('days under half of the target', async ({ app, page, t, captureScreen }) => {
  await runScenario(page, 'loadReadyCheckIn');
  await page.evaluate(async () => {
    const { diary } = mesuraDev.runtime;
    for (const date of ['2026-12-29', '2026-12-31']) {
      const [, ...otherEntries] = await diary.entriesOn(date);
      for (const { id } of otherEntries) await diary.remove(id);
    }
    await diary.show('2026-12-29');
  });
  const confirmation = page.getByRole('switch', { name: t('today:completeDay.title') });
  await confirmation.waitFor();
  await captureScreen('day-part-logged');
  await confirmation.tap();
  await app.text(t('today:completeDay.counted')).waitFor();
  await captureScreen('day-complete');

  await becomePro(page);
  await app.tap(matchPrefix(t('checkIn:card.announcement')));
  await app.text(t('today:completeDay.excluded')).scrollIntoViewIfNeeded();
  await captureScreen('check-in-low-days');
});

test('a goal weight', async ({ app, page, t, captureScreen }) => {
  await runScenario(page, 'loadReadyCheckIn');
  await page.getByRole('tab', { name: t('tabs.Progress') }).tap();
  await captureScreen('goal-progress');

  await page.getByRole('tab', { name: t('tabs.Today') }).tap();
  await runScenario(page, 'loadReachedGoal');
  await runScenario(page, 'receiveSuspiciousReading');
  await captureScreen('goal-reached-and-suspicious-reading');
  await app.tap(t('progress:goal.setNew'));
  await page.getByRole('textbox', { name: t('progress:goal.title') }).fill('55');
  await app.tap(t('save'));
  await captureScreen('goal-too-low');
  await app.tap(t('progress:goal.remove'));
  await app.tap(t('settings:title'));
  await app.tap(matchPrefix(t('settings:goals.title')));
  await captureScreen('goal-unset');
});
