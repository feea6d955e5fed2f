import { randomUUID } from 'node:crypto';
import { supportThreads } from '@mesura/backend/db/schema/support';
import { createProUser, setUpBackend } from '@mesura/backend/testing/fixtures';
import { problem } from '@mesura/core/contract/problem';
import { sendSupportMessage, SUPPORT_EVENTS_PATH } from '@mesura/core/contract/support';
import fc from 'fast-check';
import { listEndpoints } from '../../scripts/api-docs/listEndpoints';
import { postInboxForm, startInboxSession } from '../support/inbox';
import {
  callEndpoint,
  convertToTextFields,
  getSampleInput,
  loadSamplePhoto,
  repeatFirstReply,
} from '../support/sampleRequests';
import {
  corruptBytes,
  invalidAuthorization,
  malformedBody,
  malformedHeaders,
  malformedText,
  mutateOneValue,
  PROPERTY_OPTIONS,
} from './arbitraries';

const OTHER_USER = { email: 'other.user@mesura.test', message: 'A message of the other user' };

const getBackend = setUpBackend();
const endpoints = listEndpoints();
let otherUserData: RegExp;
let otherThreadId: string;

beforeAll(async () => {
  const otherUser = await getBackend().signIn(OTHER_USER.email);
  // The id is the sample input's, so that mutated requests collide with this message.
  const message = { ...getSampleInput(sendSupportMessage), text: OTHER_USER.message };
  await callEndpoint(otherUser, sendSupportMessage, message);
  [{ id: otherThreadId }] = await getBackend().db.select().from(supportThreads);
  otherUserData = new RegExp(
    [OTHER_USER.email, OTHER_USER.message, otherUser.accountId, otherUser.token].join('|'),
  );
});

const checkProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), PROPERTY_OPTIONS);

/** Expects that no generated request gets a 500 or any data of the other user. */
const expectSafeResponses = (arbitrary, sendRequest) =>
  checkProperty(arbitrary, async (value) => {
    const response = await sendRequest(value);
    expect(response.statusCode).not.toBe(500);
    expect(response.body).not.toMatch(otherUserData);
  });

// A new subscriber per request, so that no allowance or rate limit answers before the handler.
const createCaller = () => createProUser(getBackend());

describe.each(endpoints)('$method $path', (endpoint) => {
  // The model's scripts expect a well-formed summary, which the backend forwards unread.
  beforeEach(async () => {
    await callEndpoint(await createCaller(), endpoint);
    await repeatFirstReply(getBackend().model);
  });

  test('is safe with one malformed input value', () => {
    const validInput = { ...getSampleInput(endpoint), requestId: 'request-1' };
    return expectSafeResponses(mutateOneValue(validInput), async (input) =>
      callEndpoint(await createCaller(), endpoint, input),
    );
  });

  test('is safe with a malformed body', async () => {
    const caller = await createCaller();
    await expectSafeResponses(malformedBody, ({ body, contentType }) =>
      caller.sendRequest(endpoint.method, endpoint.path, body, { 'content-type': contentType }),
    );
  });

  test('is safe with malformed headers', async () => {
    const caller = await createCaller();
    await expectSafeResponses(malformedHeaders, (headers) =>
      callEndpoint(caller, endpoint, getSampleInput(endpoint), headers),
    );
  });
});

test.each(endpoints.filter(({ file }) => file))(
  '$method $path is safe with a corrupt photo',
  async (endpoint) => {
    const caller = await createCaller();
    await expectSafeResponses(corruptBytes(await loadSamplePhoto(endpoint)), (photo) =>
      caller.upload(endpoint.path, { photo }),
    );
  },
);

test.each([
  ...endpoints.filter(({ auth }) => auth === 'required'),
  { method: 'GET', path: SUPPORT_EVENTS_PATH },
])('$method $path answers 401 to an invalid Authorization header', ({ method, path }) =>
  checkProperty(invalidAuthorization, async (authorization) => {
    const response = await getBackend()
      .as()
      .sendRequest(method, path, undefined, { authorization });
    expect(response.statusCode).toBe(401);
  }),
);

test('a URL with invalid percent-encoding gets a problem document', async () => {
  const response = await getBackend().as().get('/inbox/threads/%zz');
  expect(problem.parse(response.json()).code).toBe('invalid_request');
});

describe('HTML routes', () => {
  const PAGE_ROUTES = ['/legal/privacy', '/legal/terms', '/inbox', '/inbox/threads/:id'];
  const FORM_ROUTES = ['/inbox/code', '/inbox/sign-in', '/inbox/sign-out', '/inbox/threads/:id'];

  const resolvePath = (route: string) => route.replace(':id', otherThreadId);
  const mutateFields = (fields: object) => mutateOneValue(fields).map(convertToTextFields);
  const malformedQuery = mutateFields({ lang: 'es', page: 1 }).map(
    (fields) => new URLSearchParams(fields),
  );

  test.each(PAGE_ROUTES)('GET %s is safe with a malformed query and headers', (route) =>
    expectSafeResponses(fc.tuple(malformedQuery, malformedHeaders), ([query, headers]) =>
      getBackend()
        .as()
        .get(`${resolvePath(route)}?${query}`, headers),
    ),
  );

  test.each(FORM_ROUTES)('POST %s is safe with one malformed field', (route) => {
    const validForm = { email: 'ana@mesura.test', code: '123456', csrfToken: 'token', text: 'Hi' };
    return expectSafeResponses(mutateFields(validForm), (fields) =>
      postInboxForm(getBackend(), resolvePath(route), fields),
    );
  });

  test.each(FORM_ROUTES)('POST %s is safe with a malformed body', (route) =>
    expectSafeResponses(malformedBody, ({ body, contentType }) =>
      getBackend().as().post(resolvePath(route), body, { 'content-type': contentType }),
    ),
  );

  describe('with a team session', () => {
    let session;
    beforeAll(async () => {
      session = await startInboxSession(getBackend());
    });

    const expectNoServerError = (arbitrary, sendRequest) =>
      checkProperty(arbitrary, async (value) => {
        expect((await sendRequest(value)).statusCode).toBeLessThan(500);
      });

    test('a malformed query causes no server error', () =>
      expectNoServerError(malformedQuery, (query) =>
        getBackend().as().get(`/inbox?${query}`, session.headers),
      ));

    test('a malformed thread id causes no server error', () =>
      expectNoServerError(malformedText, (threadId) => {
        const path = `/inbox/threads/${encodeURIComponent(threadId.toWellFormed())}`;
        return getBackend().as().get(path, session.headers);
      }));

    test('a malformed reply causes no server error', () => {
      const validForm = { csrfToken: session.csrfToken, id: randomUUID(), text: 'Answer' };
      return expectNoServerError(mutateFields(validForm), (fields) =>
        postInboxForm(getBackend(), resolvePath('/inbox/threads/:id'), fields, session.headers),
      );
    });
  });
});
