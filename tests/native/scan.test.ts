import { listRemainingPhotos } from './fakes/camera';
import { launchOnboardedApp } from './support/app';
import { find, tap, typeText, waitFor } from './support/controls';
import { expectEatenKcal, openAddFoodOption, takeFirstPhoto } from './support/steps';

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

test('no copy of the photo remains after the meal is saved', async () => {
  await takeFirstPhoto();
  expect(listRemainingPhotos()).toHaveLength(1);
  await tap(/^Save · /);

  await waitFor(() => expect(listRemainingPhotos()).toEqual([]));
});
