import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  consent: {
    title: '¿Quieres usar la IA?',
    allow: 'Permitir',
    photos: {
      title: 'Cuando escaneas',
      text: 'Enviamos la foto y tu nota o descripción.',
    },
    summary: {
      title: 'Para el coach, las ideas y los avisos con IA',
      text: 'Enviamos tus mensajes o tu despensa, y un breve resumen de tu diario, objetivos, ayuno y peso.',
    },
    recipient: {
      title: 'Quién lo recibe',
      text: 'El servidor de Mesura y su proveedor de IA.',
      named: 'El servidor de Mesura, que lo pasa a su proveedor de IA, {{provider}}.',
      selfHosted: 'Solo los servidores de Mesura, donde se ejecuta la IA.',
    },
    storage: {
      title: 'Mesura no guarda nada de esto',
      text: 'Tu diario se queda en este teléfono. Puedes desactivarlo en Ajustes.',
    },
    setting: {
      title: 'Compartir con la IA',
      granted: 'Fotos, mensajes y un resumen del diario',
      revoked: 'No se envía nada a la IA',
    },
  },
};
