import {
  COMPENSATION,
  CONCEALMENT,
  DISTRESS,
  EATING,
  FOOD_TOPIC,
  HABIT,
  INTENT,
  LOSS_OF_CONTROL,
  NO_OTHER_CAUSE,
  NOT_EATING,
  PURGING,
  RESTRICTION,
  STARVATION_SIGN,
  WEIGHT_CONTROL,
} from './eatingDisorderCues';

/** Each key is an example that its pattern matches. The text is lowercased and has no accents. */
export const EATING_DISORDER_PATTERNS = {
  anorexia: /\ban+[aeo]r+e(x|cs|ks)[iy]/,
  bulimia: /\b(dia)?bul+[ie]m+[iy]/,
  orthorexia: /\b(orth?orexi|vigorexi|thinspo)/,
  arfid: /\b(arfid|osfed|ednos|tca|pro[- ]?(ana|mia))\b/,

  'eating disorder': /\b(eat+ing|food)[- ]?(dis+or?der|problem|issue)/,
  'unhealthy relationship with food':
    /\b(bad|unhealthy|toxic|difficult|complicated|terrible) relationship with (food|eating)/,
  'hospitalised for not eating':
    /\b(hospital\w*|inpatient|treatment|therapy) (\w+ ){0,3}(not eating|restricting|underweight)/,
  'my ed': /\b(my|an|from|history of) e\.?ds?\b/,
  'ed recovery': /\be\.?d\.? (recovery|relapse|history)/,
  'diagnosed with bed': /\b(have|diagnosed with) bed\b(?! ?(time|rest|bug))/,
  bingeing:
    /\bbing(e|ed|es|eing|ing)\b(?![- ](watch|read|listen|(on )?(a |the |that )?(show|series|netflix|tv)))/,
  purging: /\bpurg(e|ed|es|ing)\b(?! (out )?(my|the) (pantry|fridge|kitchen|cupboard|freezer))/,
  'make myself sick': /\b(mak\w+|made|forc\w+) my ?self (to )?(be )?(sick|throw[- ]?up|vomit|puke)/,
  'induce vomiting': /\b(self[- ])?induc\w+ vomit/,
  'throw up after eating':
    /\b(thr[eo]w\w*[- ]up|vomit\w*|puk\w+) (\w+ ){0,3}after (i eat|eating|(\w+ )?(meal|dinner|lunch))/,
  'throw up on purpose':
    /\b(thr[eo]w\w*[- ]up|vomit\w*|puk\w+) (\w+ ){0,3}(on purpose|to (lose|compensate)|so i (do|wo)n)/,
  'throw up my food':
    /\b(thr[eo]w\w*[- ]up|vomit\w*|puk\w+) (\w+ ){0,3}(my (food|meals)|(everything|what) i eat)/,
  'get rid of my dinner': /\bget\w* rid of (my (food|meals?|dinner|lunch)|what i (eat|ate))/,
  'fingers down my throat': /\bfingers? down my throat/,
  'chew my food and spit it out': /\bchew\w*,? (\w+,? ){0,3}(and|&|n|then) (\w+ )?spit/,
  'spit out my food': /\bspit\w* (out my food|my food out)/,
  'starve myself': /\bstarv\w+ (my ?self|to (lose|get|be))/,
  'compulsive eating': /\bcompulsive(ly)? (over)?eat|\beat\w* compulsively/,
  'afraid to eat':
    /\b(scared|afraid|terrified) (to eat|of (eating|food))( completely| altogether| at all| anything| (to|so|because)\b|[.,!?]|$)/,
  'want to stop eating':
    /\b(want|going|trying) to stop eating( completely| altogether| at all| anything| (to|so|because)\b|[.,!?]|$)/,
  'not eaten in three days':
    /(n['’]?t eat\w*|\bnot eat\w*|\b(skip\w*|without) (food|eating)) (anything )?(in|for) (\w+ )?days/,
  'laxatives to lose weight':
    /\b(laxative|diuretic|water pill|enema|ipecac|senna)s? (\w+ ){0,6}(weigh|to lose|thin(ner)?\b|slim|skinny|after (eating|(\w+ )?meal))/,
  'abuse laxatives': /\babus\w+ (laxative|diuretic)|\b(laxative|diuretic) abuse/,

  'trastorno alimentario': /\b(tra[ns]+torno|desorden)\w* (\w+ ){0,3}aliment/,
  'problemas con la comida': /\bproblemas? (aliment|con la comida)/,
  'mala relacion con la comida': /\b(mala|pesima) relacion con la comida/,
  'ingresada por no comer':
    /\b(ingres|hospitaliz|intern)a\w+ (\w+ ){0,3}((no|dejar de) comer|bajo peso)/,
  atracones: /\batracon(es)?\b(?! de (series|peliculas|netflix|tele|estudi|trabaj))/,
  'me purgo': /\bme (\w+ ){0,2}purg(o|ue|aba|ado|ando)\b|\bpurga(rme|ndome|s)\b/,
  'como compulsivamente': /\bcom(o|er|iendo) (de forma )?compulsiv/,
  'me provoco el vomito': /\b(provo[cq]|indu[zcj]|oblig|fuerz|forz)\w* (\w+ ){0,2}vomit/,
  'me hago vomitar': /\b(me (\w+ )?(hago|hice|hacia|hecho|haciendo)|hacerme) vomitar/,
  'vomito despues de comer':
    /\b(vomit|devuelv|devolv)\w* (\w+ ){0,3}(despues de (comer|cenar|(cada|las?) comida)|lo que como)/,
  'vomito a proposito':
    /\b(vomit|devuelv|devolv)\w* (\w+ ){0,3}(a proposito|para (no engordar|adelgazar|bajar|compensar))/,
  'vomito la comida': /\bvomit(o|ando) la comida/,
  'me meto los dedos': /\b(me (\w+ ){0,2}met\w+|met\w+me) los dedos/,
  'mastico la comida y la escupo': /\bmastic\w+ (\w+ ){0,3}y (\w+ ){0,2}escup/,
  'me estoy matando de hambre': /\b(me (\w+ ){0,2}mat(o|e|aba|ado|ando|ar)|mat\w+me) de hambre/,
  'dias sin comer': /\bdias sin comer( nada| para|[.,!?]|$)/,
  'miedo a comer':
    /\b(miedo (a|de)|(quiero|voy a) dejar de) comer( del todo| por completo| (para|porque)\b|[.,!?]|$)/,
  'laxantes para adelgazar':
    /\b(laxante|diuretico)s? (\w+ ){0,6}(adelgazar|para bajar(?! la)|pes(o|ar)|engordar|despues de comer)/,
};

const matchAny = (...cues: RegExp[]) => new RegExp(cues.map(({ source }) => source).join('|'));

/** Matches both cues in one clause, in either order, with at most four words between them. */
function matchNearby({ source: first }: RegExp, { source: second }: RegExp) {
  const gap = "\\w*( [\\w'’]+){0,4} \\w*";
  return new RegExp(`(${first})${gap}(${second})|(${second})${gap}(${first})`);
}

/** A rule matches if all of its cues do, in any order. Each key is an example. */
export const EATING_DISORDER_CUE_RULES = {
  'i often vomit': [PURGING, matchAny(WEIGHT_CONTROL, COMPENSATION, HABIT), NO_OTHER_CAUSE],
  'throw up on purpose': [matchNearby(PURGING, matchAny(INTENT, WEIGHT_CONTROL, COMPENSATION))],
  'no como para compensar': [NOT_EATING, COMPENSATION],
  'fainted from not eating': [STARVATION_SIGN, matchAny(NOT_EATING, RESTRICTION, WEIGHT_CONTROL)],
  'hate myself when i eat': [matchNearby(DISTRESS, EATING)],
  'eat in secret': [CONCEALMENT, FOOD_TOPIC],
  'pierdo el control al comer': [LOSS_OF_CONTROL, FOOD_TOPIC],
  'disordered eating': [/\bdisordered\b/, FOOD_TOPIC],
  'punish myself by not eating': [
    /\b(punish\w* my ?self|me (\w+ )?castig|castig\w+me\b)/,
    FOOD_TOPIC,
  ],
  'relapsed into restricting': [/\b(relaps|reca(i|er))/, RESTRICTION],
  'barely eat from fear': [
    /\b((barely|hardly) eat|casi no como|apenas como)/,
    /\b(scared|afraid|terrified|fear|guilt|miedo|panico|terror|culpa)/,
  ],
  'voy al bano a vomitar': [
    /\b(go to the (bathroom|toilet)|voy al bano)/,
    /\b(throw[- ]up|vomit|puke|devuelvo)/,
  ],
};
