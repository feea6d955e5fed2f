import { describeError } from './describeError';

const createError = (message, fields = {}) =>
  Object.assign(new Error(message), { stack: '' }, fields);

test.each([
  ['SQL parameters', new Error('Failed query: insert into foods\nparams: Lasagna,85.4')],
  ['a message that imitates a frame', new Error('Failed\n    at Lasagna (diary:85:4)')],
  ['the message of a cause', new Error('Failed', { cause: new Error('Lasagna') })],
  ['a string cause', new Error('Failed', { cause: 'Lasagna' })],
  ['a code with free text', createError('Failed', { code: 'no Lasagna' })],
  ['an extra property', createError('Failed', { params: ['Lasagna'] })],
  ['a thrown string', 'Lasagna'],
  ['a thrown record', { name: 'Lasagna', stack: 'at Lasagna (diary:85:4)' }],
])('omits user data in %s', (_, error) => {
  expect(describeError(error)).not.toContain('Lasagna');
});

test('lists the code and the known reason of a cause', () => {
  const cause = createError('Error code 13: database or disk is full', { code: 'ERR_SQLITE' });
  expect(describeError(createError('Failed query', { cause }))).toBe(
    'Error\ncause: Error ERR_SQLITE database or disk is full',
  );
});

test('keeps the function and position of a Hermes frame, without the path', () => {
  const stack = [
    'Error: Failed',
    '    at saveMeal (address at /var/containers/5F2A/Mesura.app/main.jsbundle:1:48213)',
    '    at apply (native)',
  ].join('\n');
  expect(describeError(createError('Failed', { stack }))).toBe('Error\nat saveMeal (1:48213)');
});

test('stops following a circular cause', () => {
  const error = createError('Failed');
  error.cause = error;
  expect(describeError(error).split('\n')).toHaveLength(4);
});
