import type { Letter } from './Mail';

const PARAGRAPHS = [
  'Your Mesura Pro subscription has moved to another Mesura account. It was moved on a phone that is signed in to the App Store or Google Play account that pays for it. Your diary has not changed.',
  "To move it back, open Mesura and go to Settings, Subscription, Restore purchases. If you don't know who moved it, change your store account's password.",
  '* * *',
  'Tu suscripción a Mesura Pro pasó a otra cuenta de Mesura. El cambio se hizo en un teléfono que usa la cuenta de App Store o Google Play con la que se paga. Tu diario no ha cambiado.',
  'Para recuperarla, abre Mesura y ve a Ajustes, Suscripción, Restaurar compras. Si no sabes quién hizo el cambio, cambia la contraseña de tu cuenta de la tienda.',
];

/** In both languages, because the server stores no language for an account. */
export const composeTransferEmail = (to: string): Letter => ({
  to,
  subject: 'Mesura Pro moved to another account / Mesura Pro pasó a otra cuenta',
  text: PARAGRAPHS.join('\n\n'),
});
