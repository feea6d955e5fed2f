import { logLunch } from '../support/coach';
import { expectEatenKcal } from '../support/diary';
import { test } from '../support/journey';

test('a migration that was killed before its commit runs again at the next launch', async ({
  app,
  page,
}) => {
  // Only the first launch's first COMMIT is kept from SQLite's worker.
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      const isFirstCommit = message.data?.source === 'COMMIT' && !sessionStorage.isCommitWithheld;
      if (isFirstCommit) sessionStorage.isCommitWithheld = 'true';
      else postMessage.call(this, message);
    };
  });
  await page.goto(process.env.APP_URL);
  await page.waitForFunction(() => sessionStorage.isCommitWithheld);

  await app.open();
  await logLunch(page);

  await expectEatenKcal(page, '1,077');
});
