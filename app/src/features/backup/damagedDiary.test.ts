import { isCorruptionError } from '@/db/corruption';
import { ANA, BEN } from '@/features/account/testing/setUpAccount';
import { setUpDiaries } from '@/features/account/testing/setUpDiaries';
import { importText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  zeroPagesContaining,
} from '../../../../tests/support/sqliteInMemory';
import { readFixture } from '../../../../tests/support/storedFormats';
import { eraseDamagedDiary, exportDamagedDiary } from './damagedDiary';

async function readExport(services) {
  let text = '';
  async function share({ chunks }) {
    for await (const chunk of chunks) text += chunk;
  }
  const damagedParts = await exportDamagedDiary({ ...services, files: { share } }, {});
  return { text, damagedParts };
}

const failsAsCorrupt = (promise) => promise.then(() => false, isCorruptionError);

/** Ana's diary is locked. Ben's is open, and its pages that contain `getText()` are zeroed. */
async function setUpDamagedDiary(getText) {
  const phone = await setUpDiaries();
  await phone.signIn(BEN);
  await phone.logFood('Ben food');
  await zeroPagesContaining('mesura-2.db', getText(phone.getRuntime()));
  expect(await failsAsCorrupt(phone.restart())).toBe(true);
  return phone;
}

const getProfileId = ({ profile }) => profile.current().id;
const getHeaderText = () => 'SQLite format 3';

test('the export of a diary with a damaged profile imports after a fresh start', async () => {
  const phone = await setUpDamagedDiary(getProfileId);
  const { text, damagedParts } = await readExport(phone.services);
  await eraseDamagedDiary(phone.services);
  await importText(await phone.restart(), text);
  expect([damagedParts, await phone.listFoods()]).toEqual([['profile'], ['Ben food']]);
});

test('the export of a diary with a damaged header fails as corrupt', async () => {
  const phone = await setUpDamagedDiary(getHeaderText);
  expect(await failsAsCorrupt(readExport(phone.services))).toBe(true);
});

describe.each([
  ['profile', getProfileId],
  ['header', getHeaderText],
])('a fresh start after damage to the %s', (_part, getText) => {
  let phone;
  beforeEach(async () => {
    phone = await setUpDamagedDiary(getText);
    await eraseDamagedDiary(phone.services);
    await phone.restart();
  });

  test('opens Welcome with the session and an empty diary', () => {
    expect(phone.getState()).toMatchObject({
      token: `token-${BEN}`,
      hasDiary: false,
      isAtWelcome: true,
    });
  });

  test("leaves another person's diary whole", async () => {
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });
});

test('a version 1 database whose migration meets the damage exports every record', async () => {
  const { restart, runtime, services } = await openTestRuntime({ person: null });
  await runtime.close();
  await deleteDatabaseAsync('mesura.db');
  const connection = await openDatabaseAsync('mesura.db');
  // A migration that creates a table reads the list of free pages, which the dropped table leaves.
  await connection.execAsync(`${readFixture('phone-v1.sql')}
    CREATE TABLE dropped AS SELECT printf('%.20000c', '#');
    DROP TABLE dropped`);
  await zeroPagesContaining('mesura.db', '#'.repeat(100));
  expect(await failsAsCorrupt(restart())).toBe(true);

  const { text } = await readExport(services);

  const { version, ...expectedRecords } = JSON.parse(readFixture('export-v1.json'));
  expect(JSON.parse(text)).toMatchObject(expectedRecords);
});
