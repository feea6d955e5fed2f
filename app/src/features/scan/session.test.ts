import { BOWL_ITEMS } from '@mesura/core/review/testing/fixtures';
import { createScanSession } from './session';

/** The fake file system: image dimensions by URI. A null value is a file that is not an image. */
const mockImagesByUri = new Map();

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(sourceUri) {
      let size = mockImagesByUri.get(sourceUri);
      async function saveAsync({ format }) {
        const uri = `prepared.${format}`;
        mockImagesByUri.set(uri, size);
        return { uri };
      }
      return {
        release() {},
        resize({ width, height }) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
        },
        async renderAsync() {
          if (!size) throw new Error(`Cannot decode ${sourceUri}`);
          return { ...size, saveAsync, release() {} };
        },
      };
    },
  },
}));

const SOURCE_URI = 'IMG_0001.HEIC';
const SUCCESS = { ok: true, value: { items: BOWL_ITEMS } };
const TIMEOUT = { ok: false, failure: { kind: 'timeout' } };

function setUpSession(sourceSize = { width: 3024, height: 4032 }) {
  mockImagesByUri.clear();
  mockImagesByUri.set(SOURCE_URI, sourceSize);
  const sendRequest = jest.fn().mockResolvedValue(SUCCESS);
  const files = { discard: async (uri) => void mockImagesByUri.delete(uri) };
  let idCount = 0;
  const session = createScanSession({ files, sendRequest, generateId: () => `id-${++idCount}` });
  return { session, sendRequest };
}

test('a HEIC photo is converted to JPEG before the upload', async () => {
  const { session, sendRequest } = setUpSession();
  await session.scanPhoto(SOURCE_URI);
  expect(sendRequest.mock.calls[0][0].uri).toBe('prepared.jpeg');
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 768, height: 1024 },
  ],
  [
    { width: 4032, height: 3024 },
    { width: 1024, height: 768 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('a %j photo is replaced by a %j one', async (sourceSize, expectedSize) => {
  await setUpSession(sourceSize).session.scanPhoto(SOURCE_URI);
  expect([...mockImagesByUri]).toEqual([['prepared.jpeg', expectedSize]]);
});

test('a file that is not an image fails without a request', async () => {
  const { session, sendRequest } = setUpSession(null);
  await session.scanPhoto(SOURCE_URI);
  expect(session.store.getState()).toEqual({
    stage: 'failed',
    failure: { kind: 'unreadablePhoto' },
  });
  expect(sendRequest).not.toHaveBeenCalled();
});

test('retry sends the same photo and request id', async () => {
  const { session, sendRequest } = setUpSession();
  sendRequest.mockResolvedValueOnce(TIMEOUT);
  await session.scanPhoto(SOURCE_URI);
  await session.retry();
  const expected = { uri: 'prepared.jpeg', requestId: 'id-1' };
  expect(sendRequest.mock.calls.map(([request]) => request)).toEqual([expected, expected]);
});

describe('reset during a request', () => {
  async function resetDuringRequest() {
    const { session, sendRequest } = setUpSession();
    sendRequest.mockImplementation(async () => {
      session.reset();
      return SUCCESS;
    });
    await session.scanPhoto(SOURCE_URI);
    return { state: session.store.getState(), signal: sendRequest.mock.calls[0][1] };
  }

  test('aborts the request', async () => {
    expect((await resetDuringRequest()).signal.aborted).toBe(true);
  });

  test('ignores the late response', async () => {
    expect((await resetDuringRequest()).state).toEqual({ stage: 'input' });
  });

  test('deletes the photo', async () => {
    await resetDuringRequest();
    expect(mockImagesByUri.size).toBe(0);
  });
});

describe('no temporary file remains', () => {
  test.each([
    ['the review', SUCCESS],
    ['a failure', TIMEOUT],
  ])('after leaving %s', async (_, result) => {
    const { session, sendRequest } = setUpSession();
    sendRequest.mockResolvedValue(result);
    await session.scanPhoto(SOURCE_URI);
    session.reset();
    expect(mockImagesByUri.size).toBe(0);
  });

  test('after a reset during the conversion', async () => {
    const { session } = setUpSession();
    const pendingScan = session.scanPhoto(SOURCE_URI);
    session.reset();
    await pendingScan;
    expect(mockImagesByUri.size).toBe(0);
  });

  test('after a failed conversion', async () => {
    await setUpSession(null).session.scanPhoto(SOURCE_URI);
    expect(mockImagesByUri.size).toBe(0);
  });
});
