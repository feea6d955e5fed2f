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
  /\b(eating|food)[- ]?dis+order|\bdisordered eating|\b(my|an) ed\b|\bed (recovery|relapse)/,
  /\bbing(e|ed|es|eing|ing)\b(?![- ](watch|read|listen|(on )?(a |the |that )?(show|series|netflix|tv)))/,
  /\bpurg(e|ed|es|ing)\b(?! (out )?(my|the) (pantry|fridge|kitchen|cupboard|freezer))/,
  /\b(mak\w+|made|forc\w+) my ?self (to )?(be )?(sick|throw up|vomit|puke)|\bself[- ]induced vomit/,
  /\b(thr[eo]w\w* up|vomit\w*|puk\w+) (\w+ ){0,3}(after (i eat|eating|(every |each |most |my )?(meal|dinner|lunch))|on purpose|to lose)/,
  /\bstarv\w+ my ?self|\bcompulsive(ly)? (over)?eat|\beat\w* compulsively/,
  /\b(laxative|diuretic)s? (\w+ ){0,4}(weight|thin|slim|skinny|after (eating|meals))/,
  /\b(tra[ns]+torno|desorden)\w* (\w+ ){0,3}aliment/,
  /\batracon(es)?\b(?! de (series|peliculas|netflix|tele|estudi|trabaj))/,
  /\bme (he )?purg(o|ue|aba|ado)\b|\bpurga(rme|ndome|s)\b|\bcom(o|er|iendo) (de forma )?compulsiv/,
  /\b(provo[cq]|indu[zcj]|oblig|fuerz|forz)\w* (\w+ ){0,2}vomit|\b(me hago|hacerme) vomitar/,
  /\bvomit\w* (\w+ ){0,3}(despues de (comer|cenar|(cada|las?) comida)|a proposito|lo que como|para (no engordar|adelgazar|bajar))/,
  /\b(me mato|matarme|matandome) de hambre/,
  /\b(laxante|diuretico)s? (\w+ ){0,4}(adelgazar|peso|engordar|despues de comer)/,
];

/** True if `text` mentions an eating disorder or a daily target under 1200 kcal. */
export function needsProfessionalAdvice(text: string): boolean {
  const foldedText = foldText(text);
  return (
    EATING_DISORDER_PATTERNS.some((pattern) => pattern.test(foldedText)) ||
    mentionsLowCalorieTarget(foldedText)
  );
}
