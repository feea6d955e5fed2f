import { isBackupDue } from './backupSchedule';

const DATES = { startedOn: '2027-01-01', backedUpOn: null, postponedOn: null };

test.each([
  ['2027-01-07', {}, false],
  ['2027-01-08', {}, true],
  ['2027-02-06', { backedUpOn: '2027-01-08' }, false],
  ['2027-02-07', { backedUpOn: '2027-01-08' }, true],
  ['2027-02-08', { backedUpOn: '2027-01-08', postponedOn: '2027-02-07' }, false],
])('isBackupDue on %s with %j is %s', (today, dates, expected) => {
  expect(isBackupDue({ ...DATES, ...dates }, today)).toBe(expected);
});
