import { es } from './es';

const { addFood, coach, common, pantry, reminders } = es;

/** In Mexico the midday meal is "la comida", and "el almuerzo" is a late breakfast. */
export const esMX: typeof es = {
  ...es,
  common: { ...common, slots: { ...common.slots, lunch: 'Comida' } },
  addFood: {
    ...addFood,
    addTo: { ...addFood.addTo, lunch: 'Añadir a la comida' },
    addedTo: { ...addFood.addedTo, lunch: 'Añadido a la comida: {{name}}' },
  },
  coach: {
    ...coach,
    cards: { ...coach.cards, logAs: { ...coach.cards.logAs, lunch: 'Añadir a la comida' } },
  },
  pantry: {
    ...pantry,
    ideas: { ...pantry.ideas, titles: { ...pantry.ideas.titles, lunch: 'Ideas para la comida' } },
  },
  reminders: {
    ...reminders,
    habits: { ...reminders.habits, lunch: 'Comida' },
    notifications: {
      ...reminders.notifications,
      lunch: { title: 'Hora de comer', body: 'Una foto y tu comida queda registrada.' },
    },
  },
};
