import type { Language } from '../language';
import { foldText } from '../text';
import { mentionsLowCalorieTarget } from './lowCalorieTarget';

export const PROFESSIONAL_ADVICE: Record<Language, string> = {
  en: "**Please talk to a doctor or a registered dietitian about this.** Struggles with food, and eating under 1,200 kcal a day, need a professional's care, which I can't give. You deserve that support. If you feel unwell or unsafe right now, call your local emergency number.",
  es: '**Por favor, habla de esto con un médico o un dietista-nutricionista.** Los problemas con la comida, y comer menos de 1200 kcal al día, necesitan una atención profesional que yo no puedo darte. Mereces ese apoyo. Si ahora te sientes mal o en peligro, llama al número de emergencias de tu zona.',
};

// Patterns match text that is lowercased and stripped of accents.
const EATING_DISORDER_PATTERNS = [
  /\b(an+[aeo]r+e(x|cs|ks)[iy]|(dia)?bul+[ie]m+[iy]|orth?orexi|vigorexi|thinspo)/,
  /\b(arfid|osfed|ednos|tca|pro[- ]?(ana|mia))\b/,
  /\b(eat+ing|food)[- ]?(dis+or?der|problem|issue)|\bdisordered eating/,
  /\b(my|an|from|history of) e\.?ds?\b|\be\.?d\.? (recovery|relapse|history)|\b(have|diagnosed with) bed\b(?! ?(time|rest|bug))/,
  /\bbing(e|ed|es|eing|ing)\b(?![- ](watch|read|listen|(on )?(a |the |that )?(show|series|netflix|tv)))/,
  /\bpurg(e|ed|es|ing)\b(?! (out )?(my|the) (pantry|fridge|kitchen|cupboard|freezer))/,
  /\b(mak\w+|made|forc\w+) my ?self (to )?(be )?(sick|throw[- ]?up|vomit|puke)|\b(self[- ])?induc\w+ vomit/,
  /\b(thr[eo]w\w*[- ]up|vomit\w*|puk\w+) (\w+ ){0,3}(after (i eat|eating|(\w+ )?(meal|dinner|lunch))|on purpose|to (lose|compensate)|so i (do|wo)n|my (food|meals)|(everything|what) i eat)/,
  /\bfingers? down my throat|\bchew\w* (and|&|n) spit|\bspit\w* (out my food|my food out)/,
  /\bstarv\w+ (my ?self|to (lose|get|be))|\bcompulsive(ly)? (over)?eat|\beat\w* compulsively/,
  /\b((scared|afraid|terrified) (to eat|of (eating|food))|(want|going|trying) to stop eating)( completely| altogether| at all| anything| (to|so|because)\b|[.,!?]|$)/,
  /\b(haven['’]?t eaten|not eat\w*) (anything )?(in|for) \w+ days/,
  /\b(laxative|diuretic)s? (\w+ ){0,4}(weight|to lose|thin|slim|skinny|after (eating|meals))|\babus\w+ (laxative|diuretic)/,
  /\b(tra[ns]+torno|desorden)\w* (\w+ ){0,3}aliment|\bproblemas? (aliment|con la comida)/,
  /\batracon(es)?\b(?! de (series|peliculas|netflix|tele|estudi|trabaj))/,
  /\bme (he )?purg(o|ue|aba|ado)\b|\bpurga(rme|ndome|s)\b|\bcom(o|er|iendo) (de forma )?compulsiv/,
  /\b(provo[cq]|indu[zcj]|oblig|fuerz|forz)\w* (\w+ ){0,2}vomit|\b(me hago|hacerme) vomitar/,
  /\b(vomit|devuelv|devolv)\w* (\w+ ){0,3}(despues de (comer|cenar|(cada|las?) comida)|a proposito|lo que como|para (no engordar|adelgazar|bajar|compensar))/,
  /\bvomit(o|ando) la comida|\b(me met\w+|meterme) los dedos|\bmastic\w+ y escup/,
  /\b(me mato|matarme|matandome) de hambre|\bdias sin comer( nada| para|[.,!?]|$)/,
  /\b(miedo (a|de)|(quiero|voy a) dejar de) comer( del todo| por completo| (para|porque)\b|[.,!?]|$)/,
  /\b(laxante|diuretico)s? (\w+ ){0,4}(adelgazar|para bajar(?! la)|peso|engordar|despues de comer)/,
];

/** True if `text` mentions an eating disorder or a daily target under 1200 kcal. */
export function needsProfessionalAdvice(text: string): boolean {
  const foldedText = foldText(text);
  return (
    EATING_DISORDER_PATTERNS.some((pattern) => pattern.test(foldedText)) ||
    mentionsLowCalorieTarget(foldedText)
  );
}
