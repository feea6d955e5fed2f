import type { ScanReply } from '@mesura/core/contract/scan';
import type { Placement } from '@mesura/core/diary/entry';
import { extractCorrections } from '@mesura/core/review/corrections';
import type { ReviewSummary } from '@mesura/core/review/summary';
import { logError } from '@/errors/logError';
import type { DiaryFeature } from '@/features/diary';
import type { SubscriptionFeature } from '@/features/subscription';
import type { Foundation } from '@/runtime/foundation';
import { readCorrections, writeCorrections } from './corrections';
import { createRecognizer, type MealSource } from './recognizer';
import { createScanSession, type DescriptionSource } from './session';

type ScanDeps = Foundation & { diary: DiaryFeature; subscription: SubscriptionFeature };

export function createScan(deps: ScanDeps) {
  const { db, diary, events, newId } = deps;
  const { files } = deps.services;
  const recognizeMeal = createRecognizer(deps);
  // A failure is retried at the next launch.
  const clearTemporaryFiles = () =>
    void files.clearTemporaryFiles().catch((error) => logError('scan.clearTemporaryFiles', error));

  return {
    recognizeMeal,
    createSession: () =>
      createScanSession<ScanReply, DescriptionSource>({
        files,
        sendRequest: recognizeMeal,
        generateId: newId,
      }),
    loadCorrections: (foodKeys: string[]) => db.read((sql) => readCorrections(sql, foodKeys)),

    /** Writes the meal's entries and its corrections in one transaction. */
    saveMeal: (summary: ReviewSummary, placement: Placement, sourceKind: MealSource['kind']) =>
      diary.log({
        ...placement,
        source: sourceKind === 'photo' ? 'photo' : 'manual',
        items: summary.eatenItems,
        mealName: summary.name,
        alongside: (sql) => writeCorrections(sql, extractCorrections(summary)),
      }),

    /** Deletes the files that a crash left behind, and again after a wipe or an import. */
    start() {
      clearTemporaryFiles();
      return events.on(['reloaded'], clearTemporaryFiles);
    },
  };
}
