import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Settings } from '../settings';
import { rebuildRegistry } from './rebuildRegistry';
import {
  findOwnedDiary,
  findUnusedId,
  type DiaryOwner,
  type DiaryRecord,
  type RegistryState,
} from './registryState';
import { eraseDiary, inspectDiaryFile, type DiaryId } from './storage';

interface Account {
  id: string;
  email: string | null;
}

/**
 * Records which diary is open and whose the others are. The `switchTo…` methods may run only while
 * no diary's database is open. They await `beforeSwitch` before they record another open diary.
 */
export async function openDiaryRegistry(
  phoneSettings: Settings,
  beforeSwitch: () => Promise<void>,
) {
  const saved = phoneSettings.define<RegistryState | null>('diaries', null);
  const initialState = saved.get() ?? (await rebuildRegistry());
  if (!saved.get()) await saved.set(initialState);

  const getState = () => saved.get() ?? initialState;
  const updateState = (changes: Partial<RegistryState>) => saved.set({ ...getState(), ...changes });
  /** In the order in which they were closed. */
  const listClosedGuestDiaries = () => getState().closedDiaries.filter(({ owner }) => !owner);

  async function hasOpenDiaryData() {
    const { status } = await inspectDiaryFile(getState().openDiary.id);
    return status === 'used' || status === 'damaged';
  }

  const setOpenOwner = (owner: DiaryOwner | null) =>
    updateState({ openDiary: { id: getState().openDiary.id, owner }, mergeSourceId: null });

  async function buildOwner({ id, email }: Account): Promise<DiaryOwner> {
    const saltedIdentity = `${getState().salt}:${email ?? id}`;
    const identityHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, saltedIdentity);
    return { accountId: id, identityHash };
  }

  /** True if the open diary is the owner's, or is a guest's and the owner has none. */
  function canUseOpenDiary(owner: DiaryOwner) {
    const { openDiary, closedDiaries } = getState();
    const ownedDiary = findOwnedDiary([openDiary, ...closedDiaries], owner);
    return ownedDiary ? ownedDiary === openDiary : openDiary.owner === null;
  }

  /** Closes the open diary, or erases it if it has no data. An undefined `id` is a new diary. */
  async function switchDiary({ id, owner }: { id?: DiaryId; owner: DiaryRecord['owner'] }) {
    const previous = getState().openDiary;
    const isKept = await hasOpenDiaryData();
    if (!isKept) await eraseDiary(previous.id);
    await beforeSwitch();

    const otherDiaries = getState().closedDiaries.filter((diary) => diary.id !== id);
    const closedDiaries = isKept ? [...otherDiaries, previous] : otherDiaries;
    const isGuestSigningIn = isKept && previous.owner === null && owner !== null;
    await updateState({
      openDiary: { id: id ?? findUnusedId(closedDiaries), owner },
      closedDiaries,
      mergeSourceId: isGuestSigningIn ? previous.id : null,
    });
  }

  return {
    subscribe: saved.subscribe,
    getOpenId: () => getState().openDiary.id,
    /** Null if the open diary is a guest's. */
    getOwnerId: () => getState().openDiary.owner?.accountId ?? null,
    getMergeSourceId: () => getState().mergeSourceId,
    hasClosedGuestDiary: () => listClosedGuestDiaries().length > 0,
    canUseOpenDiary: async (account: Account) => canUseOpenDiary(await buildOwner(account)),

    assignOpenDiary: async (account: Account) => setOpenOwner(await buildOwner(account)),
    /** Makes the open diary a guest's. */
    releaseOpenDiary: () => setOpenOwner(null),

    /** Keeps the guest's diary closed, for the next "Continue without account". */
    declineMerge: () => updateState({ mergeSourceId: null }),
    async removeClosedDiary(id: DiaryId) {
      await eraseDiary(id);
      const closedDiaries = getState().closedDiaries.filter((diary) => diary.id !== id);
      await updateState({ closedDiaries, mergeSourceId: null });
    },

    async switchToAccount(account: Account) {
      const currentOwner = getState().openDiary.owner;
      if (currentOwner?.accountId === account.id && currentOwner.identityHash) return;
      const owner = await buildOwner(account);
      if (canUseOpenDiary(owner)) return setOpenOwner(owner);
      return switchDiary({ id: findOwnedDiary(getState().closedDiaries, owner)?.id, owner });
    },
    /** Keeps the open diary if it has data. */
    async switchToLastGuestDiary() {
      if (await hasOpenDiaryData()) return;
      await switchDiary({ id: listClosedGuestDiaries().at(-1)?.id, owner: null });
    },
    /** Opens the one that was closed first, so repeated calls reach every guest diary. */
    switchToNextGuestDiary: () => switchDiary({ id: listClosedGuestDiaries()[0]?.id, owner: null }),
    switchToEmptyDiary: () => switchDiary({ owner: null }),
  };
}
