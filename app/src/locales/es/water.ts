import type { water as english } from '../en/water';

export const water: typeof english = {
  title: 'Agua',
  totalOfGoal: '{{total}} de {{goal}}',
  remaining: 'Faltan {{amount}}',
  reached: 'Meta cumplida',
  addGlass: 'Un vaso · {{amount}}',
  addAmount: 'Añadir {{amount}}',
  added: 'Añadiste {{amount}} · {{total}} en total',
  amount: 'Cantidad',
  tile: {
    caption: 'Toca: +{{amount}}',
    label: 'Agua, {{reading}}. Añadir {{amount}}',
    open: 'Registro y meta de agua',
  },
  other: { action: 'Otra', title: 'Otra cantidad' },
  goalMl: {
    title: 'Meta diaria',
    hint: 'Necesitas más con calor o si entrenas. Si tu médico te limita los líquidos, sigue su indicación.',
  },
  glassMl: { title: 'Tamaño del vaso', hint: 'Lo que añade cada toque en Hoy.' },
  unit: 'Unidad',
  unitNames: { ml: 'Mililitros', flOz: 'Onzas líquidas de EE. UU.' },
  visibility: {
    title: 'Mostrar el agua en Hoy',
    hidden: 'Tampoco aparece en Progreso ni llega al coach. Tu registro se conserva.',
  },
  entries: {
    title: 'Registro',
    empty: 'Aún no hay agua en este día. Añade un vaso y aparecerá aquí.',
    remove: 'Quitar {{amount}}',
    removed: 'Quitaste {{amount}}',
  },
  progress: {
    average: 'Promedio de agua',
    today: 'Agua de hoy',
    chart: 'Gráfica de agua diaria',
    goal: 'Meta',
    dayCount_one: 'De 1 día con agua registrada, sin contar hoy.',
    dayCount_other: 'De {{formattedCount}} días con agua registrada, sin contar hoy.',
    emptyTitle: 'Sin agua en este periodo',
    emptyMessage: 'Toca Agua en Hoy para añadir un vaso.',
  },
};
