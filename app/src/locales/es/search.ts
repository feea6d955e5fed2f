import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Buscar',
  fieldLabel: 'Buscar alimentos',
  placeholder: 'Prueba «2 huevos»',
  scanBarcode: 'Escanear un código de barras',
  clear: 'Borrar la búsqueda',
  scopeLabel: 'Buscar en',
  scopes: { all: 'Todo', favorites: 'Favoritos', recipes: 'Recetas', own: 'Míos' },
  groups: {
    recent: 'Recientes',
    own: 'Mis alimentos',
    favorites: 'Favoritos',
    recipes: 'Recetas',
    estimate: 'Estimación de la IA',
    catalogue: 'Biblioteca de alimentos',
    similar: 'Alimentos parecidos',
    common: 'Alimentos habituales',
  },
  matchedName: 'Coincide con «{{name}}»',
  edited: 'Editado',
  productCredit: 'Incluye productos de Open Food Facts, bajo la Open Database License.',
  noMatch: { title: 'Sin resultados para «{{query}}»', message: 'Solo se buscó en «{{scope}}».' },
  searchAll: 'Buscar en todos los alimentos',
  empty: {
    favorites: {
      title: 'Aún no hay favoritos',
      message: 'Elige un alimento y toca su estrella para guardarlo aquí con su cantidad.',
    },
    recipes: {
      title: 'Aún no hay recetas',
      message: 'Elige los ingredientes y toca «Guardar receta».',
    },
    own: {
      title: 'Aún no hay alimentos',
      message: 'Aquí aparecen los alimentos que escribas o leas de una etiqueta.',
    },
  },
  miss: {
    title: '¿No es lo que comiste?',
    estimate: 'Estimar',
    label: 'Leer etiqueta',
    type: 'Escribirlo',
    offline: 'No tienes conexión, y las estimaciones y las fotos de etiquetas la necesitan.',
  },
  createFood: 'Crear un alimento',
  editFood: 'Editar {{name}}',
  selection: {
    saveRecipe: 'Guardar receta',
    title: 'Tu selección',
    count_one: '{{count}} alimento',
    count_other: '{{count}} alimentos',
  },
  favorite: { add: 'Añadir {{name}} a favoritos', remove: 'Quitar {{name}} de favoritos' },
  ownFood: {
    editTitle: 'Editar alimento',
    saved: 'Guardado en Mis alimentos: {{name}}',
    pastEntriesNote: 'Lo que ya registraste no cambia.',
  },
};
