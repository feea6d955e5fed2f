import type { today as english } from '../en/today';

export const today: typeof english = {
  greetings: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Buenas noches' },
  settings: 'Ajustes',
  week: 'Semana',
  dayStatuses: { logged: 'con registros', overTarget: 'por encima del objetivo' },
  calendar: {
    title: 'Elige un día',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    goToDate: 'Ir a la fecha',
    backToToday: 'Volver a hoy',
  },
  summary: {
    eatenOfTarget: '{{eaten}} de {{target}}',
    leftToday: 'Te quedan',
    left: 'Por debajo',
    overTarget: 'Por encima',
  },
  completeDay: {
    title: 'Eso fue todo lo que comí',
    excluded: 'Menos de la mitad de tu objetivo: no cuenta en los promedios',
    counted: 'Cuenta en tus promedios y en tu balance semanal',
    advice: 'Si a menudo comes menos de {{kcal}}, habla con un médico o un dietista.',
  },
  empty: {
    title: 'Aún no hay registros',
    firstMessage: 'Basta una foto. Mantén pulsado el botón + grande para abrir la cámara.',
    firstAction: 'Escanea tu primera comida',
    action: 'Escanear una comida',
  },
  deleted: 'Eliminado: {{name}}',
  moved: 'Movido a {{placement}}',
  copied: 'Copiado a {{placement}}',
  sameAsYesterday: 'Igual que ayer',
  sameAsDayBefore: 'Como el día anterior',
  transfer: {
    mealOptions: 'Copiar, mover o guardar {{name}}',
    dayOptions: 'Copiar o mover este día',
    mode: 'Copiar o mover',
    copy: { label: 'Copiar a', meal: 'Copiar comida', day: 'Copiar día' },
    move: { label: 'Mover a', meal: 'Mover comida', day: 'Mover día' },
  },
  missing: { title: 'Este registro se eliminó', message: 'Vuelve para ver el resto de tu diario.' },
  entry: {
    title: 'Editar registro',
    nutrients: 'En esta porción',
    saved: 'Cambios guardados',
    updateOwnFood: 'Guardar también en Mis alimentos',
    updateOwnFoodHint: 'Usa estos valores a partir de ahora.',
  },
  meal: {
    title: 'Comida',
    repeat: 'Repetir',
    repeatMeal: 'Repetir comida',
  },
};
