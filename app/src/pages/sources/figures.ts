import type { SourceTopic } from '@/features/sources/topics';
import type { sources } from '@/locales/en/sources';
import type { CITATIONS } from './citations';

export interface HealthFigure {
  name: keyof typeof sources.figures;
  /** `choice` and `measurement` are Mesura's own, so the citations give only their basis. */
  origin: 'published' | 'choice' | 'measurement';
  citations: (keyof typeof CITATIONS)[];
}

export const HEALTH_FIGURES: Record<SourceTopic, HealthFigure[]> = {
  targets: [
    { name: 'restingEnergy', origin: 'published', citations: ['mifflinStJeor'] },
    { name: 'activity', origin: 'published', citations: ['mifflinStJeor'] },
    { name: 'goal', origin: 'choice', citations: ['obesityGuideline', 'calorieSurplus'] },
    { name: 'calorieLimits', origin: 'choice', citations: ['obesityGuideline'] },
    { name: 'protein', origin: 'choice', citations: ['proteinPositionStand'] },
    { name: 'fatAndCarbs', origin: 'choice', citations: ['healthyDiet'] },
    { name: 'underweight', origin: 'published', citations: ['bmiCategories'] },
  ],
  weight: [
    { name: 'expenditure', origin: 'choice', citations: ['energyBalance'] },
    { name: 'kcalPerKg', origin: 'published', citations: ['kcalPerPound'] },
    { name: 'waterShift', origin: 'choice', citations: ['waterWeight'] },
    { name: 'trend', origin: 'choice', citations: ['weightRhythms'] },
    { name: 'pace', origin: 'choice', citations: ['losingWeight'] },
  ],
  fasting: [
    { name: 'fastingCautions', origin: 'choice', citations: ['fastingSideEffects'] },
    { name: 'schedules', origin: 'published', citations: ['timeRestrictedEating'] },
    { name: 'oneMeal', origin: 'choice', citations: ['oneMealTrial'] },
    { name: 'customFast', origin: 'choice', citations: ['timeRestrictedEating'] },
  ],
  water: [{ name: 'waterGoal', origin: 'choice', citations: ['waterIntake'] }],
  food: [
    { name: 'foodData', origin: 'published', citations: ['foodDataCentral', 'openFoodFacts'] },
    { name: 'macroEnergy', origin: 'published', citations: ['atwaterFactors'] },
    { name: 'photoRange', origin: 'measurement', citations: ['nutrition5k'] },
  ],
  coach: [
    { name: 'coachReplies', origin: 'choice', citations: ['healthyDiet', 'losingWeight'] },
    { name: 'lowIntake', origin: 'choice', citations: ['obesityGuideline'] },
    { name: 'urgentSymptoms', origin: 'published', citations: ['emergencySigns'] },
    { name: 'eatingDisorders', origin: 'published', citations: ['eatingDisorders'] },
    {
      name: 'helplines',
      origin: 'published',
      citations: ['lifelineUs', 'anadHelpline', 'lifelineMexico', 'lifelinesSpain'],
    },
  ],
};
