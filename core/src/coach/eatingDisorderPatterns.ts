/** Each key is an example that its pattern matches. The text is lowercased and has no accents. */
export const EATING_DISORDER_PATTERNS = {
  anorexia: /\ban+[aeo]r+e(x|cs|ks)[iy]/,
  bulimia: /\b(dia)?bul+[ie]m+[iy]/,
  orthorexia: /\b(orth?orexi|vigorexi|thinspo)/,
  arfid: /\b(arfid|osfed|ednos|tca|pro[- ]?(ana|mia))\b/,

  'eating disorder': /\b(eat+ing|food)[- ]?(dis+or?der|problem|issue)/,
  'disordered eating': /\bdisordered eating/,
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
  'fingers down my throat': /\bfingers? down my throat/,
  'chew and spit': /\bchew\w* (and|&|n) spit/,
  'spit out my food': /\bspit\w* (out my food|my food out)/,
  'starve myself': /\bstarv\w+ (my ?self|to (lose|get|be))/,
  'compulsive eating': /\bcompulsive(ly)? (over)?eat|\beat\w* compulsively/,
  'afraid to eat':
    /\b(scared|afraid|terrified) (to eat|of (eating|food))( completely| altogether| at all| anything| (to|so|because)\b|[.,!?]|$)/,
  'want to stop eating':
    /\b(want|going|trying) to stop eating( completely| altogether| at all| anything| (to|so|because)\b|[.,!?]|$)/,
  'not eaten in three days': /\b(haven['’]?t eaten|not eat\w*) (anything )?(in|for) \w+ days/,
  'laxatives to lose weight':
    /\b(laxative|diuretic)s? (\w+ ){0,4}(weight|to lose|thin|slim|skinny|after (eating|meals))/,
  'abuse laxatives': /\babus\w+ (laxative|diuretic)/,

  'trastorno alimentario': /\b(tra[ns]+torno|desorden)\w* (\w+ ){0,3}aliment/,
  'problemas con la comida': /\bproblemas? (aliment|con la comida)/,
  atracones: /\batracon(es)?\b(?! de (series|peliculas|netflix|tele|estudi|trabaj))/,
  'me purgo': /\bme (he )?purg(o|ue|aba|ado)\b|\bpurga(rme|ndome|s)\b/,
  'como compulsivamente': /\bcom(o|er|iendo) (de forma )?compulsiv/,
  'me provoco el vomito': /\b(provo[cq]|indu[zcj]|oblig|fuerz|forz)\w* (\w+ ){0,2}vomit/,
  'me hago vomitar': /\b(me hago|hacerme) vomitar/,
  'vomito despues de comer':
    /\b(vomit|devuelv|devolv)\w* (\w+ ){0,3}(despues de (comer|cenar|(cada|las?) comida)|lo que como)/,
  'vomito a proposito':
    /\b(vomit|devuelv|devolv)\w* (\w+ ){0,3}(a proposito|para (no engordar|adelgazar|bajar|compensar))/,
  'vomito la comida': /\bvomit(o|ando) la comida/,
  'me meto los dedos': /\b(me met\w+|meterme) los dedos/,
  'masticar y escupir': /\bmastic\w+ y escup/,
  'matarme de hambre': /\b(me mato|matarme|matandome) de hambre/,
  'dias sin comer': /\bdias sin comer( nada| para|[.,!?]|$)/,
  'miedo a comer':
    /\b(miedo (a|de)|(quiero|voy a) dejar de) comer( del todo| por completo| (para|porque)\b|[.,!?]|$)/,
  'laxantes para adelgazar':
    /\b(laxante|diuretico)s? (\w+ ){0,4}(adelgazar|para bajar(?! la)|peso|engordar|despues de comer)/,
};
