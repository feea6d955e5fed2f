import type { LabelAnswer } from '@mesura/backend/label/prompt';

export interface SampleLabel {
  /** Shown in the dev panel. */
  title: string;
  /** The drawing's background, by which `identifyLabel` recognises it. */
  packageRgb: [number, number, number];
  values: LabelAnswer;
}

/** Fictional products. */
export const sampleLabels: SampleLabel[] = [
  {
    title: 'Per serving',
    packageRgb: [34, 78, 120],
    values: {
      name: 'Maple granola',
      basis: 'perServing',
      servingG: 50,
      kcal: 220,
      kilojoules: null,
      proteinG: 5,
      carbsG: 32,
      fatG: 8,
    },
  },
  {
    title: 'Per 100 g, kJ only',
    packageRgb: [110, 44, 96],
    values: {
      name: 'Rolled oats',
      basis: 'per100',
      servingG: 40,
      kcal: null,
      kilojoules: 1586,
      proteinG: 13,
      carbsG: 68,
      fatG: 6.5,
    },
  },
  {
    title: 'Serving without a weight',
    packageRgb: [140, 70, 24],
    values: {
      name: 'Chocolate cake mix',
      basis: 'perServing',
      servingG: null,
      kcal: 280,
      kilojoules: null,
      proteinG: 4,
      carbsG: 35,
      fatG: 14,
    },
  },
  {
    title: 'No energy',
    packageRgb: [20, 104, 72],
    values: {
      name: 'Seed crackers',
      basis: 'per100',
      servingG: null,
      kcal: null,
      kilojoules: null,
      proteinG: 14,
      carbsG: 52,
      fatG: 21,
    },
  },
];
