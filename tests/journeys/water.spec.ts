import { expect, test } from '../support/journey';

test('each tap on the tile adds a glass, and Undo removes the last', async ({ app, page }) => {
  await app.open({ units: 'imperial' });
  await app.button(/^Water, 0 of 64 fl oz/).click({ clickCount: 3 });
  await expect(app.button(/^Water, 24 of/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^Water, 16 of/)).toBeVisible();

  await page.evaluate(() => {
    mesuraDev.runtime.db.write = () => Promise.reject(new Error('Simulated write failure'));
  });
  await app.tap(/^Water, 16 of/);
  await expect(page.getByRole('status')).toContainText("Couldn't save");
});

test('a glass size set in fl oz is unchanged by saving it in ml', async ({ app, page }) => {
  async function selectUnit(name) {
    await app.tap(/^Unit/);
    await page.getByRole('radio', { name }).tap();
  }
  await app.open({ units: 'imperial' });
  await app.tap('Water log and goal');
  await app.tap(/^Glass size/);
  await page.getByLabel('Amount', { exact: true }).fill('12');
  await app.tap('Save');
  await selectUnit(/^ml/);
  await app.tap(/^Glass size.*355 ml/);
  await app.tap('Save');
  await selectUnit(/^fl oz/);

  await expect(app.button('Add a glass · 12 fl oz')).toBeVisible();
  const glassMl = await page.evaluate(() => mesuraDev.runtime.water.store.getState().glassMl);
  expect(glassMl).toBeCloseTo(354.882, 3);
});
