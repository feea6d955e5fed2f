import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  camera: {
    hint: 'Encuadra el plato entero',
    shutter: 'Tomar foto',
    gallery: 'Galería',
    torch: 'Linterna',
    privacy: 'Las fotos nunca se guardan',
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
  note: {
    add: 'Añadir una nota',
    label: '¿Qué no se ve en la foto?',
    placeholder: '180 g de arroz, la mitad es de mi pareja',
    hint: 'Las cantidades que indiques se usan tal cual.',
  },
  describe: {
    earlyAccess: 'Acceso anticipado',
    label: '¿Qué comiste?',
    hint: 'Añade las cantidades si las sabes. Podrás revisarlo todo antes de guardar.',
    submit: 'Calcular comida',
    quote: '«{{text}}»',
    examplesTitle: 'Prueba con un ejemplo',
    examples: {
      egg: 'Dos huevos fritos con tostada y aguacate',
      poultry: 'Pollo con 180 g de arroz y brócoli',
      grain: 'Espaguetis a la boloñesa y una copa de vino',
    },
  },
  progress: {
    title: { photo: 'Analizando tu plato', description: 'Calculando tu comida' },
    message: 'Buscamos cada alimento y su porción.\nDespués podrás ajustarlo todo.',
    photoDiscarded: 'La foto se elimina tras el escaneo.',
  },
  failure: {
    unrecognized: 'No pudimos reconocer esta comida: añádela a mano.',
    hint: {
      photo: 'Con buena luz y el plato entero a la vista suele salir mejor.',
      description: 'Prueba a indicar cada alimento y su cantidad aproximada.',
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
    restart: { photo: 'Repetir foto', description: 'Editar texto' },
  },
  consent: {
    title: '¿Quieres usar la IA?',
    allow: 'Permitir',
    photos: {
      title: 'Cuando escaneas',
      text: 'Enviamos la foto y tu nota o descripción.',
    },
    summary: {
      title: 'Coach, ideas y avisos',
      text: 'Enviamos tus mensajes o tu despensa, y un breve resumen de tu diario, objetivos, dieta, ayuno y peso.',
    },
    recipient: {
      title: 'Quién lo recibe',
      text: 'El servidor de Mesura y su proveedor de IA.',
      named: 'El servidor de Mesura, que lo pasa a su proveedor de IA, {{provider}}.',
      selfHosted: 'Solo los servidores de Mesura, donde se ejecuta la IA.',
    },
    storage: {
      title: 'Mesura no lo guarda',
      text: 'Tu diario se queda en este teléfono. Puedes desactivar la IA en Ajustes.',
    },
    setting: {
      title: 'Compartir con la IA',
      granted: 'Fotos, mensajes y un resumen del diario',
      revoked: 'No se envía nada a la IA',
    },
  },
};
