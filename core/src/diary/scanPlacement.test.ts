import { addDefaultTime, findPhotoPlacement } from './scanPlacement';

const CONTEXT = {
  now: Date.parse('2027-01-07T21:30+01:00'),
  timeZone: 'Europe/Madrid',
  language: 'en',
};

test.each([
  ['2027:01:07 08:05:59', { date: '2027-01-07', slot: 'breakfast', time: '08:05' }],
  ['2026:12:31 19:45:00', { date: '2026-12-31', slot: 'dinner', time: '19:45' }],
])('a photo taken at %s is placed at %j', (exifDateTime, expected) => {
  expect(findPhotoPlacement(exifDateTime, CONTEXT)).toEqual(expected);
});

test.each([
  '2026:12:30 23:59:00',
  '2027:01:08 00:00:00',
  '0000:00:00 00:00:00',
  '2027:01:07 25:00:00',
  '    :  :     :  :  ',
  undefined,
])('the photo date %j is ignored', (exifDateTime) => {
  expect(findPhotoPlacement(exifDateTime, CONTEXT)).toBeUndefined();
});

test.each([
  [{ date: '2027-01-07', slot: 'dinner' }, '21:30'],
  [{ date: '2027-01-07', slot: 'breakfast' }, '08:30'],
  [{ date: '2027-01-06', slot: 'dinner' }, '19:30'],
  [{ date: '2027-01-06', slot: 'dinner', time: '22:10' }, '22:10'],
])('a live photo for %j gets the time %s', (target, time) => {
  expect(addDefaultTime(target, CONTEXT)).toEqual({ ...target, time });
});
