// A cue is the vocabulary of one concept in English and Spanish, lowercased and without accents.
// No cue is enough alone.

/** After a verb, means that no food or time follows: "I barely eat", not "I barely eat nuts". */
const NO_OBJECT =
  /(?=$|[^\w -]| (and|but|so|to|that|because|makes|at all|anything|y|pero|para|porque|que|me|nada)\b)/;

const requireNoObject = ({ source }: RegExp) => new RegExp(`(${source})${NO_OBJECT.source}`);

export const FOOD_TOPIC = /\b((over)?eat|ate\b|food|meal|com(o|i|er|id[ao]|iendo)\b|cenar)/;

/** Eating as such, rather than a particular food. */
export const EATING = requireNoObject(
  /\b(eat(ing)?|(of|around|before) (food|meals)|comer|(que|cuando) como)/,
);

export const NOT_EATING = requireNoObject(
  /(n['’]?t|barely|hardly) eat\w*|(not|stopped) eating|\b(no|apenas) (como|estoy comiendo)|(por no|dej[eo] de) comer|\bcomo (tan|muy) poco/,
);

export const PURGING =
  /\b(thr[eo]w\w*[- ]up|vomit|puk[ei]|barf|devuelvo|devolv|laxa(tive|nte)|dulcolax|water pill|diuretico?s)/;

/** Matches a text that gives no other explanation for `PURGING`. */
export const NO_OTHER_CAUSE =
  /^(?!.*\b(pregnan|embaraz|poison|intoxic|bug\b|flu\b|virus|gastro|constipat|estreni|pressure|tension|natural|fe(el|lt) like|makes? me|me hace|ganas de|bab(y|ies)|bebe))/;

export const INTENT =
  /\b(on purpose|so i (do|wo)n|a proposito|abus|indu[zcj]|provo[cq]|oblig|fuerzo|forz)/;

export const COMPENSATION = /\b(compens|make up for|undo|cancel out)/;

export const WEIGHT_CONTROL =
  /\b(to lose|weight off|skinny|adelgaz|(para|quiero) (bajar|perder)(?! la)|no (engordar|subir))|n[o'’]?t (gain|get fat)/;

export const HABIT =
  /\b(every|most|always|usually|often|sometimes|whenever|cada|tod[ao]s l[ao]s|siempre|suelo|a veces|ultimamente)\b/;

export const DISTRESS =
  /\b(terrifi\w+|panic attacks?|guilty|ashamed|hate my ?self|worthless|feel disgusting|panico|angustia|culpable|verguenza|me odio|no merezco)\b|n['’]?t deserve/;

export const CONCEALMENT =
  /\b(in secret|secretly|hid(e|ing) (that|how|what)|i (lied? (to|about)|pretend)|a escondidas|(ocult|escond)\w+ (\w+ ){0,3}que (no )?(com|est)|miento|finjo)/;

export const LOSS_OF_CONTROL =
  /\b((los[et]|feel out of|sin|(pierdo|perdi) el) control\b|me descontrol|(can['’]?t stop|no puedo parar)($|[.,!?]| (until|hasta)))/;

export const STARVATION_SIGN =
  /\b(faint(ed|ing)|desmay|underweight|tengo bajo peso|lost my period|periods? (\w+ )?stopped|(retir\w+|perdi\w*|no me (baja|viene)) la regla)/;

export const RESTRICTION = /\b(restrict|restring)/;
