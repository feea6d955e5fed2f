import type { Language } from '@mesura/core/language';
import type { Nutrients } from '@mesura/core/nutrition';
import { recordTargetEdit } from '@mesura/core/targetEditing';
import { createStore } from 'zustand';
import { onboardingDrafts, STEP_NAMES, type Answers, type StepName } from '@/db/schema/onboarding';
import { logError } from '@/errors/logError';
import type { ProfileFeature } from '@/features/profile';
import { toTargetColumns } from '@/features/profile/personalDetails';
import type { WeightFeature } from '@/features/weight';
import type { Foundation } from '@/runtime/foundation';
import { createDefaultAnswers, requireDetails, resolveTargets, resolveWeightGoal } from './answers';

interface OnboardingState {
  stepName: StepName;
  answers: Answers;
}

export function createOnboarding(
  deps: Foundation & { profile: ProfileFeature; weight: WeightFeature },
) {
  const { calendar, db, i18n, language, profile, regionStore, weight } = deps;
  const createInitialState = (): OnboardingState => ({
    stepName: STEP_NAMES[0],
    answers: createDefaultAnswers(calendar.today(), regionStore.getState().unitSystem),
  });
  const store = createStore(createInitialState);

  /** A failed write is only logged: the answers stay in memory, and `submitAnswers` reports its own. */
  async function saveDraft(changes: Partial<OnboardingState> = {}) {
    store.setState(changes);
    const draft = { ...store.getState(), language: language() };
    try {
      await db.write(async (sql) => {
        await sql.delete(onboardingDrafts);
        await sql.insert(onboardingDrafts).values(draft);
      });
    } catch (error) {
      logError('onboarding.saveDraft', error);
    }
  }

  return {
    store,
    /** Runs after the profile has loaded, so that a launch with a profile makes no query. */
    async restoreDraft() {
      if (profile.current()) return;
      const [draft] = await db.read((sql) => sql.select().from(onboardingDrafts));
      if (draft) await i18n.changeLanguage(draft.language);
      const { stepName, answers } = draft ?? createInitialState();
      store.setState({ stepName, answers });
    },
    setStep: (stepName: StepName) => saveDraft({ stepName }),
    updateAnswers: (changes: Partial<Answers>) =>
      saveDraft({ answers: { ...store.getState().answers, ...changes } }),
    editTargets(customTargets: Nutrients) {
      const { answers } = store.getState();
      const previousTargets = resolveTargets(answers, calendar.today());
      const targetEdits = recordTargetEdit(answers.targetEdits, previousTargets, customTargets);
      return saveDraft({ answers: { ...answers, customTargets, targetEdits } });
    },
    async setLanguage(selectedLanguage: Language) {
      await i18n.changeLanguage(selectedLanguage);
      await saveDraft();
    },
    async submitAnswers() {
      const { answers } = store.getState();
      const details = requireDetails(answers);
      const targets = resolveTargets(answers, calendar.today());
      const weightGoal = resolveWeightGoal(answers);
      // Creating the profile unmounts Onboarding, so it is the last write.
      await weight.record({ kg: details.weightKg });
      await profile.create({
        ...details,
        ...toTargetColumns(targets),
        ...answers.targetEdits,
        goalWeightKg: weightGoal?.kg,
        goalStartKg: weightGoal?.startKg,
        units: answers.units,
        language: language(),
        healthSync: answers.healthSync,
      });
    },
  };
}
