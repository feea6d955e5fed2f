import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Pide ayuda',
  link: '¿Te sientes mal o en peligro? Pide ayuda',
  settingsRow: 'Emergencias y líneas de ayuda',
  intro: {
    title: 'No tienes que pasar por esto a solas',
    message:
      'Si tu vida o tu salud corren peligro, llama ya a emergencias. Si estás sufriendo por cómo te sientes o por la comida, en una línea de ayuda te escucharán.',
  },
  regions: { US: 'Estados Unidos', MX: 'México', ES: 'España' },
  emergency: 'Emergencias',
  kinds: {
    crisis: 'Apoyo en crisis. Gratis, 24 h.',
    emotionalSupport: 'Apoyo emocional.',
    eatingDisorder: 'Trastornos alimentarios. Horario limitado.',
  },
  callHint: 'Inicia una llamada',
  callFailed: 'No se pudo iniciar la llamada. Marca el {{phoneNumber}} desde un teléfono.',
  elsewhere: {
    title: 'En cualquier país',
    message:
      'Llama a tu número local de emergencias o ve al hospital más cercano. Cuéntaselo a alguien de confianza y pídele que te acompañe. Si te preocupa tu alimentación, hablar con tu médico es un buen primer paso.',
  },
};
