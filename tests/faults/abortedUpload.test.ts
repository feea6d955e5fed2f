import { request as createHttpRequest } from 'node:http';
import { createIdentifierHasher } from '@mesura/backend/auth/identifierHasher';
import { createImage } from '@mesura/backend/scan/testing/images';
import { createEmail, setUpBackend, waitUntil } from '@mesura/backend/testing/fixtures';

/** Both are above the thresholds at which uploads queue. */
const LARGE_UPLOAD_BYTES = 2_000_000;
const ABORTED_UPLOAD_COUNT = 10;

const getBackend = setUpBackend();

function startPartialUpload(token: string) {
  const request = createHttpRequest(`${getBackend().url}/scan/photo`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': LARGE_UPLOAD_BYTES,
    },
  });
  request.on('error', () => undefined);
  request.write('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');
  request.write(Buffer.alloc(1000));
  return request;
}

async function countAdmittedUploads(accountId: string) {
  const { rows } = await getBackend().db.$client.query(
    "SELECT count FROM rate_counters WHERE rule = 'uploads' AND subject_hash = $1",
    [createIdentifierHasher(getBackend().settings)(accountId)],
  );
  return rows[0]?.count ?? 0;
}

test('uploads that are aborted partway do not block the next large upload', async () => {
  const user = await getBackend().signIn(createEmail());
  const uploads = Array.from({ length: ABORTED_UPLOAD_COUNT }, () =>
    startPartialUpload(user.token),
  );
  await waitUntil(async () => (await countAdmittedUploads(user.accountId)) === uploads.length);
  uploads.forEach((upload) => upload.destroy());

  const photo = Buffer.concat([await createImage().jpeg().toBuffer()], LARGE_UPLOAD_BYTES);
  expect((await user.upload('/scan/photo', { photo })).statusCode).toBe(200);
});
