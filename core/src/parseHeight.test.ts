import { parseFeetAndInches } from './parseHeight';

test.each([
  ['5', '11', 71],
  ['6', '', 72],
  ["5'", '10,5"', 70.5],
])('parses %j ft %j in as %d inches', (feet, inches, expected) => {
  expect(parseFeetAndInches({ feet, inches })).toEqual({ ok: true, value: expected });
});

test.each([
  ['', '11', 'empty'],
  ['5.11', '', 'notAnInteger'],
  ['5', '12', 'inchesOutOfRange'],
  ['6', '-1', 'inchesOutOfRange'],
  ['3', '3', 'outOfRange'],
  ['8', '3', 'outOfRange'],
])('rejects %j ft %j in as %s', (feet, inches, problem) => {
  expect(parseFeetAndInches({ feet, inches })).toEqual({ ok: false, problem });
});
