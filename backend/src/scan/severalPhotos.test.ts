import { ADDED_PHOTOS_WORDS } from '@mesura/core/recognition/addedPhotos';
import { CHICKEN, RICE } from '@mesura/core/recognition/testing/fixtures';
import sharp from 'sharp';
import { setUpBackend } from '../testing/fixtures';
import { createImage } from './testing/images';

const getBackend = setUpBackend();
let backend;
let user;

beforeEach(async () => {
  backend = getBackend();
  backend.model.always(JSON.stringify({ items: [RICE] }));
  user = await backend.guest();
});

/** The photos are 100, 200, … pixels wide. */
async function postPhotos(count, fields = {}) {
  const photo = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      createImage(100 * (index + 1), 100)
        .jpeg()
        .toBuffer(),
    ),
  );
  return user.upload('/scan/photo', { photo, requestId: 'scan', ...fields });
}
const getUsedScans = async () => (await user.get('/allowance')).json().scans.used;

test('four photos reach the model in one request, in order', async () => {
  await postPhotos(4);
  const sizes = await Promise.all(
    backend.model.requests[0].photos.map((photo) => sharp(photo).metadata()),
  );
  expect(sizes.map(({ width }) => width)).toEqual([100, 200, 300, 400]);
});

test('four photos use one scan', async () => {
  await postPhotos(4);
  expect(await getUsedScans()).toBe(1);
});

test.each([5, 7])('%i photos are refused, and the message gives the limit', async (count) => {
  const response = await postPhotos(count);
  expect(response.statusCode).toBe(400);
  expect(response.json()).toMatchObject({
    code: 'too_many_files',
    message: expect.stringContaining('at most 4'),
  });
});

test('a food that the model lists for two photos is counted once', async () => {
  const items = [1, 2].map((photoNumber) => ({ ...RICE, point: [500, 500, photoNumber] }));
  backend.model.queue(JSON.stringify({ items }));
  expect((await postPhotos(2)).json().items).toMatchObject([{ grams: RICE.grams }]);
});

test('a fix that adds a photo is included in the scan', async () => {
  const [rice] = (await postPhotos(1)).json().items;
  backend.model.queue(JSON.stringify({ add: [CHICKEN] }));
  const fix = JSON.stringify({ words: ADDED_PHOTOS_WORDS, items: [{ ...rice, id: 'rice' }] });
  expect((await postPhotos(2, { fix })).json().items).toHaveLength(2);
  expect(await getUsedScans()).toBe(1);
});

test('the same request id with another photo is not a free retry', async () => {
  await postPhotos(1);
  await postPhotos(2);
  expect(await getUsedScans()).toBe(2);
});
