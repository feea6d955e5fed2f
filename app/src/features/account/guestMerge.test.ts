import { scanDrafts } from '@/db/schema/scan';
import { importText } from '../../../../tests/support/importText';
import { ANA, BEN } from './testing/setUpAccount';
import { setUpDiaries } from './testing/setUpDiaries';

let phone;
const isMergeOffered = () => phone.getRuntime().diaries.getMergeSourceId() !== null;
const mergeDiaries = () => phone.getRuntime().account.mergeGuestDiary();

async function listGuestFoods() {
  await phone.signOut();
  await phone.continueAsGuest();
  return phone.listFoods();
}

beforeEach(async () => {
  phone = await setUpDiaries();
  await phone.signOut();
  await phone.continueAsGuest();
  await phone.logFood('Guest food');
});

test('a guest keeps their diary in an account that has none on this phone', async () => {
  await phone.signIn(BEN);
  expect([await phone.listFoods(), isMergeOffered()]).toEqual([['Guest food'], false]);
});

test('a merge is offered if the account has a diary, also after a restart', async () => {
  await phone.signIn(ANA);
  await phone.restart();
  expect([await phone.listFoods(), isMergeOffered()]).toEqual([['Ana food'], true]);
});

describe('a merge', () => {
  test("adds the guest's records to the account's diary", async () => {
    await phone.signIn(ANA);
    await mergeDiaries();
    expect([await phone.listFoods(), isMergeOffered()]).toEqual([
      ['Ana food', 'Guest food'],
      false,
    ]);
  });

  test("keeps the account's profile", async () => {
    await phone.getRuntime().profile.update({ heightCm: 150, healthSync: true });
    await phone.signIn(ANA);
    await mergeDiaries();
    expect(phone.getRuntime().profile.current()).toMatchObject({
      heightCm: 180,
      healthSync: false,
    });
  });

  test("erases the guest's diary", async () => {
    await phone.signIn(ANA);
    await mergeDiaries();
    expect(await listGuestFoods()).toEqual([]);
  });

  test("moves the guest's unsaved scan and its photo", async () => {
    const { clock, db, services } = phone.getRuntime();
    await services.photoStore.save('photo', 'file:///plate.jpg');
    await db.write((sql) =>
      sql.insert(scanDrafts).values({
        id: 'draft',
        kind: 'photo',
        text: '',
        photoIds: ['photo'],
        placement: {},
        status: 'collecting',
        review: { items: [] },
        isIncomplete: false,
        isEdited: false,
        addedPhotoCount: 0,
        deliveryCount: 0,
        fixCount: 0,
        createdAt: clock.now(),
      }),
    );
    await phone.signIn(ANA);
    await mergeDiaries();
    await phone.getRuntime().scan.runInBackground();
    expect(phone.getRuntime().scan.drafts.store.getState().drafts).toMatchObject([
      { id: 'draft', photoUris: ['file:///plate.jpg'] },
    ]);
  });

  test('doubles nothing when it is repeated after an interruption', async () => {
    await phone.signIn(ANA);
    jest
      .spyOn(phone.getRuntime().diaries, 'removeClosedDiary')
      .mockRejectedValue(new Error('Kill'));
    await expect(mergeDiaries()).rejects.toThrow('Kill');
    await phone.restart();
    await mergeDiaries();
    expect(await phone.listFoods()).toEqual(['Ana food', 'Guest food']);
  });
});

describe('a declined merge', () => {
  beforeEach(async () => {
    await phone.signIn(ANA);
    await phone.getRuntime().diaries.declineMerge();
  });

  test("keeps the guest's diary for Continue without account", async () => {
    expect(await listGuestFoods()).toEqual(['Guest food']);
  });

  test("does not give the guest's diary to the next account", async () => {
    await phone.signOut();
    await phone.signIn(BEN);
    expect([await phone.listFoods(), isMergeOffered()]).toEqual([[], false]);
  });

  test("keeps the guest's diary when the account's is deleted", async () => {
    await phone.getRuntime().account.deleteAccount();
    await phone.continueAsGuest();
    expect(await phone.listFoods()).toEqual(['Guest food']);
  });
});

describe('with two guest diaries', () => {
  const openNextGuestDiary = () => phone.getRuntime().account.openNextGuestDiary();

  beforeEach(async () => {
    await phone.signIn(ANA);
    await phone.getRuntime().diaries.declineMerge();
    await phone.getRuntime().account.signOutKeepingDiary();
  });

  test('a guest switches to the other one and back', async () => {
    await openNextGuestDiary();
    expect(await phone.listFoods()).toEqual(['Guest food']);
    await openNextGuestDiary();
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });

  test('repeated switches also reach a third', async () => {
    await phone.signIn(BEN);
    await phone.signOut();
    await phone.signIn(ANA);
    await phone.logFood('Third food');
    await phone.getRuntime().account.signOutKeepingDiary();
    await phone.signIn(BEN);
    await phone.getRuntime().account.signOutKeepingDiary();
    await openNextGuestDiary();
    const firstFoods = await phone.listFoods();
    await openNextGuestDiary();
    expect([firstFoods, await phone.listFoods()]).toEqual([['Guest food'], ['Third food']]);
  });
});

describe('records imported at Welcome, before a profile exists,', () => {
  beforeEach(async () => {
    await phone.signIn(ANA);
    await phone.signOut();
    await importText(phone.getRuntime(), 'Date,Food,kcal\n2026-01-01,Imported food,90');
  });

  test("are offered for a merge with the account's diary", async () => {
    await phone.signIn(ANA);
    await mergeDiaries();
    expect(await phone.listFoods()).toEqual(['Ana food', 'Imported food']);
  });

  test("stay open although another guest's diary exists", async () => {
    await phone.continueAsGuest();
    expect(await phone.listFoods()).toEqual(['Imported food']);
  });
});
