import { FREE_DAILY, PRO_DAILY_COACH } from '../limits';
import type { LegalDocument } from './document';

const en: LegalDocument = {
  title: 'Terms of Use',
  updated: 'Updated 9 January 2027',
  summary:
    'Mesura helps adults track food, fasting and weight. It is not medical advice. Pro renews until you cancel it in your app store.',
  sections: [
    {
      id: 'eligibility',
      heading: 'Who can use Mesura',
      paragraphs: [
        'You must be 18 or older. By using Mesura you accept these terms, and we give you a personal, non-transferable license to use it on your devices.',
      ],
    },
    {
      id: 'health',
      heading: 'Not medical advice',
      paragraphs: [
        'Mesura is not a medical device and does not diagnose, treat or prevent any condition. Ask a doctor before changing your diet or fasting, above all if you are pregnant, have diabetes, take medication or have had an eating disorder.',
        'Photo scans, coach replies and meal ideas come from an AI model and can be wrong. Calories and portions are estimates. Never rely on Mesura to detect allergens or to dose medication.',
      ],
    },
    {
      id: 'plans',
      heading: 'Free and Pro',
      paragraphs: [
        `The free plan includes ${FREE_DAILY.scans} photo scans and ${FREE_DAILY.coach} coach messages a day, reset at your local midnight.`,
        `Pro has no daily cap on photo scans and a fair-use limit of ${PRO_DAILY_COACH} coach messages a day. It adds the features listed on the subscription screen. Early-access features may change or be withdrawn.`,
        'On any plan, we may ask you to wait when requests arrive far faster than normal use or the service is at capacity.',
      ],
    },
    {
      id: 'billing',
      heading: 'Payment and renewal',
      paragraphs: [
        'Pro is billed monthly or yearly by your app store, at the price shown before you confirm. It renews automatically unless you cancel at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way. The store tells you before any price rise.',
        'A subscription serves one Mesura account at a time, and any of your phones that restore it without signing in. They share one fair-use limit. Use Restore purchases on a new phone, or to move it to another account.',
      ],
    },
    {
      id: 'cancellation',
      heading: 'Cancelling and refunds',
      paragraphs: [
        "Cancel in your app store's subscription settings. You keep Pro until the end of the period you paid for. Deleting the app or your account does not cancel it.",
        'Refunds are requested from the store, and a refund ends Pro. When Pro ends, nothing you logged is locked or deleted.',
      ],
    },
    {
      id: 'content',
      heading: 'Your data and fair use',
      paragraphs: [
        'What you log is yours. It is stored only on your phone, so we cannot recover it: export a copy from Settings before you change phones.',
        'Do not use Mesura unlawfully, send content you have no right to send, automate or resell access, or try to get around its limits. We may suspend an account that does.',
      ],
    },
    {
      id: 'liability',
      heading: 'Our responsibility',
      paragraphs: [
        'We work to keep Mesura accurate and available, but cannot promise that it always is. As far as the law allows, our liability is limited to what you paid in the previous 12 months. Nothing here limits your rights as a consumer.',
      ],
    },
    {
      id: 'contact',
      heading: 'Changes and contact',
      paragraphs: [
        'When these terms change, we update this page and its date. For any question, write to us in Settings, under Support chat.',
      ],
    },
  ],
};

const es: LegalDocument = {
  title: 'Términos de uso',
  updated: 'Actualizados el 9 de enero de 2027',
  summary:
    'Mesura ayuda a personas adultas a registrar comidas, ayunos y peso. No es consejo médico. Pro se renueva hasta que lo canceles en tu tienda de apps.',
  sections: [
    {
      id: 'eligibility',
      heading: 'Quién puede usar Mesura',
      paragraphs: [
        'Debes tener 18 años o más. Al usar Mesura aceptas estos términos, y te damos una licencia personal e intransferible para usarla en tus dispositivos.',
      ],
    },
    {
      id: 'health',
      heading: 'No es consejo médico',
      paragraphs: [
        'Mesura no es un dispositivo médico y no diagnostica, trata ni previene ninguna enfermedad. Consulta a un médico antes de cambiar tu dieta o de ayunar, sobre todo si estás embarazada, tienes diabetes, tomas medicación o has tenido un trastorno alimentario.',
        'Los escaneos de fotos, las respuestas del coach y las ideas de comidas vienen de un modelo de IA y pueden fallar. Las calorías y las porciones son estimaciones. Nunca uses Mesura para detectar alérgenos ni para dosificar medicamentos.',
      ],
    },
    {
      id: 'plans',
      heading: 'Gratis y Pro',
      paragraphs: [
        `El plan gratis incluye ${FREE_DAILY.scans} escaneos de fotos y ${FREE_DAILY.coach} mensajes al coach al día, que se recargan a tu medianoche local.`,
        `Pro no tiene tope diario de escaneos y tiene un límite de uso razonable de ${PRO_DAILY_COACH} mensajes al coach al día. Añade las funciones de la pantalla de suscripción. Las de acceso anticipado pueden cambiar o retirarse.`,
        'En cualquier plan podemos pedirte que esperes si las solicitudes llegan mucho más rápido de lo normal o si el servicio está saturado.',
      ],
    },
    {
      id: 'billing',
      heading: 'Pago y renovación',
      paragraphs: [
        'Tu tienda de apps cobra Pro cada mes o cada año, al precio que ves antes de confirmar. Se renueva automáticamente si no cancelas al menos 24 horas antes de que acabe el periodo. Una prueba gratis pasa a ser de pago del mismo modo. La tienda te avisa antes de cualquier subida de precio.',
        'Una suscripción sirve para una sola cuenta de Mesura a la vez, y para los teléfonos tuyos que la restauren sin iniciar sesión. Todos comparten un mismo límite de uso razonable. Usa Restaurar compras en un teléfono nuevo o para pasarla a otra cuenta.',
      ],
    },
    {
      id: 'cancellation',
      heading: 'Cancelación y reembolsos',
      paragraphs: [
        'Cancela en los ajustes de suscripciones de tu tienda. Conservas Pro hasta el final del periodo pagado. Borrar la app o tu cuenta no cancela la suscripción.',
        'Los reembolsos se piden a la tienda y ponen fin a Pro. Cuando Pro termina, nada de lo que registraste se bloquea ni se borra.',
      ],
    },
    {
      id: 'content',
      heading: 'Tus datos y el buen uso',
      paragraphs: [
        'Lo que registras es tuyo. Solo se guarda en tu teléfono, así que no podemos recuperarlo: exporta una copia desde Ajustes antes de cambiar de teléfono.',
        'No uses Mesura de forma ilícita, no envíes contenido sin derecho a hacerlo, no automatices ni revendas el acceso y no intentes eludir sus límites. Podemos suspender la cuenta que lo haga.',
      ],
    },
    {
      id: 'liability',
      heading: 'Nuestra responsabilidad',
      paragraphs: [
        'Trabajamos para que Mesura sea precisa y esté disponible, pero no podemos garantizarlo siempre. Hasta donde la ley lo permita, nuestra responsabilidad se limita a lo que pagaste en los 12 meses anteriores. Nada de esto limita tus derechos como consumidor.',
      ],
    },
    {
      id: 'contact',
      heading: 'Cambios y contacto',
      paragraphs: [
        'Cuando estos términos cambien, actualizaremos esta página y su fecha. Si tienes dudas, escríbenos en el chat de ayuda, en Ajustes.',
      ],
    },
  ],
};

export const terms = { en, es };
