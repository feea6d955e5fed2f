import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Recordatorios',
  enabledCount_one: '{{count}} activo',
  enabledCount_other: '{{count}} activos',
  off: 'Inactivos',
  mutedTag: 'Silenciado',
  delayedTag: 'Aplazado',
  schedulingFailed: 'No se pudieron programar tus recordatorios en este teléfono.',
  groups: { meals: 'Comidas', habits: 'Peso y ayuno' },
  habits: {
    breakfast: 'Desayuno',
    lunch: 'Almuerzo',
    dinner: 'Cena',
    snack: 'Tentempié',
    weigh_in: 'Peso',
    fast_start: 'Inicio del ayuno',
    fast_end: 'Fin del ayuno',
  },
  next: {
    label: 'Próximo recordatorio',
    none: 'Nada programado',
    hint: 'Mesura solo te recuerda lo que aún no has registrado.',
  },
  schedule: {
    everyDay: 'Cada día',
    weekdays: 'Entre semana',
    weekends: 'Fines de semana',
    goalOnly: 'Al alcanzar tu meta',
  },
  permission: {
    title: 'Las notificaciones están desactivadas',
    denied:
      'No recibirás nada hasta que permitas las notificaciones de Mesura en los ajustes del teléfono.',
    undecided: 'Mesura necesita tu permiso para avisarte.',
    allow: 'Permitir notificaciones',
  },
  editor: {
    time: 'Hora',
    days: 'Repetir',
    missingDays: 'Elige al menos un día.',
    dropped:
      'Cae en tus horas de silencio ({{startTime}}–\u2060{{endTime}}), así que no se enviará.',
    delayed:
      'Cae en tus horas de silencio ({{startTime}}–\u2060{{endTime}}), así que llegará cuando terminen.',
    hints: {
      meal: 'Se omite si ya registraste esta comida o estás ayunando.',
      weigh_in: 'Se omite si ya registraste tu peso ese día.',
      fast_start: 'Se omite si ya estás ayunando.',
      fast_end:
        'Te avisamos cuando un ayuno en curso alcanza su meta. Elige días para recibir también un aviso a una hora fija cuando no uses el temporizador.',
      ai: 'Tu coach la escribe a partir de tu meta y tus últimos registros.',
    },
  },
  quietHours: {
    title: 'Horas de silencio',
    toggle: 'Usar horas de silencio',
    off: 'Inactivas',
    from: 'Desde',
    until: 'Hasta',
    duration: '{{duration}} sin notificaciones, cada día',
    noWindow: 'Las notificaciones pueden llegar a cualquier hora',
    equalTimes: 'El inicio y el fin coinciden, así que no se silencia nada.',
    rulesTitle: 'Durante las horas de silencio',
    droppedTitle: 'Los recordatorios se omiten',
    droppedDetail: 'Comidas, peso, inicio del ayuno y notificaciones con IA',
    delayedTitle: 'Los avisos importantes esperan',
    delayedDetail: 'El fin del ayuno y las respuestas del chat de ayuda llegan después',
  },
  offer: {
    title: 'Recordatorios',
    message: 'Un aviso si te falta registrar una comida y al terminar un ayuno. Nunca de noche.',
  },
  notifications: {
    breakfast: { title: 'Hora de desayunar', body: 'Registra tu desayuno y empieza bien el día.' },
    lunch: { title: 'Hora de almorzar', body: 'Una foto y tu almuerzo queda registrado.' },
    dinner: { title: 'Hora de cenar', body: 'Registra tu cena y mira cómo cierras el día.' },
    snack: { title: '¿Comiste algo entre comidas?', body: 'Se registra en un momento.' },
    weigh_in: {
      title: 'Hora de pesarte',
      body: 'Registra tu peso para tener tu tendencia al día.',
    },
    fast_start: {
      title: 'Hora de iniciar tu ayuno',
      body: '¿Terminaste de comer? Inicia el temporizador.',
    },
    fast_end: { title: 'Hora de terminar tu ayuno', body: 'Empieza tu tiempo para comer.' },
    trialEnd: {
      title: 'Tu prueba gratis termina el {{date}}',
      app_store:
        'Para seguir con Pro, no hagas nada. Para no pagar, cancela en App Store al menos 24 horas antes, si aún no lo hiciste.',
      google_play:
        'Para seguir con Pro, no hagas nada. Para no pagar, cancela antes en Google Play, si aún no lo hiciste.',
    },
    stillFasting: {
      title: '¿Sigues en ayuno?',
      body: 'Ya superaste tu meta. Si ya comiste, regístralo y termina tu ayuno.',
    },
    fastGoalReached: {
      title: 'Meta de ayuno alcanzada',
      body: 'Cumpliste {{hours}} horas a las {{time}}. Termina tu ayuno cuando quieras.',
    },
    fastGoalNear: {
      title: 'Tu ayuno está por terminar',
      body: 'Tu meta de {{hours}} horas se cumple a las {{time}}.',
    },
  },
  ai: {
    title: 'Notificaciones con IA',
    headline: 'Un aviso que conoce tu\u00a0día',
    description:
      'Hasta dos notificaciones al día, escritas por tu coach a partir de tu meta y tus últimos registros.',
    toggle: 'Recibir notificaciones con IA',
    unlock: 'Desbloquear con Pro',
    timesTitle: 'Cuándo',
    reminders: { ai_first: 'Primera del día', ai_second: 'Segunda del día' },
    matchRoutine: 'Ajustar a mi rutina',
    matchRoutineDetail: 'Poco antes de tu primera y tu última comida habituales',
    routineApplied: 'Horas ajustadas a tu rutina.',
    upcomingTitle: 'Próximas',
    generating: 'Tu coach está escribiendo…',
    empty: 'No hay nada programado para hoy ni mañana.',
    failedTitle: 'No se pudieron escribir tus notificaciones',
    offline: 'Se escribirán cuando vuelvas a tener conexión.',
    featuresTitle: 'Cómo funciona',
    features: {
      routine: {
        title: 'Al ritmo de tu rutina',
        text: 'Justo antes de tus comidas habituales, nunca en horas de silencio',
      },
      current: {
        title: 'Siempre al día',
        text: 'Se reescriben con cada registro para que las cifras sean correctas',
      },
      privacy: { title: 'Privadas', text: 'La IA solo ve el mismo resumen que tu coach' },
    },
  },
};
