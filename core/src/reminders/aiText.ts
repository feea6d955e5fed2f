import type { CoachSummary } from '../coach/summary';
import { foldText } from '../text';

export const NOTIFICATION_TITLE_MAX_LENGTH = 60;
export const NOTIFICATION_BODY_MAX_LENGTH = 240;
export const MAX_RECENT_TEXT_COUNT = 20;

export const deliveryDays = ['today', 'tomorrow'] as const;
type DeliveryDay = (typeof deliveryDays)[number];

/** Two texts are the same message when the Jaccard index of their words reaches this value. */
const REPEAT_SIMILARITY = 0.7;
const HOURS_PER_DAY = 24;
const THOUSANDS_SEPARATOR = /(\d)[.,\s](?=\d{3}(?!\d))/g;
const FIGURE = /\d+(?:[.,]\d+)?/g;

const removeThousandsSeparators = (text: string) => text.replace(THOUSANDS_SEPARATOR, '$1');

export const maskFigures = (text: string) => removeThousandsSeparators(text).replace(FIGURE, '#');

const parseFigure = (figure: string) => Number(figure.replace(',', '.'));

/** The model writes figures in the notation of the language, which may not be the region's. */
export const reformatFigures = (text: string, formatNumber: (value: number) => string) =>
  removeThousandsSeparators(text).replace(FIGURE, (figure) => formatNumber(parseFigure(figure)));

export function extractFigures(text: string): number[] {
  const figures = removeThousandsSeparators(text).match(FIGURE) ?? [];
  return figures.map(parseFigure);
}

/** Totals, the streak and the trend expire at midnight; elapsed fasting time is never stable. */
function listStableFigures(summary: CoachSummary, day: DeliveryDay): number[] {
  const { target, eaten, remaining, fasting, weight } = summary;
  const targets = [
    ...Object.values(target),
    fasting.targetHours,
    HOURS_PER_DAY - fasting.targetHours,
  ];
  if (day === 'tomorrow') return targets;
  const totals = [...Object.values(eaten), ...Object.values(remaining)];
  return [...targets, ...totals, fasting.streakDays, weight.trend, weight.changePerWeek]
    .filter((figure) => figure !== null)
    .map(Math.abs);
}

/** Whether every number in `text` comes from `summary` and still holds on the day of delivery. */
export function hasOnlyStableFigures(text: string, summary: CoachSummary, day: DeliveryDay) {
  const stableFigures = listStableFigures(summary, day);
  return extractFigures(text).every((figure) => stableFigures.includes(figure));
}

const extractWords = (text: string) => new Set(foldText(text).match(/[a-z]+/g));

/** Ignores figures, case, accents, punctuation and word order. */
export function isRepeat(text: string, earlierTexts: readonly string[]): boolean {
  const words = extractWords(text);
  return earlierTexts.some((earlierText) => {
    const earlierWords = extractWords(earlierText);
    const sharedCount = [...words].filter((word) => earlierWords.has(word)).length;
    return sharedCount / (words.size + earlierWords.size - sharedCount) >= REPEAT_SIMILARITY;
  });
}
