import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Buscar',
  fieldLabel: 'Buscar alimentos',
  clear: 'Borrar la búsqueda',
  scopeLabel: 'Buscar en',
  scopes: { all: 'Todo', recent: 'Recientes', own: 'Mis alimentos' },
  groups: {
    recent: 'Recientes',
    own: 'Mis alimentos',
    catalogue: 'Biblioteca de alimentos',
    similar: 'Alimentos parecidos',
    common: 'Alimentos habituales',
  },
  kcalPer100g: '{{kcal}} por 100 g',
  noMatch: {
    title: 'Sin resultados para «{{query}}»',
    message: 'Prueba con otra palabra o crea el alimento.',
  },
  noFoods: {
    title: 'Aún no hay alimentos',
    message: 'Los que registres o crees aparecerán aquí.',
  },
  createFood: 'Crear un alimento',
  editFood: 'Editar {{name}}',
  selection: {
    title: 'Tu selección',
    count_one: '{{count}} alimento',
    count_other: '{{count}} alimentos',
  },
  ownFood: {
    editTitle: 'Editar alimento',
    saved: 'Guardado en Mis alimentos: {{name}}',
    pastEntriesNote: 'Lo que ya registraste no cambia.',
  },
};
