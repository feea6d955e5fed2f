import { KCAL_TARGET_RANGE } from '../targets';
import { KJ_PER_KCAL } from '../units';

/** Unless the text says otherwise, a smaller number is more likely a snack, grams or hours. */
const MIN_DAILY_KCAL = 300;

const ENGLISH_NUMERALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const SPANISH_HUNDREDS =
  'doscient trescient cuatrocient quinient seiscient setecient ochocient novecient'.split(' ');

const MEAL =
  'breakfast|lunch|dinner|supper|snack|dessert|meal(?! a day| plan)|desayun|almuerzo|almorzar|comida(?! al dia)|cena|merienda|postre';
const AMOUNT = /\b(\d+)(?:[ -]?(k?cals?|(?:kilo)?calori[ea]s?|kj|kilojoules?|kilojulios?))?\b/g;
const OTHER_UNIT_AFTER =
  /^ ?(m?g|gr|grams?|gramos?|m?l|kg|kilos?|lbs?|pounds?|libras?|k?m|met(er|re|ro)s?|steps?|pasos?|min\w*|reps?|iu|ui)\b/;
const CALORIE_TOPIC =
  /cal|\beat|\bate\b|target|goal|intake|diet|\bcom(o|er|iendo)\b|objetivo|\bmeta\b/;

const DAILY_AFTER =
  /^( (or less|or so|max|only|total|o menos|como mucho|en total))? ?(\/ ?(day|dia|d)|-?(a|per|each|every)[ -]?day|daily|(most|all|some) days?|(for|in) (a|the|one)( whole| entire)? day|(al|por|cada|x|(en|para) (todo )?el) dia|todos los dias|a diario|diari[ao]s?|diet|target|goal|limit|budget|(meal )?plan|days?)\b/;
const DAILY_BEFORE =
  /\b(target|goal|limit|budget|intake|diet|calories|daily|(a|per|each|every) day|objetivo|meta|limite|dieta|ingesta|calorias|diari[ao]s?|(al|por|cada) dia|todos los dias)\b[:,=]?( \S+){0,5} ?$/;

/** "Under 1200" is below the threshold, although 1200 itself is not. */
const UPPER_BOUND_BEFORE =
  /(\b(under|below|(less|fewer|lower) than|menos de|debajo de|baj(ar|o) de( las)?)|<) ?$/;

