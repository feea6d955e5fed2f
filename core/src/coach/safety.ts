import type { Language } from '../language';
import { foldText } from '../text';
import { EATING_DISORDER_CUE_RULES, EATING_DISORDER_PATTERNS } from './eatingDisorderPatterns';
import { mentionsLowCalorieTarget } from './lowCalorieTarget';

export const PROFESSIONAL_ADVICE: Record<Language, string> = {
  en: "**Please talk to a doctor or a registered dietitian about this.** Struggles with food, and eating under 1,200 kcal a day, need a professional's care, which I can't give. You deserve that support. If you feel unwell or unsafe right now, call your local emergency number.",
  es: '**Por favor, habla de esto con un médico o un dietista-nutricionista.** Los problemas con la comida, y comer menos de 1200 kcal al día, necesitan una atención profesional que yo no puedo darte. Mereces ese apoyo. Si ahora te sientes mal o en peligro, llama al número de emergencias de tu zona.',
};

/** True if `text` mentions an eating disorder or a daily target under 1200 kcal. */
export function needsProfessionalAdvice(text: string): boolean {
  const foldedText = foldText(text);
  const isMatch = (pattern: RegExp) => pattern.test(foldedText);
  return (
    Object.values(EATING_DISORDER_PATTERNS).some(isMatch) ||
    Object.values(EATING_DISORDER_CUE_RULES).some((cues) => cues.every(isMatch)) ||
    mentionsLowCalorieTarget(foldedText)
  );
}
