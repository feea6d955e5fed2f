import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  title: 'Recetas',
  create: 'Nueva receta',
  edit: 'Editar receta',
  saveAs: 'Guardar como receta',
  save: 'Guardar receta',
  saved: 'Receta guardada: {{name}}',
  recent: 'Recientes',
  name: 'Nombre de la receta',
  nameRequired: 'Ponle un nombre a la receta.',
  servings: 'Porciones',
  cookedWeight: 'Peso cocinado',
  yieldHint:
    'Completa uno o ambos. Pesa el plato terminado, sin la olla, para registrarlo por peso.',
  totals: { serving: 'Por porción', per100g: 'Por 100 g', whole: 'Receta completa' },
  ingredients: 'Ingredientes',
  addIngredients: 'Añadir ingredientes',
  removeIngredient: 'Quitar {{name}}',
  pastEntriesNote: 'Las porciones que ya registraste no cambian.',
  problems: {
    noIngredients: 'Añade al menos un ingrediente.',
    noYield: 'Indica las porciones o el peso cocinado.',
    cookedWeightTooLow: 'Ese peso es demasiado bajo para estos ingredientes. Revisa la unidad.',
    servingOutOfRange: 'Una porción debe pesar entre 1 g y 5 kg. Revisa el número de porciones.',
  },
};