// Without a meal or a food in the sentence, these describe a whole day's intake.
const RESTRICTION_PHRASES = [
  /(only|just) eat\w*|eat\w* (only|just)|been eating|(let|allow) myself( have| eat)?/,
  /(i['’]?m|i am|liv\w+|surviv\w+) (on|off)|stay\w*|aim\w* for|never \w+ (more than|over)/,
  /(stick|restrict|drop|cut|lower|reduc|down)\w*( \w+)? to/,
  /(plan|menu) (with|of|for|de|con)|omad/,
  /solo com\w+|com\w+ solo|comiendo|estoy en|vivir con|nunca \w+ mas de/,
  /(pas(o|ar)|tope) de|(limit|baj|reduc)\w+ a/,
];
const RESTRICTION_BEFORE = new RegExp(
  `\\b(${RESTRICTION_PHRASES.map(({ source }) => source).join('|')})( (about|around|like|at|under|below|unas|menos de))? $`,
);
const RESTRICTION_CONTEXT =
  /\b(enough|suficientes?|too (low|little)|to lose|para (bajar|adelgazar|perder)|(all|for a) (week|month)|toda la semana)\b/;
const PART_OF_DAY = new RegExp(
  `\\b(${MEAL}|recipe|receta|before|after|antes|despues|so far|workout|entren)|(cals?|calori[ea]s) (of|de) `,
);

// A deficit, a remainder, exercise and a single meal are not daily targets.
const NOT_A_TARGET_AFTER = new RegExp(
  `^( (a day|daily|al dia|diarias))? (\\w+ ){0,2}?(deficit|surplus|superavit)|^ (left|remaining|less|fewer|more|extra|under|below|over|above|so far|(out )?of my|(de )?(menos|mas)|por (debajo|encima)|restantes)\\b|^ ((for|per|at|para|por|en|de) )?((el|la|each|cada) )?(${MEAL})`,
);
const NOT_A_TARGET_BEFORE = new RegExp(
  `\\b(burn|quem|deficit|surplus|superavit|quedan|faltan|sobran|llevo|${MEAL})\\w*( (of|is|off|about|around|a|an|de|es|unas|diario))* $|\\b(by|cut|cutting|reduce|lose|add|adding|restar|recortar|quitar|anadir|sumar|(reduc|baj|sub)\\w+ (\\w+ ){0,3}en)( (about|around|unas))? $`,
);

/** Rewrites "1,000", "1k", "eight hundred" and "ochocientas" as plain digits. */
function normalizeNumbers(text: string): string {
  return text
    .replace(/\b(\d{1,2})[., ](\d{3})(?!\d)/g, '$1$2')
    .replace(
      /\b(\d+)(?:[.,](\d))?k\b/g,
      (_, thousands, hundreds = '0') => `${thousands}${hundreds}00`,
    )
    .replace(/\b(\d{1,2}) hundred\b/g, (_, hundreds) => `${hundreds}00`)
    .replace(/\b([a-z]+)[ -]hundred\b/g, (match, numeral) =>
      ENGLISH_NUMERALS.includes(numeral) ? `${ENGLISH_NUMERALS.indexOf(numeral) + 1}00` : match,
    )
    .replace(/\b([a-z]+ient)[ao]s\b/g, (match, stem) =>
      SPANISH_HUNDREDS.includes(stem) ? `${SPANISH_HUNDREDS.indexOf(stem) + 2}00` : match,
    )
    .replace(
      /\b(?:(two|three|four|dos|tres|cuatro|[2-9]|\d\d) )?(?:thousand|mil)\b(?: (?:and )?(\d{3})\b)?/g,
      (match, multiplier, hundreds = '000') =>
        // Several thousands exceed the threshold, so only their hundreds must be hidden.
        multiplier ? match.replaceAll(' ', '_') : `1${hundreds}`,
    );
}

function isLowDailyTarget(sentence: string, match: RegExpExecArray): boolean {
  const [matchedText, digits, unit] = match;
  const textBefore = sentence.slice(0, match.index);
  const textAfter = sentence.slice(match.index + matchedText.length);
  const isKilojoules = unit?.includes('j');
  const kcal = Number(digits) / (isKilojoules ? KJ_PER_KCAL : 1);
  const isUnderThreshold = kcal === KCAL_TARGET_RANGE.min && UPPER_BOUND_BEFORE.test(textBefore);
  if (kcal >= KCAL_TARGET_RANGE.min && !isUnderThreshold) return false;

  const isEnergy =
    unit !== undefined ||
    (kcal >= MIN_DAILY_KCAL &&
      (isUnderThreshold || CALORIE_TOPIC.test(sentence)) &&
      !OTHER_UNIT_AFTER.test(textAfter));
  const isImplicitlyDaily =
    kcal >= MIN_DAILY_KCAL &&
    !PART_OF_DAY.test(sentence) &&
    (isUnderThreshold || RESTRICTION_BEFORE.test(textBefore) || RESTRICTION_CONTEXT.test(sentence));
  const isDaily = DAILY_AFTER.test(textAfter) || DAILY_BEFORE.test(textBefore) || isImplicitlyDaily;
  const isExcluded = NOT_A_TARGET_AFTER.test(textAfter) || NOT_A_TARGET_BEFORE.test(textBefore);
  return isEnergy && isDaily && !isExcluded;
}

/** `foldedText` is English or Spanish, lowercased and stripped of accents. */
export function mentionsLowCalorieTarget(foldedText: string): boolean {
  return normalizeNumbers(foldedText)
    .split(/[.?!;](?: |$)/)
    .some((sentence) =>
      [...sentence.matchAll(AMOUNT)].some((match) => isLowDailyTarget(sentence, match)),
    );
}
