import { listRemainingPhotos } from './fakes/camera';
import { backend, closeApp, launchApp, launchOnboardedApp } from './support/app';
import { find, findText, tap, typeText, waitFor } from './support/controls';
import { expectEatenKcal, openAddFoodOption, takeFirstPhoto } from './support/steps';

async function startFirstScan() {
  await tap('Take photo');
  await tap('Allow');
}

beforeEach(async () => {
  await launchOnboardedApp();
  await openAddFoodOption(/^Scan photo/);
});

// The scripted model identifies the plate by its pixels, so this fails if the upload alters them.
test('a camera photo is uploaded and becomes one meal in Today', async () => {
  await takeFirstPhoto();
  await tap(/^Save · /);

  await find('button', /^Salmon, rice and broccoli.* kcal$/);
  await expectEatenKcal(650);
});

test('the note is uploaded with the photo', async () => {
  await tap('Add a note');
  await typeText(/./, '180 g rice');
  await tap('Done');
  await takeFirstPhoto();

  await find('button', /^White rice, .*180 g/);
});

test('foods appear while the model is still writing', async () => {
  backend.model.queue({ maxLength: 600, streamEnd: 'hang' });
  await startFirstScan();

  await findText('2 foods so far');
});

test('a scan that a restart interrupts resumes and waits on Today', async () => {
  backend.model.queue({ hang: true });
  await startFirstScan();
  await waitFor(() => expect(backend.model.requests).toHaveLength(1));
  await closeApp();
  await launchApp();

  await find('button', /^Your scan is ready, 4 foods/);
});

test('no copy of the photo remains after the meal is saved', async () => {
  await takeFirstPhoto();
  expect(listRemainingPhotos()).toHaveLength(1);
  await tap(/^Save · /);

  await waitFor(() => expect(listRemainingPhotos()).toEqual([]));
});
