import { es } from './es';

const { account, addFood, coach, common, pantry, reminders, subscription, today } = es;

/**
 * The strings whose words differ in Mexico. The midday meal is "la comida" there, and "el almuerzo"
 * is a late breakfast.
 */
export const esMX: typeof es = {
  ...es,
  common: { ...common, slots: { ...common.slots, lunch: 'Comida', snack: 'Colaciones' } },
  account: {
    ...account,
    deletion: {
      ...account.deletion,
      subscription: { ...account.deletion.subscription, manage: 'Administrar suscripción' },
    },
  },
  addFood: {
    ...addFood,
    addTo: { ...addFood.addTo, lunch: 'Añadir a la comida', snack: 'Añadir a colaciones' },
    addedTo: {
      ...addFood.addedTo,
      lunch: 'Añadido a la comida: {{name}}',
      snack: 'Añadido a colaciones: {{name}}',
    },
    placement: { ...addFood.placement, slot: 'Tiempo de comida' },
  },
  coach: {
    ...coach,
    cards: {
      ...coach.cards,
      logAs: { ...coach.cards.logAs, lunch: 'Añadir a la comida', snack: 'Añadir como colación' },
    },
    diet: {
      ...coach.diet,
      allergens: {
        ...coach.diet.allergens,
        peanut: 'Cacahuate',
        tree_nut: 'Frutos secos y nueces',
        soy: 'Soya',
        sesame: 'Ajonjolí',
      },
    },
  },
  pantry: {
    ...pantry,
    staples: { ...pantry.staples, tomatoes: 'Jitomates' },
    ideas: {
      ...pantry.ideas,
      titles: { ...pantry.ideas.titles, lunch: 'Ideas para la comida', snack: 'Ideas de colación' },
    },
  },
  reminders: {
    ...reminders,
    habits: { ...reminders.habits, lunch: 'Comida', snack: 'Colación' },
    notifications: {
      ...reminders.notifications,
      lunch: { title: 'Hora de comer', body: 'Una foto y tu comida queda registrada.' },
    },
  },
  subscription: {
    ...subscription,
    actions: {
      ...subscription.actions,
      manage: 'Administrar',
      manageInStore: 'Administrar en {{store}}',
    },
  },
  today: {
    ...today,
    empty: {
      ...today.empty,
      firstMessage: 'Basta una foto. Mantén presionado el botón + grande para abrir la cámara.',
    },
  },
};
