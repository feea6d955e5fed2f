import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Cuenta',
  signIn: 'Iniciar sesión',
  signedOutNotice: 'Tu sesión se cerró. Tu diario sigue aquí.',
  deletedNotice: {
    title: 'Tu cuenta se eliminó',
    message: 'Tu diario sigue en este teléfono. Bórralo o continúa sin cuenta.',
    erase: 'Borrar mi diario',
  },
  summary: {
    guest: 'Modo invitado',
    appleAccount: 'Cuenta de Apple',
    signedIn: 'Sesión iniciada',
    notSignedIn: 'Sin iniciar sesión',
    loggedDays_one: '{{days}}\u00a0día\u00a0registrado',
    loggedDays_other: '{{days}}\u00a0días\u00a0registrados',
    hint: 'Abre tu cuenta',
  },
  options: {
    email: 'Continuar con correo',
    apple: 'Continuar con Apple',
    signingIn: 'Iniciando sesión…',
    appleFailed: 'No se pudo entrar con Apple. Reinténtalo o usa tu correo.',
  },
  localDiary: {
    title: 'Tu diario solo está en este teléfono',
    message:
      'La cuenta no guarda una copia. Para llevarlo a otro teléfono, expórtalo desde Ajustes.',
  },
  benefits: {
    guestTitle: 'Por qué iniciar sesión',
    accountTitle: 'Se guarda con tu cuenta',
    plan: 'Tu plan',
    planDetail: 'Si tienes Pro, te acompaña a cualquier teléfono.',
    support: 'Tu chat de ayuda',
    supportDetail: 'Retoma la conversación en otro teléfono.',
  },
  email: {
    title: '¿Cuál es tu correo?',
    message: 'Te enviaremos un código para iniciar sesión o crear tu cuenta. Sin contraseña.',
    label: 'Correo electrónico',
    placeholder: 'nombre@ejemplo.com',
    submit: 'Enviar código',
    invalid: 'Escribe un correo, como nombre@ejemplo.com.',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Enviamos un código a {{email}}.\nEs válido durante {{minutes}} minutos.',
    label: 'Código de {{length}} dígitos',
    incomplete: 'Escribe los {{length}} dígitos.',
    invalid: 'El código es incorrecto o ya no es válido. Inténtalo de nuevo o pide otro.',
    lockedMinutes_one: 'Demasiados códigos incorrectos. Espera un minuto y pide otro.',
    lockedMinutes_other: 'Demasiados códigos incorrectos. Espera {{count}} minutos y pide otro.',
    lockedHours: 'Demasiados códigos incorrectos. Espera {{hours}} horas y pide otro.',
    resend: 'Enviar otro código',
    resendIn: '¿No llega? Revisa el spam o pide otro en {{seconds}}\u00a0s.',
    resent: 'Te enviamos otro código.',
  },
  damaged: {
    title: 'Tu diario está dañado',
    message:
      'Mesura no puede abrirlo y no borró nada. Exporta lo que aún se pueda leer, empieza de cero e importa ese archivo.',
    export: 'Exportar lo legible',
    exportedAll: 'Se pudieron leer todos tus registros.',
    exportedPart: 'No se pudieron leer algunos datos: {{names}}. La exportación tiene el resto.',
    profile: 'Tu perfil',
    unreadable:
      'No se pudo leer nada. Tras empezar de cero, puedes importar una exportación anterior.',
    startFresh: 'Empezar de cero',
    confirmTitle: '¿Borrar el diario dañado?',
    confirmMessage: 'Se perderá lo que no hayas exportado. No se puede deshacer.',
    confirm: 'Borrar y empezar de cero',
  },
  merge: {
    title: '¿Unir tus dos diarios?',
    message:
      'Esta cuenta ya tiene un diario en este teléfono. ¿Quieres añadirle lo que registraste sin cuenta? Sus objetivos y ajustes no cambian.',
    declineNote:
      'Si los dejas separados, no se pierde nada. El otro diario se abre al cerrar sesión y continuar sin cuenta.',
    confirm: 'Unir los diarios',
    decline: 'Dejarlos separados',
    done: 'Tus diarios ya están unidos.',
    failed: 'No se pudieron unir los diarios. No se perdió nada. Inténtalo de nuevo.',
  },
  guestDiary: {
    title: 'Abrir el otro diario sin cuenta',
    detail: 'Este se queda en el teléfono y puedes volver a él desde aquí.',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión en Mesura?',
    message: 'Tu plan y tu chat de ayuda volverán cuando inicies sesión.',
    lock: {
      title: 'Salir y bloquear mi diario',
      detail:
        'Se queda en este teléfono y se abre cuando vuelvas a iniciar sesión. Los recordatorios se pausan.',
      done: 'Cerraste sesión y tu diario está bloqueado.',
    },
    keep: {
      title: 'Seguir usándolo sin cuenta',
      detail: 'Tu diario queda abierto para quien use este teléfono.',
      done: 'Cerraste sesión. Tu diario sigue abierto.',
    },
  },
  deletion: {
    title: 'Eliminar cuenta y datos',
    confirm: 'Eliminar para siempre',
    wipeFailed: 'No se pudieron borrar los datos de este teléfono. Inténtalo de nuevo.',
    footnote:
      '¿Quieres una copia? Exporta antes tus datos desde Ajustes. Lo que ya se sincronizó con la app de salud del teléfono se queda allí.',
    subscription: {
      title: 'Esto no cancela una suscripción',
      message: 'Si pagas Pro, cancélalo en tu tienda de apps; si no, se te seguirá cobrando.',
      manage: 'Gestionar suscripción',
    },
    account: {
      title: 'Eliminar todo',
      description:
        'Elimina tu cuenta y tu chat de ayuda de nuestro servidor, y borra tu diario, ajustes y recordatorios de este teléfono. Si hoy usaste escaneos o mensajes gratis, una huella codificada de tu correo o ID de Apple guarda ese recuento hasta que termine el día.',
      guestDescription:
        'Elimina tu registro de invitado y tu chat de ayuda de nuestro servidor, y borra tu diario, ajustes y recordatorios de este teléfono. Para eliminar una cuenta de correo o de Apple, inicia sesión en ella primero.',
      label: 'Eliminar cuenta',
      confirmTitle: '¿Eliminar tu cuenta?',
      confirmMessage:
        'Tu cuenta y tu diario desaparecerán para siempre. Si tienes una suscripción, seguirá activa hasta que la canceles.',
      offline: 'No se eliminó nada. Conéctate e inténtalo de nuevo.',
      unconfirmed: 'No pudimos confirmar la eliminación',
      sessionEnded: 'Tu sesión terminó. Inicia sesión de nuevo para eliminar tu cuenta.',
      done: 'Tu cuenta y tus datos se eliminaron.',
      guestDone: 'Tus datos se eliminaron.',
    },
    phone: {
      title: 'Solo este teléfono',
      description:
        'Borra tu diario, ajustes y recordatorios de este teléfono y cierra tu sesión. Tu cuenta se conserva. Funciona sin conexión.',
      guestDescription:
        'Borra tu diario, ajustes y recordatorios de este teléfono. Los mensajes que enviaste al chat de ayuda siguen en nuestro servidor. Funciona sin conexión.',
      label: 'Eliminar datos',
      confirmTitle: '¿Eliminar los datos de este teléfono?',
      confirmMessage: 'Tus comidas, pesos y ayunos solo están aquí. No se puede deshacer.',
      done: 'Los datos de este teléfono se eliminaron.',
    },
  },
};
