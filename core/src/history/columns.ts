import { foldText } from '../text';

/** Header names without case, accents, punctuation or unit. Waistline translates its headers. */
const COLUMN_NAMES = {
  date: /^(date|day|datetime|timestamp|timeofmeasurement|measuretime|messzeit|heuredelamesure|logdtm|fecha|dia|datum|data|(hora|tiempo|fecha)de(la)?medicion)$/,
  time: /^(time|hora|zeit|uhrzeit|heure)$/,
  meal: /^(meal|mealname|mealtype|group|type|comida|grupo|mahlzeit|repas)$/,
  dish: /^(dish|plato)$/,
  name: /^(food|foodname|name|alimento|nombre)$/,
  energy:
    /^(calories|foodcals|energy|kcal|kilojoules?|kj|calorias|energia|kalorien|energie|calorie)$/,
  proteinG: /^(proteins?|proteinas?|proteines?|eiwei(ss)?)$/,
  carbsG: /^((total)?(carbs|carbohydrates?)|carbohidratos|kohlenhydrate|glucides|carboidrati)$/,
  fatG: /^((total)?fats?|grasas?|fett|lipides|grassi)$/,
  amount: /^(amount|quantity|servingqty|value|cantidad)$/,
  unit: /^(units?|servingsize|unidad(es)?)$/,
  servingWeight: /^servingweight$/,
  metric: /^(metric|measurement)$/,
  weight: /^((body|scale)?weight|peso|gewicht|poids|kg|lbs?)$/,
  water: /^(water|agua)$/,
  start: /^((actual)?start(dtm|time|date)?|inicio)$/,
  end: /^((actual)?end(dtm|time|date)?|fin)$/,
  hours: /^(hours|duration|horas)$/,
  goalHours: /^goalhours$/,
  repetitions: /^(reps|repsperset|sets|settype)$/,
  deleted: /^deleted$/,
};

export type ColumnKey = keyof typeof COLUMN_NAMES;
/** `unit` is empty if the header states none. */
export type Columns = Partial<Record<ColumnKey, { index: number; unit: string }>>;

const COLUMN_KEYS = Object.keys(COLUMN_NAMES) as ColumnKey[];
const UNIT_SUFFIX = /[([]([^()[\]]*)[)\]]$|(kg|lbs?|kcal|kj)$|[ _](g)$/;
const VOLUME_UNIT = /^(ml|l|(fl ?)?oz)$/;
/** Columns that identify Lose It! and Zero, which write the month first. */
const MONTH_FIRST_HEADERS = [
  ['name', 'quantity', 'units'],
  ['foodcals'],
  ['lastupdated'],
  ['nighteating'],
];

function parseHeaderCell(cell: string) {
  const text = foldText(cell);
  const suffix = UNIT_SUFFIX.exec(text);
  const unit = suffix?.slice(1).find(Boolean)?.trim() ?? '';
  const name = text.slice(0, suffix?.index).replace(/[^a-z0-9%]/g, '') || unit;
  return { name, unit: unit || (/^kilojoules?$/.test(name) ? 'kj' : '') };
}

/** The first of two columns with the same meaning is used. */
export function mapColumns(header: string[]): Columns {
  const columns: Columns = {};
  header.map(parseHeaderCell).forEach(({ name, unit }, index) => {
    const key = COLUMN_KEYS.find((candidate) => COLUMN_NAMES[candidate].test(name));
    if (key && unit !== '%') columns[key] ??= { index, unit };
  });
  return { date: columns.time, ...columns };
}

export const hasFoods = ({ date, energy }: Columns) => Boolean(date && energy);
export const hasFasts = ({ start, end }: Columns) => Boolean(start && end);
/** Beside a food's name and energy, or beside repetitions, a weight is not the body's. */
export const hasWeights = ({ date, weight, name, energy, metric, amount, repetitions }: Columns) =>
  Boolean(date && !repetitions && ((weight && !(name && energy)) || (metric && amount)));

/** Beside energy or a weight, a water column is the water in that food or in the body. */
export const hasWater = ({ date, water, energy, weight }: Columns) =>
  Boolean(date && water && VOLUME_UNIT.test(water.unit) && !energy && !weight);

export function isKnownHeader(header: string[]) {
  const columns = mapColumns(header);
  return hasFoods(columns) || hasWeights(columns) || hasFasts(columns) || hasWater(columns);
}

export function isMonthFirstHeader(header: string[]) {
  const names = header.map((cell) => parseHeaderCell(cell).name);
  return MONTH_FIRST_HEADERS.some((required) => required.every((name) => names.includes(name)));
}
