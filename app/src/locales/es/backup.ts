import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Exportar e importar',
  intro:
    'No se incluye en las copias de seguridad en la nube. Expórtalo de vez en cuando y antes de cambiar de teléfono.',
  export: {
    title: 'Exportar',
    everything: {
      title: 'Todo',
      subtitle: 'Un archivo JSON que Mesura puede importar',
      fileName: 'mesura',
    },
    diary: {
      title: 'Diario de comidas',
      subtitle: 'CSV, para una hoja de cálculo',
      fileName: 'mesura-diario',
    },
    weights: {
      title: 'Registros de peso',
      subtitle: 'CSV, para una hoja de cálculo',
      fileName: 'mesura-peso',
    },
    notice:
      'Los archivos contienen tus datos de salud y no están cifrados. Guárdalos en un lugar privado.',
    failed: 'No se pudo exportar. Libera espacio e inténtalo de nuevo.',
  },
  import: {
    title: 'Importar',
    action: 'Importar un archivo',
    subtitle: 'Restaura una copia, sin duplicados',
    welcomeAction: '¿Teléfono nuevo? Importa tu diario',
    confirmTitle: '¿Importar este archivo?',
    contents:
      'Exportado el {{date}}.\nAlimentos:\u00a0{{entryCount}} · Pesos:\u00a0{{weightCount}} · Ayunos:\u00a0{{fastCount}}',
    mergeNotice:
      'Lo que registraste en este teléfono se conserva. Tus objetivos, recordatorios y preferencias serán los del archivo.',
    confirm: 'Importar',
    done: 'Tus datos se importaron.',
    failed: 'No se pudo importar el archivo. Inténtalo de nuevo.',
    refused: 'No se importó nada',
    errors: {
      tooLarge: 'El archivo supera los {{max}} MB: es demasiado grande para ser de Mesura.',
      notAnExport: 'Ese archivo no es de Mesura. Elige el archivo .json creado en Exportar › Todo.',
      malformedJson:
        'El archivo está incompleto o se modificó. Vuelve a exportarlo desde tu otro teléfono.',
      newerVersion:
        'El archivo es de una versión más reciente de Mesura. Actualiza la app e inténtalo de nuevo.',
      invalidValue: 'En el archivo falta un valor, o es imposible, en {{path}}.',
    },
  },
  columns: {
    date: 'Fecha',
    time: 'Hora',
    slot: 'Comida',
    dish: 'Plato',
    food: 'Alimento',
    grams: 'Cantidad (g)',
  },
};
