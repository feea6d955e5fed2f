import type { Page } from '@playwright/test';

/** Makes the Settings page throw on render. Returns a callback that removes the fault. */
export async function injectRenderFault(page: Page) {
  await page.evaluate(() => {
    const { settings } = mesuraDev.runtime;
    const { define } = settings;
    settings.define = () => {
      throw new Error('Injected fault in settings.define');
    };
    globalThis.removeRenderFault = () => void (settings.define = define);
  });
  return () => page.evaluate(() => globalThis.removeRenderFault());
}

/** Makes the next launch fail to read the session. Returns a callback that removes the fault. */
export async function injectLaunchFault(page: Page) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.endsWith('mesura.session')) throw new Error(`Injected fault reading ${key}`);
      return getItem.call(this, key);
    };
    globalThis.removeLaunchFault = () => void (Storage.prototype.getItem = getItem);
  });
  return () => page.evaluate(() => globalThis.removeLaunchFault());
}

/** Gives the database a schema version that this build does not know. */
export const injectNewerSchemaVersion = (page: Page) =>
  page.evaluate(() => mesuraDev.runtime.db.write((sql) => sql.run('PRAGMA user_version = 999')));

/** Points the profile's table at an index's page, so that reading it fails as corrupt. */
export const injectDamagedProfile = (page: Page) =>
  page.evaluate(() =>
    mesuraDev.runtime.db.write(async (sql) => {
      await sql.run('PRAGMA writable_schema = ON');
      await sql.run(`UPDATE sqlite_schema SET rootpage = (
        SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_profiles_1'
      ) WHERE name = 'profiles'`);
    }),
  );
