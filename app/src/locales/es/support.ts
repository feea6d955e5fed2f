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
  errorLog: {
    title: 'Informe de errores',
    explanation:
      'Incluye la versión de la app y los errores recientes, si los hay, tal como se ven abajo. No contiene nada de tu diario ni nada que hayas escrito.',
    attach: 'Adjuntar informe de errores',
    attached: 'Informe de errores adjunto',
    confirm: 'Adjuntar a mi mensaje',
    remove: 'Quitar de mi mensaje',
    view: 'Ver el informe de errores adjunto',
  },
  notification: {
    title: 'El equipo de Mesura te respondió',
    body: 'Abre el chat de ayuda para leer la respuesta.',
  },
};
