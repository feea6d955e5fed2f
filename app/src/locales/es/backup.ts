import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Exportar e importar',
  intro:
    'No se incluye en las copias de seguridad en la nube. Expórtalo de vez en cuando y antes de cambiar de teléfono.',
  lastBackup: 'Última copia',
  noBackup: 'Ninguna aún',
  prompt: {
    title: 'Haz una copia de tu diario',
    message:
      'Solo existe en este teléfono. Guarda un archivo en un lugar privado por si lo pierdes.',
    save: 'Hacer una copia',
    postpone: 'En un mes',
  },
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
    water: { title: 'Agua', subtitle: 'CSV, para una hoja de cálculo', fileName: 'mesura-agua' },
    notice:
      'Los archivos contienen tus datos de salud y no están cifrados. Guárdalos en un lugar privado.',
    failed: 'No se pudo exportar. Libera espacio e inténtalo de nuevo.',
    saved: {
      title: '¿Guardaste el archivo?',
      message: 'Cuenta como copia de seguridad cuando está fuera de este teléfono.',
      confirm: 'Sí, lo guardé',
      decline: 'Todavía no',
    },
    damaged: {
      title: 'Parte de tu diario está dañada',
      message:
        'No se pudieron leer algunos datos: {{names}}. Exporta el resto. Para reparar el diario, elimina tus datos en Ajustes e importa ese archivo.',
      confirm: 'Exportar el resto',
      useEverything: 'Parte de tu diario está dañada. Exporta Todo para salvar el resto.',
    },
  },
  import: {
    title: 'Importar',
    action: 'Importar un archivo',
    subtitle: 'De Mesura, MyFitnessPal, Cronometer, Lose It!, Zero, tu báscula y más',
    welcomeAction: '¿Teléfono nuevo? Importa tu diario',
    confirmTitle: '¿Importar este archivo?',
    nothingNew: 'No hay nada nuevo',
    exportedOn: 'Exportado el {{date}}.',
    mergeNotice: 'Tus objetivos, recordatorios y preferencias serán los del archivo.',
    remindersOff:
      'No recibirás recordatorios hasta que permitas las notificaciones en Ajustes › Recordatorios.',
    healthSyncOff:
      'La sincronización con Salud seguirá desactivada hasta que la actives en Ajustes.',
    questions: {
      weightUnit: {
        title: '¿Kilos o libras?',
        message: 'El archivo tiene pesos como {{example}}, pero no indica la unidad.',
      },
      dateOrder: {
        title: '¿Primero el día o el mes?',
        message: 'Las fechas del archivo, como {{example}}, pueden leerse de las dos formas.',
      },
    },
    answers: { kg: 'Kilos', lb: 'Libras', dmy: 'Primero el día', mdy: 'Primero el mes' },
    outcomes: { added: 'Se añadirá', changed: 'Sustituirá lo que hay', skipped: 'Se omitirá' },
    kinds: {
      foodEntries: 'Registros del diario',
      waterEntries: 'Registros de agua',
      weightEntries: 'Registros de peso',
      fastSessions: 'Ayunos',
      foods: 'Tus alimentos',
      other: 'Chats, despensa y otros',
    },
    causes: {
      duplicate: 'Ya está en este teléfono',
      conflict: 'Es distinto en este teléfono',
      deletedHere: 'Eliminado en este teléfono',
      alreadyLogged: 'Total de un día o comida ya registrados',
      deleted: 'Eliminado en la otra app',
      exercise: 'Es ejercicio, no comida',
      subtotal: 'Suma de otras filas',
      blankEnergy: 'No indica las calorías',
      zeroAmount: 'La cantidad es cero',
      invalidDate: 'Fecha u hora ilegible',
      futureDate: 'Fecha futura',
      invalidNumber: 'Número ilegible o imposible',
      extraCells: 'Más celdas que columnas',
      weightOutOfRange: 'Peso imposible',
      earlierWeighIn: 'Ese día tiene un peso posterior',
      unfinishedFast: 'Ayuno sin terminar',
      overlap: 'Coincide con otro ayuno',
    },
    rows_one: 'Fila {{rows}}',
    rows_other: 'Filas {{rows}}',
    choices: {
      overwriteConflicts: 'Usar la versión del archivo si es distinta',
      restoreDeleted: 'Recuperar lo que eliminé',
    },
    totalNames: { meal: 'Total de la comida', day: 'Total del día' },
    confirm: 'Importar',
    done: 'Tus datos se importaron.',
    failed: 'No se pudo importar el archivo. Inténtalo de nuevo.',
    refused: 'No se importó nada',
    errors: {
      tooLarge: 'El archivo supera los {{max}} MB: es demasiado grande para importarlo.',
      notAnExport:
        'Mesura no puede leer ese archivo. Elige uno exportado de Mesura, o un CSV en UTF-8 con fechas y calorías, agua, pesos o ayunos. Si es un .zip, descomprímelo; si es una hoja de cálculo, guárdala como CSV.',
      noRecords: 'Ese archivo no tiene alimentos, agua, pesos ni ayunos.',
      malformedJson:
        'El archivo está incompleto o se modificó. Vuelve a exportarlo desde tu otro teléfono.',
      newerVersion:
        'El archivo es de una versión más reciente de Mesura. Actualiza la app e inténtalo de nuevo.',
      invalidValue:
        'El archivo está dañado: el campo «{{path}}» falta o no es válido. Exporta tu diario de nuevo.',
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
