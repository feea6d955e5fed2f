import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {
  title: 'Suscripción',
  productName: 'Mesura Pro',
  free: 'Gratis',
  unlimited: 'Sin límite',
  stores: { app_store: 'App\u00a0Store', google_play: 'Google Play' },
  resetTime: { midnight: 'a medianoche', exact: 'el {{day}} a las {{time}}' },
  benefits: {
    scans: { title: 'Escaneos de fotos', detail: 'Todos los que quieras' },
    coach: { title: 'Mensajes al coach', detail: 'Hasta {{limit}} al día' },
    coachHistory: { title: 'Un coach que ve 14 días', detail: 'No solo el de hoy' },
    checkIn: { title: 'Balance semanal', detail: 'Lo que gastas y tu nuevo objetivo' },
    ideas: { title: 'Ideas con tu despensa', detail: 'Según los macros que te quedan' },
    aiNotifications: { title: 'Notificaciones con IA', detail: 'Actívalas en Ajustes' },
    earlyAccess: { title: 'Acceso anticipado', detail: 'Ahora: describe tu comida' },
  },
  plans: {
    label: 'Planes',
    loading: 'Cargando precios…',
    saving: 'Ahorra un {{percent}}',
    current: 'Plan actual',
    next: 'Próximo plan',
    introductoryPrice_one: '{{price}} por {{duration}}',
    introductoryPrice_other: '{{count}} pagos de {{price}} en {{duration}}',
    introductoryTerms: '{{offer}}, luego {{rate}}.',
    startTrial: '{{duration}} gratis, luego {{rate}}',
    yearly: {
      name: 'Anual',
      period: 'al año',
      renewalTerms: 'Se renueva cada año hasta que canceles en {{store}}.',
      rate: '{{price}} al año',
    },
    monthly: {
      name: 'Mensual',
      period: 'al mes',
      renewalTerms: 'Se renueva cada mes hasta que canceles en {{store}}.',
      rate: '{{price}} al mes',
    },
    subscribe: 'Suscribirme: {{rate}}',
  },
  durations: {
    day_one: '{{count}} día',
    day_other: '{{count}} días',
    week_one: '{{count}} semana',
    week_other: '{{count}} semanas',
    month_one: '{{count}} mes',
    month_other: '{{count}} meses',
    year_one: '{{count}} año',
    year_other: '{{count}} años',
  },
  actions: {
    restore: 'Restaurar',
    restorePurchases: 'Restaurar compras',
    waitingForStore: 'Esperando a la tienda…',
    confirming: 'Confirmando…',
    checkNow: 'Comprobar ahora',
    getPro: 'Hazte Pro',
    manage: 'Gestionar',
    manageInStore: 'Gestionar en {{store}}',
    updatePayment: 'Actualizar el pago',
    changePlan: 'Cambiar de plan',
  },
  notices: {
    offline: {
      title: 'Estás sin conexión',
      message: 'Conéctate para ver precios, suscribirte o restaurar. Tu diario sigue funcionando.',
    },
    storeUnreachable: {
      title: 'La tienda no responde',
      message: 'Comprueba tu conexión y que iniciaste sesión en {{store}}.',
    },
    serverUnreachable: {
      title: 'Mesura no responde',
      message: 'No se te cobró nada. Inténtalo de nuevo en unos minutos.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te cobró nada.',
    },
    failed: {
      title: 'La compra no se completó',
      message: 'No se te cobró nada. Revisa tu forma de pago e inténtalo de nuevo.',
    },
    rejected: {
      title: 'No pudimos verificar esa compra',
      message: 'Si se te cobró, escríbenos en el chat de ayuda, en Ajustes.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene Pro activo. ¿Te suscribiste con otra?',
    },
    pending: {
      title: 'Pendiente de aprobación',
      message:
        'Aún no se te ha cobrado nada. Pro se activará automáticamente cuando {{store}} apruebe el pago.',
    },
    pendingForOtherAccount: {
      title: 'Hay otro pago pendiente',
      message:
        'Otra cuenta pidió Pro en este teléfono y lo recibirá cuando {{store}} apruebe el pago. Aún no se ha cobrado nada.',
    },
    needsTakeOver: {
      title: 'Pro sigue en la otra cuenta',
      message: 'Inicia sesión con esa cuenta para usar Pro en este teléfono. No se te cobró nada.',
    },
    checkingRestore: {
      title: 'Comprobando tu suscripción',
      message:
        'Está tardando más de lo normal. Seguiremos intentándolo; restaurar siempre es gratis.',
    },
    unverified: {
      title: 'Pago recibido',
      message:
        'Aún lo estamos confirmando. Pro se activará automáticamente y no se te cobrará otra vez.',
    },
    restorable: {
      title: 'Ya tienes Pro',
      message: 'Tu cuenta de la tienda tiene una suscripción. Restáurala para usarla aquí.',
    },
    grace: {
      title: 'Hay un problema con tu pago',
      message: 'Actualízalo en {{store}} antes del {{date}} para conservar Pro.',
    },
    on_hold: {
      title: 'Pro está suspendido',
      message: 'Tu último pago falló. Actualízalo en {{store}} y recuperarás Pro.',
    },
    paused: { title: 'Pro está en pausa', message: 'Reanúdalo en {{store}} cuando quieras.' },
    transferred: {
      title: 'Pro pasó a otra cuenta',
      message:
        'Se cambió el {{date}} desde un teléfono con la misma cuenta de la tienda. Restaura tus compras para recuperarlo.',
    },
    renewalOverdue: {
      title: 'Estamos confirmando tu renovación',
      message: 'Conservas Pro hasta el {{date}} mientras Mesura lo comprueba con {{store}}.',
    },
    unconfirmed: {
      title: 'Aún no hemos confirmado tu renovación',
      message: 'Si se renovó, recuperarás Pro en cuanto Mesura pueda conectarse.',
    },
  },
  transfer: {
    title: '¿Pasar Pro a esta cuenta?',
    message:
      'Otra cuenta de Mesura usa esta suscripción. Esa cuenta perderá Pro y recibirá un aviso.',
    confirm: 'Pasar Pro aquí',
    cancel: 'Dejarlo donde está',
  },
  statuses: {
    trial: 'Prueba gratis hasta el {{date}}',
    active: 'Se renueva el {{date}}',
    cancelled: 'Termina el {{date}}',
    grace: 'El pago vence el {{date}}',
    pending: 'Pendiente de aprobación',
    on_hold: 'Suspendido desde el {{date}}',
    paused: 'En pausa desde el {{date}}',
    expired: 'Terminó el {{date}}',
    refunded: 'Reembolsado',
    transferred: 'Pro pasó a otra cuenta',
    renewalOverdue: 'Confirmando tu renovación',
    unconfirmed: 'Debía renovarse el {{date}}',
  },
  membership: {
    freePlan: 'Plan gratis',
    resets: 'Nuevo cupo {{resetTime}}',
    scans: 'Escaneos',
    coach: 'Coach',
    remaining_one: 'Queda {{count}}/{{limit}}',
    remaining_other: 'Quedan {{count}}/{{limit}}',
    used: '{{used}} de {{limit}} usados',
  },
  details: {
    plan: 'Plan',
    nextPlan: 'Desde la renovación',
    testPurchase: 'Compra de prueba',
    paymentProblem: 'Revisa el pago',
    manageHint: 'Cancelación y forma de pago',
    resumeHint: 'Reanuda tu suscripción',
    otherStore: 'Te suscribiste en {{store}}. Cambia o cancela tu plan allí.',
    earlyAccess: 'Acceso anticipado',
    included: 'Incluido en Pro',
    restored: 'Pro está activo en este teléfono.',
    dataIsKept: 'Si Pro termina, conservas tu diario.',
  },
  changePlan: {
    confirm: 'Cambiar a {{rate}}',
    message:
      'El plan nuevo sustituye al actual. Antes de confirmar, la tienda te dirá cuándo empieza.',
    done: 'Cambio de plan confirmado.',
  },
};
