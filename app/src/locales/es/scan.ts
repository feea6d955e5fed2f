import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  camera: {
    hint: 'Encuadra el plato entero',
    shutter: 'Tomar foto',
    gallery: 'Galería',
    torch: 'Linterna',
    privacy: 'Las fotos se borran al guardar o descartar',
    captureFailed: 'No se pudo obtener la foto. Inténtalo de nuevo.',
    denied: {
      title: 'Sin acceso a la cámara',
      message: 'Permite que Mesura use la cámara en los ajustes del teléfono.',
    },
    unavailable: {
      title: 'La cámara no se inició',
      message:
        'Puede que otra app la esté usando o que esté desactivada en los ajustes del teléfono.',
    },
  },
  photos: {
    several: 'Varias fotos',
    hint: 'Otro plato, otro ángulo o una etiqueta',
    submit_one: 'Escanear {{count}} foto',
    submit_other: 'Escanear {{count}} fotos',
    remove: 'Quitar la foto {{number}}',
    limit: 'Un escaneo admite hasta {{max}} fotos.',
    addTitle: 'Añadir una foto',
    usesFix: 'Usa una corrección incluida',
    usesScan: 'Usa uno de tus escaneos',
    nothingNew: 'Esa foto no muestra nada nuevo.',
  },
  draft: {
    title: {
      collecting: 'Aún sin escanear',
      scanning: 'Analizando tu comida',
      waiting: 'Esperando conexión',
      failed: 'El escaneo no terminó',
      expired: 'Este escaneo caducó',
      incomplete: 'Escaneo incompleto',
      ready: 'Tu escaneo está listo',
    },
    foodCount_one: '{{count}} alimento',
    foodCount_other: '{{count}} alimentos',
    photoCount_one: '{{count}} foto',
    photoCount_other: '{{count}} fotos',
    expires: 'Caduca: {{time}}',
    photoDeleted: 'Su foto se borró',
    review: 'Revisar',
    open: 'Abrir',
    savedForLater: 'Guardada en Hoy. Se escaneará cuando vuelva la conexión.',
  },
  incomplete: {
    title: 'Pueden faltar alimentos',
    addedPhotoTitle: 'La foto añadida aún no se escaneó',
    waiting: 'El escaneo seguirá cuando vuelva la conexión.',
    retry: 'El escaneo se interrumpió.',
    retryFree: 'El escaneo se interrumpió. Reintentarlo no gasta otro.',
    retryCharged: 'El escaneo se interrumpió. Reintentarlo gasta otro escaneo.',
  },
  note: {
    add: 'Añadir una nota',
    label: '¿Qué no se ve en la foto?',
    placeholder: '{{weight}} de arroz, la mitad es de mi pareja',
    hint: 'Las cantidades que indiques se usan tal cual.',
  },
  describe: {
    earlyAccess: 'Acceso anticipado',
    label: '¿Qué comiste?',
    hint: 'Añade las cantidades si las sabes. Podrás revisarlo todo antes de guardar.',
    submit: 'Calcular comida',
    submitLater: 'Guardar y calcular después',
    quote: '«{{text}}»',
    examplesTitle: 'Prueba con un ejemplo',
    examples: {
      egg: 'Dos huevos fritos con pan tostado y aguacate',
      poultry: 'Pollo con {{weight}} de arroz y brócoli',
      grain: 'Espaguetis a la boloñesa y una copa de vino',
    },
  },
  progress: {
    title: { photo: 'Analizando tu plato', description: 'Calculando tu comida' },
    photoDiscarded: 'La foto se elimina tras el escaneo.',
  },
  failure: {
    unrecognized: 'No pudimos reconocer esta comida: añádela a mano.',
    hint: {
      photo: 'Con buena luz y el plato entero a la vista suele salir mejor.',
      description: 'Prueba a indicar cada alimento y su cantidad aproximada.',
    },
    noFood: {
      photo: 'No vimos comida ni bebida en esta foto.',
      description: 'No encontramos comida ni bebida en esta descripción.',
    },
    unusable: {
      photo: 'La IA no dio una respuesta completa. Puedes reintentarlo con la misma foto.',
      description: 'La IA no dio una respuesta completa. Puedes reintentarlo con el mismo texto.',
    },
    expired: {
      title: 'Este escaneo caducó',
      message: 'Las fotos se borran a las 48 horas, así que la IA ya no puede ver esta comida.',
    },
    unavailable: 'La IA no está disponible ahora. Puedes reintentarlo en un momento.',
    unreadablePhoto: 'No se pudo abrir ese archivo como foto.',
    offline: 'La IA necesita internet. Puedes buscar la comida o añadirla a mano.',
    rateLimited: 'Hagamos una breve pausa',
    budgetSpent: 'Los escaneos gratis están en pausa',
    unblocked: {
      title: 'Ya puedes volver a escanear',
      proTitle: 'Pro ya está activo',
      message: 'Reintenta para seguir donde lo dejaste.',
    },
    noScanUsed: 'No cuenta como escaneo · {{left}} de {{limit}} para hoy',
    upgrade: {
      scans: {
        title: 'No te quedan escaneos hoy',
        message:
          'Hazte Pro para escanear esta foto ahora. Tus escaneos gratis vuelven {{resetTime}}.',
      },
      labels: {
        title: 'No te quedan fotos de etiquetas hoy',
        message: 'Hazte Pro para leer esta etiqueta ahora. Las gratis vuelven {{resetTime}}.',
      },
      earlyAccess: {
        title: 'Esto es parte de Mesura Pro',
        message: 'Hazte Pro para registrar una comida con solo describirla.',
      },
    },
  },
  actions: {
    addManually: 'Añadir a mano',
    search: 'Buscar',
    upgrade: 'Hazte Pro',
    takeNow: 'Tomar la foto para después',
    scanLater: 'Más tarde',
    discard: 'Descartar escaneo',
    restart: { photo: 'Repetir foto', description: 'Editar texto' },
  },
  consent: {
    title: '¿Quieres usar la IA?',
    allow: 'Permitir',
    loadingProvider: 'Comprobando el proveedor',
    unknownProvider: 'Aún no podemos mostrar quién es el proveedor de IA. Revisa tu conexión.',
    photos: {
      title: 'Cuando escaneas',
      text: 'Enviamos la foto y tu nota o descripción.',
    },
    summary: {
      title: 'Coach, ideas y avisos',
      text: 'Enviamos tus mensajes; hora local; edad, sexo, estatura y actividad; objetivos y peso meta; comida y agua de hoy; horas de comida y ayuno; racha de ayunos; despensa; dieta y alergias; y tendencia de peso, con los pesos de tu app de salud.',
    },
    pro: {
      title: 'Con Pro, también',
      text: 'Tus últimos 14 días de totales, ayunos y pesos; lo que gastas; tus alimentos más frecuentes; y tus notas. El balance semanal envía los objetivos, los promedios por día y comida, los ayunos y el cambio de peso de la semana.',
    },
    recipient: {
      title: 'Quién recibe tus datos',
      text: 'El servidor de Mesura y su proveedor de IA.',
      named: 'El servidor de Mesura, que los pasa a su proveedor de IA, {{provider}}.',
      selfHosted: 'Solo los servidores de Mesura, donde se ejecuta la IA.',
    },
    storage: {
      title: 'Mesura no lo guarda',
      text: 'Tu diario se queda en este teléfono, y una foto sin guardar caduca a las 48 horas. Puedes desactivar la IA en Ajustes.',
    },
    setting: {
      title: 'Compartir con la IA',
      granted: 'Fotos, mensajes y un resumen del diario',
      revoked: 'No se envía nada a la IA',
    },
  },
};
