import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  send: 'Enviar',
  retry: 'Reintentar',
  tooLong: 'El mensaje es demasiado largo. El máximo es de {{max}} caracteres.',
  status: { sending: 'Enviando…', sent: 'Enviado', failed: 'No enviado' },
};
