import { scanDescribe } from '@mesura/core/contract/scan';
import { extractPortion, type TimedPlacement } from '@mesura/core/diary/entry';
import { extractCorrections } from '@mesura/core/review/corrections';
import { assignItemUnits, chooseItemUnit } from '@mesura/core/review/itemUnits';
import { createReview, type Review } from '@mesura/core/review/review';
import { summarizeReview, type ReviewSummary } from '@mesura/core/review/summary';
import { logError } from '@/errors/logError';
import type { ConsentFeature } from '@/features/consent';
import type { DiaryFeature } from '@/features/diary';
import type { ProfileFeature } from '@/features/profile';
import type { SubscriptionFeature } from '@/features/subscription';
import type { Foundation } from '@/runtime/foundation';
import { readCorrections, writeCorrections } from './corrections';
import { createDrafts } from './drafts';
import { deleteDraftRow } from './drafts/repository';

type ScanDeps = Foundation & {
  consent: ConsentFeature;
  diary: DiaryFeature;
  profile: ProfileFeature;
  subscription: SubscriptionFeature;
};

export function createScan(deps: ScanDeps) {
  const { api, db, diary, events, library, newId, profile } = deps;
  const { files } = deps.services;
  const { reloadDrafts, resumeDrafts, startResuming, ...drafts } = createDrafts(deps);
  const getUnitSystem = () => profile.current()?.units ?? 'metric';
  // A failure is retried at the next launch.
  const clearTemporaryFiles = () =>
    void files.clearTemporaryFiles().catch((error) => logError('scan.clearTemporaryFiles', error));

  function buildMealContents({ eatenItems, uneatenItems, savedName }: ReviewSummary) {
    const unitSystem = getUnitSystem();
    return {
      // The review has cached the foods whose measures it showed.
      items: assignItemUnits(eatenItems, unitSystem, library.getCachedFood),
      uneatenFoods: uneatenItems.map((item) =>
        extractPortion({ ...item, unit: chooseItemUnit(item, unitSystem) }),
      ),
      mealName: savedName,
    };
  }

  return {
    drafts,
    loadCorrections: (foodKeys: string[]) => db.read((sql) => readCorrections(sql, foodKeys)),

    /** Replaces the draft with its entries and corrections in one transaction, then deletes its photos. */
    async saveDraft(id: string) {
      const { kind, placement, review } = drafts.requireDraft(id);
      const summary = summarizeReview(review);
      const change = await diary.log({
        ...placement,
        source: kind === 'photo' ? 'photo' : 'manual',
        isAlwaysMeal: true,
        ...buildMealContents(summary),
        async alongside(sql) {
          await writeCorrections(sql, extractCorrections(summary));
          await deleteDraftRow(sql, id);
        },
      });
      await drafts.discard(id);
      return change;
    },

    /** Asks the model for the foods in `text`, without creating a draft. */
    async estimateFoods(text: string, signal: AbortSignal) {
      const result = await api.callWithModelTimeout(scanDescribe, { text }, { signal });
      if (!result.ok) return result;
      const { eatenItems } = summarizeReview(createReview(result.value, newId));
      const portions = assignItemUnits(eatenItems, getUnitSystem()).map(extractPortion);
      return { ...result, value: portions };
    },

    /** Writes the `review` of a reopened meal over its entries, together with its corrections. */
    saveMealEdits(mealId: string, review: Review, destination?: TimedPlacement) {
      const summary = summarizeReview(review);
      return diary.rewriteMeal(mealId, {
        ...buildMealContents(summary),
        destination,
        alongside: (sql) => writeCorrections(sql, extractCorrections(summary)),
      });
    },

    load: reloadDrafts,
    runInBackground: resumeDrafts,

    /** Also deletes the temporary files that a crash left behind, and again after a wipe or an import. */
    start() {
      clearTemporaryFiles();
      const stops = [startResuming(), events.on(['reloaded'], clearTemporaryFiles)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
