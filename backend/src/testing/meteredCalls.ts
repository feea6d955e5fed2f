import { createImage } from '../scan/testing/images';

export const MEAL_REPLY = JSON.stringify({
  items: [
    { name: 'Rice', grams: 100, kcal: 130, proteinG: 2.7, carbsG: 28, fatG: 0.3, confidence: 0.9 },
  ],
});

export const createPhoto = () => createImage().jpeg().toBuffer();

/** The metering tests use the photo scan, whose free allowance is 3 a day. */
export const requestScan = async (user, fields = {}, headers = {}) =>
  user.upload('/scan/photo', { ...fields, photo: await createPhoto() }, headers);

export async function requestScans(user, count: number, fields = {}, headers = {}) {
  for (let index = 0; index < count; index += 1) await requestScan(user, fields, headers);
}

export const fetchUsedScans = async (user): Promise<number> =>
  (await user.get('/allowance')).json().scans.used;
