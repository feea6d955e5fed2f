import type { support as english } from '../en/support';

export const support: typeof english = {
  title: 'Chat de ayuda',
  subtitle: 'Una persona lee cada mensaje',
  placeholder: 'Escribe al equipo',
  unread_one: '{{count}} nuevo',
  unread_other: '{{count}} nuevos',
  awaitingReply: 'Gracias por escribir. Te responderemos aquí.',
  notifyMe: 'Avisarme de las respuestas',
  empty: {
    title: '¿En qué podemos ayudarte?',
    message:
      'Haz una pregunta, cuéntanos un problema o sugiere una función. Vemos lo que escribes aquí, nunca tu diario.',
  },
  notification: {
    title: 'El equipo de Mesura te respondió',
    body: 'Abre el chat de ayuda para leer la respuesta.',
  },
};
