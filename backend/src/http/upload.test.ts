import { Readable } from 'node:stream';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { waitUntil } from '../testing/fixtures';
import { createUploadReader, MAX_CONCURRENT_SHRINKS } from './upload';

const RULE = { field: 'photo', maxBytes: 100 };

const createRequest = () => ({
  headers: { 'content-length': '1' },
  raw: { destroyed: false },
  parts: () => [{ type: 'file', fieldname: 'photo', file: Readable.from([Buffer.alloc(1)]) }],
});

/** Starts an admission while the maximum number of shrinks is running. */
async function startBlockedAdmission() {
  const { admitUpload, readUpload } = createUploadReader();
  const shrinkResolvers = [];
  const shrink = () => new Promise((resolve) => shrinkResolvers.push(resolve));
  for (let index = 0; index < MAX_CONCURRENT_SHRINKS; index += 1) {
    void readUpload(createRequest(), RULE, shrink);
  }
  await waitUntil(() => shrinkResolvers.length === MAX_CONCURRENT_SHRINKS);
  return { admission: admitUpload(async () => 'admitted'), finishShrink: shrinkResolvers[0] };
}

test('an upload is not admitted while the maximum number of shrinks is running', async () => {
  const { admission } = await startBlockedAdmission();
  expect(await Promise.race([admission, waitForNextTurn('pending')])).toBe('pending');
});

test('a waiting upload is admitted when a shrink finishes', async () => {
  const { admission, finishShrink } = await startBlockedAdmission();
  finishShrink(Buffer.alloc(1));
  expect(await admission).toBe('admitted');
});
