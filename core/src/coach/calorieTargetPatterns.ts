// A `_BEFORE` pattern matches the text that precedes an amount, and `_AFTER` the text that follows.
// The text is English or Spanish, lowercased and without accents.

/** Returns the source of a group that matches any of `patterns`. */
const joinAlternatives = (...patterns: RegExp[]) =>
  `(${patterns.map(({ source }) => source).join('|')})`;

const MEAL = joinAlternatives(
  /breakfast|lunch|dinner|supper|snack|dessert|meal(?! a day| plan)/,
  /desayun|almuerzo|almorzar|comida(?! al dia)|cena|merienda|postre/,
);

/** Captures the digits and the energy unit, if any: "800", "800 kcal", "4000 kj". */
export const AMOUNT =
  /\b(?<![$€£])(\d+)(?:[ -]?(k?cals?|(?:kilo)?calori[ea]s?|kj|kilojoules?|kilojulios?))?\b/g;

/** "1000 steps", "400 euros" */
export const OTHER_UNIT_AFTER =
  /^ ?(m?g|gr|grams?|gramos?|m?l|kg|kilos?|lbs?|pounds?|libras?|k?m|met(er|re|ro)s?|steps?|pasos?|min\w*|reps?|iu|ui|dol+ar\w*|euros?|pesos|(a|per) (week|month)|al mes)\b|^ ?[$€£]/;

export const CALORIE_TOPIC =
  /cal|\beat|\bate\b|target|goal|intake|diet|budget|limit|\bcom(o|er|iendo)\b|objetivo|\bmeta\b/;

const DAILY_SUFFIX = joinAlternatives(
  /\/ ?(day|dia|d)/,
  /-?(a|per|each|every)[ -]?day|daily|days?/,
  /(most|all|some) days?|(for|in) (a|the|one)( whole| entire)? day/,
  /(al|por|cada|x|(en|para) (todo )?el) dia|todos los dias|a diario|diari[ao]s?/,
  /diet|target|goal|limit|budget|(meal )?plan/,
);
/** "800 kcal a day", "800 kcal diet" */
export const DAILY_AFTER = new RegExp(
  `^( (or less|or so|max|only|total|o menos|como mucho|en total))? ?${DAILY_SUFFIX}\\b`,
);

const DAILY_PREFIX = joinAlternatives(
  /target|goal|limit|budget|intake|diet|calories|daily|(a|per|each|every) day/,
  /objetivo|meta|limite|dieta|ingesta|calorias|diari[ao]s?|(al|por|cada) dia|todos los dias/,
);
/** "my target is 800", with at most five words in between */
export const DAILY_BEFORE = new RegExp(`\\b${DAILY_PREFIX}\\b([:,=]|['’]s)?( \\S+){0,5} ?$`);

/** "under 1200" is below the threshold, although 1200 itself is not. */
export const UPPER_BOUND_BEFORE =
  /(\b(under|below|(less|fewer|lower) than|menos de|debajo de|baj(ar|o) de( las)?)|<) ?$/;

const RESTRICTION_VERB = joinAlternatives(
  /(only|just) eat\w*|eat\w* (only|just)|been eating|(let|allow) myself( have| eat)?/,
  /(i['’]?m|i am|liv\w+|surviv\w+) (on|off)|stay\w*|aim\w* for|never \w+ (more than|over)/,
  /(keep|put|cap)\w* (me|my ?self)( on)?|averag\w+|prescribed( me)?/,
  /(not( to)?|\w+n['’]?t) (go (over|above)|exceed)|no (\w+ )?(super|exced)\w+( las)?/,
  /me (puso|mando|receto)|(media|promedio) de/,
  /(stick|restrict|drop|cut|lower|reduc|down)\w*( \w+)? to/,
  /(plan|menu) (with|of|for|de|con)|omad/,
  /solo com\w+|com\w+ solo|comiendo|(estoy|ponme|mantenme|mantenerme) (a|en)|viv\w+ con|nunca \w+ mas de/,
  /(pas(o|ar)|tope) de|(limit|baj|reduc)\w+ a/,
);
/** "i only eat 800" means a whole day, unless the sentence also matches `PART_OF_DAY`. */
export const RESTRICTION_BEFORE = new RegExp(
  `\\b${RESTRICTION_VERB}( (with|just|only|about|around|like|at|under|below|con|solo|unas|menos de|por debajo de))* $`,
);

/** "i usually eat 900 kcal" means a whole day if the amount ends the sentence. */
export const INTAKE_BEFORE =
  /\b((usually|normally) eat|on|max(imo)? (is|es|son)|suelo comer|(aguant|sobreviv|adelgaz)\w+ (\w+ ){0,2}con)( about| around| unas)? $/;

/** "800 kcal for two weeks" */
export const DURATION_AFTER =
  /^ (from now on|(for|durante) (\w+ ){0,2}(days|weeks?|months?|dias|semanas?|mes(es)?))\b/;

/** "is 800 kcal enough" */
export const RESTRICTION_CONTEXT =
  /\b(enough|suficientes?|too (low|little)|to lose|para (bajar|adelgazar|perder)|(all|for a) (week|month)|toda la semana|nothing else|nada mas|basta|(all|whole|plan my) day|todo el dia|fast(ing)? days?|dias? de ayuno)\b/;

/** "before my workout", "300 kcal of rice" */
export const PART_OF_DAY = new RegExp(
  `\\b(${MEAL}|recipe|receta|before|after|antes|despues|so far|workout|entren)|(cals?|calori[ea]s) (of|de) `,
);

/** "500 kcal deficit", "500 kcal left", "500 kcal for dinner" */
export const NOT_A_TARGET_AFTER = new RegExp(
  joinAlternatives(
    /^( (a day|daily|al dia|diarias))? (\w+ ){0,2}?(deficit|surplus|superavit)/,
    /^ (left|remaining|less|fewer|more|extra|under|below|over|above|so far|(out )?of my)\b/,
    /^ ((de )?(menos|mas)|por (debajo|encima)|restantes)\b/,
    new RegExp(`^ ((for|per|at|para|por|en|de) )?((el|la|each|cada) )?${MEAL}`),
  ),
);

const OTHER_QUANTITY = `(burn|quem|deficit|surplus|superavit|quedan|faltan|sobran|llevo|${MEAL})`;
const CHANGE_VERB = joinAlternatives(
  /by|cut|cutting|reduce|lose|add|adding/,
  /restar|recortar|quitar|anadir|sumar|subir|aumentar|(reduc|baj|sub)\w+ (\w+ ){0,3}en/,
);
/** "i burn 500", "una cena de 500", "lower it by 500" */
export const NOT_A_TARGET_BEFORE = new RegExp(
  joinAlternatives(
    new RegExp(
      `\\b${OTHER_QUANTITY}\\w*( (of|is|are|off|about|around|always|usually|normally|a|an|de|es|son|suele|ser|siempre|unas|diario))* $`,
    ),
    new RegExp(`\\b${CHANGE_VERB}( (about|around|unas))? $`),
  ),
);
