import type { review as english } from '../en/review';

export const review: typeof english = {
  emptyMeal: 'No queda nada que guardar',
  flaggedCount: '{{total}} por revisar',
  addItem: 'Añadir más',
  saveTo: {
    breakfast: 'Guardar desayuno',
    lunch: 'Guardar almuerzo',
    dinner: 'Guardar cena',
    snack: 'Guardar tentempié',
  },
  details: { title: 'Datos de la comida', name: 'Nombre de la comida' },
  range: {
    label: 'Probable',
    likely: 'probable {{range}}',
    title: '¿Es fiable esta cifra?',
    meaning:
      'Unas 8 de cada 10 comidas como esta tienen entre {{min}} y {{max}}\u00a0kcal. El resto queda por encima o por debajo.',
    estimated:
      'El tamaño de la porción es la mayor fuente de error. Pesa la comida y activa «Lo pesé» para reducir el margen.',
    weighed: 'El margen es menor porque indicaste las cantidades.',
    source:
      'Se basa en estimaciones de IA con fotos de 100 platos de comedor pesados del estudio Nutrition5k.',
  },
  remaining: {
    ringLabel: 'Objetivo de calorías consumido tras esta comida',
    today: { left: 'Te quedan hoy tras esta comida', over: 'Exceso de hoy tras esta comida' },
    otherDay: {
      left: 'Te quedan ese día tras esta comida',
      over: 'Exceso de ese día tras esta comida',
    },
  },
  item: {
    source: { catalogue: 'USDA', estimate: 'Estimado por IA', user: 'Tus valores' },
    check: 'Revísalo',
    checkPrompt: '¿Es este el alimento?',
    alternativesPrompt: '¿Podría ser uno de estos?',
    other: 'Otro',
    confirm: 'Está bien',
    editHint: 'Renombrar, cambiar, quitar o editar sus nutrientes',
    editTitle: 'Editar alimento',
    swapTitle: 'Cambiar por',
    search: 'Buscar alimento',
    nutrientsTitle: 'Nutrientes en {{amount}}',
    removed: 'Quitaste «{{name}}»',
  },
  suggestion: {
    amount: 'Tus {{amount}} de siempre',
    food: 'La última vez: {{name}}',
    nutrients: 'Tus valores de siempre',
  },
  oil: {
    title: 'Aceite de cocina',
    included: 'Ya incluido',
    levels: { none: 'Nada', light: 'Poco', regular: 'Normal', heavy: 'Mucho' },
    spoons: { light: '1 cucharadita', regular: '1 cucharada', heavy: '2 cucharadas' },
  },
  weight: {
    toggle: 'Lo pesé',
    label: 'Peso total',
    hint: 'Toda la comida servida, con huesos o cáscaras, pero sin el plato ni las bebidas. Las cantidades que fijaste no cambian.',
    conflict:
      'Este total no cuadra con los {{amount}} que fijaste. Cambia el total o esas cantidades.',
    tooLow: 'Es muy poco para tantos alimentos.',
    question: {
      title: '¿El peso incluía «{{name}}»?',
      added: { yes: 'Sí, lo pesé', no: 'No, va aparte' },
      removed: { yes: 'Sí, lo dejé', no: 'No, no estaba' },
    },
  },
  share: {
    title: '¿Cuánto comiste?',
    hint: 'Las sobras aparecerán en «Añadir rápido».',
    leftovers: 'Las otras {{kcal}} irán a «Añadir rápido».',
    eaten: 'comiste el {{percent}}',
    notEaten: 'Sin comer',
    all: 'Todo',
  },
  fix: {
    prompt: '¿Algo no cuadra?',
    title: 'Corregir',
    explanation: 'Dilo con tus palabras y Mesura lo revisará. Tus cambios se conservan.',
    label: '¿Qué está mal?',
    placeholder: 'Es pavo, y no lleva queso',
    submit: 'Actualizar comida',
    free_one: 'Este escaneo incluye {{count}} corrección más.',
    free_other: 'Este escaneo incluye {{count}} correcciones más.',
    charged: 'Esta corrección usa uno de los escaneos de hoy.',
    applied: 'Comida actualizada',
    dismiss: 'Aceptar',
    added: 'Se añadió',
    removed: 'Se quitó',
    unchanged: 'No cambió nada. Prueba a nombrar el alimento y qué es distinto.',
    unchangedFree:
      'No cambió nada, así que no gastaste una corrección. Prueba a nombrar el alimento y qué es distinto.',
    failed: 'No se pudo aplicar, así que tu comida sigue igual. Inténtalo de nuevo.',
  },
};
