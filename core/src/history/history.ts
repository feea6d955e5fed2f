import type { Day, Instant } from '../days';
import type { LoggedNutrients } from '../nutrition';

export const weightUnits = ['kg', 'lb'] as const;
export const dateOrders = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** Each answer applies only if the file leaves its question open. */
export interface HistoryAnswers {
  weightUnit?: (typeof weightUnits)[number];
  dateOrder?: DateOrder;
}

export interface HistoryQuestion {
  kind: keyof HistoryAnswers;
  /** A cell that has two readings. */
  example: string;
}

export type RowSkipCause =
  | 'deleted'
  | 'exercise'
  | 'subtotal'
  | 'blankEnergy'
  | 'zeroAmount'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidNumber'
  | 'extraCells'
  | 'weightOutOfRange'
  | 'earlierWeighIn'
  | 'unfinishedFast'
  | 'overlap';

export interface SkippedRow {
  /** 1-based: the spreadsheet row of a CSV, or the position in a JSON array. */
  row: number;
  cause: RowSkipCause;
}

export interface HistoryFood extends LoggedNutrients {
  date: Day;
  eatenAt: Instant | null;
  /** The meal as the file names it. Empty if it has none. */
  meal: string;
  dish: string;
  /** Empty for the total of a meal or a day. */
  name: string;
  grams: number | null;
}

export interface HistoryWeight {
  date: Day;
  measuredAt: Instant | null;
  kg: number;
}

export interface HistoryWater {
  date: Day;
  drunkAt: Instant | null;
  ml: number;
}

export interface HistoryFast {
  startAt: Instant;
  endAt: Instant;
  goalHours: number | null;
  /** False if the file gives local times. */
  hasUtcOffset: boolean;
}

export type WithRow<Value> = Value & Pick<SkippedRow, 'row'>;

/** The records in a CSV or in another app's export. */
export interface History {
  foods: WithRow<HistoryFood>[];
  weights: WithRow<HistoryWeight>[];
  water: WithRow<HistoryWater>[];
  fasts: WithRow<HistoryFast>[];
  skipped: SkippedRow[];
}
