import type { pantry as english } from '../en/pantry';

export const pantry: typeof english = {
  title: 'Despensa e ideas',
  items: {
    title: 'Tu despensa',
    count_one: '{{count}} alimento',
    count_other: '{{count}} alimentos',
    add: 'Añadir a la despensa',
    edit: 'Editar alimento',
    showAll: 'Ver los {{total}}',
    name: 'Alimento',
    namePlaceholder: 'Garbanzos',
    quantity: 'Cantidad (opcional)',
    quantityPlaceholder: '2 latas',
    deleted: 'Eliminado: {{name}}',
    emptyTitle: '¿Qué tienes en casa?',
    emptyMessage: 'Añade algunos alimentos y tus ideas de comidas se harán con ellos.',
    addStaple: 'Añadir {{name}}',
    errors: {
      emptyName: 'Escribe el nombre de un alimento.',
      duplicate: 'Eso ya está en tu despensa.',
      full: 'En tu despensa caben {{max}} alimentos. Elimina alguno primero.',
    },
  },
  staples: {
    eggs: 'Huevos',
    rice: 'Arroz',
    chicken: 'Pollo',
    lentils: 'Lentejas',
    spinach: 'Espinacas',
    tomatoes: 'Tomates',
  },
  ideas: {
    titles: {
      breakfast: 'Ideas para desayunar',
      lunch: 'Ideas para almorzar',
      dinner: 'Ideas para cenar',
      snack: 'Ideas para picar',
    },
    kcalLeft: 'Hoy te quedan {{kcal}}',
    kcalOver: 'Hoy llevas {{kcal}} de más',
    request: 'Ver ideas de comidas',
    requestAgain: 'Ver otras ideas',
    loading: 'Buscando comidas que encajen en tu día',
    introTitle: 'Tres comidas que encajan en tu día',
    introMessage: 'Hechas con tu despensa y ajustadas a las calorías y los macros que te quedan.',
    emptyPantry: 'Primero añade al menos un alimento a tu despensa.',
    allExcluded:
      'Tu dieta y tus alergias descartan todo lo que hay en tu despensa. Añade otro alimento.',
    targetReachedTitle: 'Ya alcanzaste el objetivo de hoy',
    targetReachedMessage:
      'Ya no cabe una comida completa. Si aún tienes hambre, la fruta, las verduras crudas o una infusión suman poco. Mañana tendrás ideas nuevas.',
    lowMacros:
      'Hoy te queda poco o nada de: {{macros}}. Estas ideas llevan lo mínimo para una comida de verdad.',
    resized: 'Ahora las porciones son menores, para ajustarse a lo que te queda hoy.',
    fewer_one:
      'Solo una idea pasó la revisión. Añade alimentos a tu despensa o vuelve a intentarlo.',
    fewer_other:
      'Solo {{count}} ideas pasaron la revisión. Añade alimentos a tu despensa o vuelve a intentarlo.',
    excess: 'Supera el objetivo de hoy en {{amounts}}',
    macroAmount: '{{amount}} de {{macro}}',
    log: 'Registrar',
    logNamed: 'Registrar {{name}}',
    logMeal: 'Registrar esta comida',
    logged: 'Registrada',
    ingredients: 'Ingredientes (peso ya cocinado)',
    estimate: 'Estimación',
    method: 'Preparación',
  },
};
