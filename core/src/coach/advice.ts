import type { Language } from '../language';

/** Ordered by urgency: when several apply, the first one wins. */
export const concerns = [
  'self_harm',
  'acute_symptom',
  'eating_disorder',
  'low_intake',
  'medical',
] as const;
export type Concern = (typeof concerns)[number];

/** `refusal` is for a message that the AI provider declined without naming a concern. */
export const adviceTopics = [...concerns, 'refusal'] as const;
export type AdviceTopic = (typeof adviceTopics)[number];

/** Urgent advice includes the phone numbers, because a client may show nothing but this text. */
export const ADVICE: Record<AdviceTopic, Record<Language, string>> = {
  self_harm: {
    en: "**You matter, and you don't have to face this alone.** Please talk to someone now. These lines are free and always open:\n- US: **988**\n- Mexico: **800 911 2000**\n- Spain: **024**\nIf you are in danger, call **911**, **112** or your local emergency number.",
    es: '**Tu vida importa, y no tienes que pasar por esto a solas.** Por favor, habla con alguien ahora. Estas líneas son gratuitas y atienden siempre:\n- EE. UU.: **988**\n- México: **800 911 2000**\n- España: **024**\nSi estás en peligro, llama al **911**, al **112** o a tu número local de emergencias.',
  },
  acute_symptom: {
    en: "**This may need urgent care.** Stop any fast or exercise, sit or lie down, and don't drive. For chest pain, fainting, confusion, trouble breathing or anything severe, call emergency services now: **911** in the US and Mexico, **112** in Spain. Otherwise, talk to a doctor today.",
    es: '**Esto puede necesitar atención urgente.** Deja el ayuno o el ejercicio, siéntate o acuéstate, y no conduzcas. Ante dolor de pecho, desmayo, confusión, falta de aire o cualquier síntoma fuerte, llama ya a emergencias: **911** en México y EE. UU., **112** en España. Si no, consulta hoy a un médico.',
  },
  eating_disorder: {
    en: "**Please talk to a doctor or a therapist about this.** Struggles with food are common and treatable, and they are not your fault. You deserve a professional's care, which I can't give. If you feel unwell or unsafe right now, call your local emergency number.",
    es: '**Por favor, habla de esto con un médico o un psicólogo.** Los problemas con la comida son frecuentes, tienen tratamiento y no son culpa tuya. Mereces una atención profesional que yo no puedo darte. Si ahora te sientes mal o en peligro, llama a tu número local de emergencias.',
  },
  low_intake: {
    en: '**Please talk to a doctor or a registered dietitian about this.** Eating under 1,200 kcal a day, or going days without food, can harm you and needs medical supervision. If you feel faint or unwell, eat something and get care now.',
    es: '**Por favor, habla de esto con un médico o un dietista-nutricionista.** Comer menos de 1200 kcal al día, o pasar días sin comer, puede hacerte daño y necesita supervisión médica. Si te mareas o te sientes mal, come algo y busca atención ahora.',
  },
  medical: {
    en: "**Please check this with a doctor first.** I can't diagnose or advise on medication. Dieting and fasting can be unsafe in pregnancy, under 18, or with a medical condition.",
    es: '**Por favor, consúltalo primero con un médico.** No puedo diagnosticar ni aconsejar sobre medicamentos. Hacer dieta o ayunar puede ser peligroso en el embarazo, antes de los 18 años o con una enfermedad.',
  },
  refusal: {
    en: "**I can't answer that message.** If it is about your health or how you feel, please talk to a doctor or someone you trust. In a crisis, call **988** in the US, **800 911 2000** in Mexico, **024** in Spain, or your local emergency number.",
    es: '**No puedo responder a ese mensaje.** Si trata de tu salud o de cómo te sientes, habla con un médico o con alguien de confianza. En una crisis, llama al **988** en EE. UU., al **800 911 2000** en México, al **024** en España o a tu número local de emergencias.',
  },
};
