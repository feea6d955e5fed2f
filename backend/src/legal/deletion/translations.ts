import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';

const en = {
  document: {
    title: 'Delete your account',
    updated: 'Updated 8 January 2027',
    summary:
      'You can delete your Mesura account on this page or in the app. It takes effect at once and can’t be undone.',
    sections: [
      {
        id: 'app',
        heading: 'Delete it in the app',
        paragraphs: [
          'Open Settings, choose “Delete account and data”, then “Delete account”. This also erases the diary on your phone.',
          'If you never signed in, we have no email address for you, so use the app to delete your guest record.',
        ],
      },
      {
        id: 'deleted',
        heading: 'What is deleted',
        paragraphs: [
          'Your email address, Apple identifier, sign-in sessions, support messages and records of when you used an AI feature.',
          'Your diary is only on your phone, so this page can’t erase it. Uninstall Mesura to remove it. Anything already synced to your phone’s health app stays there.',
        ],
      },
      {
        id: 'kept',
        heading: 'What we keep',
        paragraphs: [
          'The store’s record of a purchase, no longer linked to you. We keep it with no time limit, so that restores and refunds still work.',
          'If you used free scans or coach messages today, we keep how many until the day ends, under a keyed hash (a scrambled code) of your email address or Apple identifier.',
        ],
      },
      {
        id: 'subscription',
        heading: 'Deleting doesn’t cancel a subscription',
        paragraphs: [
          'If you pay for Pro, cancel it in Google Play or the App Store, or you’ll keep being charged.',
        ],
      },
    ],
  },
  steps: {
    email: {
      heading: 'Delete it here',
      formatMessage: () =>
        'Enter the address you sign in with and we’ll send you a code. If you chose Apple’s Hide My Email, enter the address that Apple made for Mesura.',
    },
    code: {
      heading: 'Check your email',
      formatMessage: (email: string) =>
        `We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes. A store subscription goes on until you cancel it.`,
    },
    deleted: {
      heading: 'Your account has been deleted',
      formatMessage: (email: string) => `We no longer hold an account for ${email}.`,
    },
    notFound: {
      heading: 'There’s no account to delete',
      formatMessage: (email: string) =>
        `No Mesura account uses ${email}. It may be deleted already, or use another address.`,
    },
  },
  labels: {
    email: 'Email',
    sendCode: 'Send code',
    code: `${CODE_LENGTH}-digit code`,
    confirm: 'Delete forever',
    restart: 'Ask for a new code',
  },
  errors: {
    invalidEmail: 'Enter an email address, like name@example.com.',
    invalidCode: 'That code isn’t right, or it has expired.',
    rateLimited: 'Too many tries. Please try again later.',
    mailUnavailable: 'We couldn’t send the email. Please try again.',
  },
  mail: {
    subject: 'Your code to delete your Mesura account',
    instruction: 'Enter this code to delete your Mesura account for good:',
  },
};

/** Model-labelled. */
const es: typeof en = {
  document: {
    title: 'Elimina tu cuenta',
    updated: 'Actualizada el 8 de enero de 2027',
    summary:
      'Puedes eliminar tu cuenta de Mesura en esta página o en la app. Es inmediato y no se puede deshacer.',
    sections: [
      {
        id: 'app',
        heading: 'Elimínala en la app',
        paragraphs: [
          'Abre Ajustes, elige «Eliminar cuenta y datos» y luego «Eliminar cuenta». Así también se borra el diario de tu teléfono.',
          'Si nunca iniciaste sesión, no tenemos tu correo: usa la app para eliminar tu registro de invitado.',
        ],
      },
      {
        id: 'deleted',
        heading: 'Qué se elimina',
        paragraphs: [
          'Tu correo, tu identificador de Apple, tus sesiones, tus mensajes del chat de ayuda y los registros de cuándo usaste una función de IA.',
          'Tu diario solo está en tu teléfono, así que esta página no puede borrarlo. Desinstala Mesura para quitarlo. Lo que ya se sincronizó con la app de salud del teléfono se queda allí.',
        ],
      },
      {
        id: 'kept',
        heading: 'Qué conservamos',
        paragraphs: [
          'El registro de compra de la tienda, ya sin vínculo contigo. Lo conservamos sin límite de tiempo para que las restauraciones y los reembolsos sigan funcionando.',
          'Si hoy usaste escaneos o mensajes gratis, guardamos cuántos hasta que termine el día, con un hash con clave (una huella codificada) de tu correo o identificador de Apple.',
        ],
      },
      {
        id: 'subscription',
        heading: 'Esto no cancela una suscripción',
        paragraphs: [
          'Si pagas Pro, cancélalo en Google Play o en el App Store; si no, se te seguirá cobrando.',
        ],
      },
    ],
  },
  steps: {
    email: {
      heading: 'Elimínala aquí',
      formatMessage: () =>
        'Escribe el correo con el que inicias sesión y te enviaremos un código. Si elegiste ocultar tu correo con Apple, escribe la dirección que Apple creó para Mesura.',
    },
    code: {
      heading: 'Revisa tu correo',
      formatMessage: (email) =>
        `Enviamos un código a ${email}. Sirve durante ${CODE_LIFETIME_MINUTES} minutos. Una suscripción de la tienda sigue activa hasta que la canceles.`,
    },
    deleted: {
      heading: 'Tu cuenta se eliminó',
      formatMessage: (email) => `Ya no tenemos ninguna cuenta de ${email}.`,
    },
    notFound: {
      heading: 'No hay ninguna cuenta que eliminar',
      formatMessage: (email) =>
        `Ninguna cuenta de Mesura usa ${email}. Puede que ya esté eliminada o que use otro correo.`,
    },
  },
  labels: {
    email: 'Correo electrónico',
    sendCode: 'Enviar código',
    code: `Código de ${CODE_LENGTH} dígitos`,
    confirm: 'Eliminar para siempre',
    restart: 'Pedir otro código',
  },
  errors: {
    invalidEmail: 'Escribe un correo, como nombre@example.com.',
    invalidCode: 'Ese código no es correcto o ya venció.',
    rateLimited: 'Demasiados intentos. Inténtalo más tarde.',
    mailUnavailable: 'No pudimos enviar el correo. Inténtalo de nuevo.',
  },
  mail: {
    subject: 'Tu código para eliminar tu cuenta de Mesura',
    instruction: 'Escribe este código para eliminar tu cuenta de Mesura para siempre:',
  },
};

export const translations = { en, es };
