import type { barcode as english } from '../en/barcode';

export const barcode: typeof english = {
  option: { title: 'Código de barras', hint: 'Para envasados' },
  camera: {
    title: 'Escanear código',
    subtitle: 'Funciona sin conexión',
    hint: 'Encuadra el código de barras.\nAléjate si se ve borroso.',
  },
  input: {
    open: 'Escribir código',
    label: 'Número del código de barras',
    hint: 'Incluye los dígitos pequeños de los extremos.',
    submit: 'Buscar producto',
    problems: {
      notDigits: 'Un código de barras solo tiene dígitos.',
      length: 'Un código tiene 8, 12, 13 o 14 dígitos. Incluye los pequeños de los extremos.',
      checkDigit: 'El último dígito, el de control, no coincide con los demás. Revisa el número.',
    },
  },
  product: {
    per100: 'Por 100 {{unit}}',
    inAmount: 'En {{amount}} {{unit}}',
    liquidNote: 'Tu diario cuenta 1 ml como 1 g.',
    credit: 'Datos de Open Food Facts, bajo la Open Database License.',
    ownFood: 'Tus propios valores, de Mis alimentos.',
    edit: 'Corregir',
  },
  newProduct: {
    title: 'Producto nuevo',
    message: 'Este código es nuevo. Añádelo solo una vez.',
  },
  label: {
    open: 'Escanear la etiqueta',
    openHint: 'Una foto completa los valores',
    cost: 'Gratis, hasta {{limit}} etiquetas al día',
    title: 'Etiqueta nutricional',
    hint: 'Encuadra la tabla completa.\nAléjate si se ve borrosa.',
    progressTitle: 'Leyendo la etiqueta',
    progressMessage: 'Copiando las calorías y los macros.\nDespués podrás revisarlos.',
    filled: 'Valores copiados de la etiqueta. Revísalos antes de guardar.',
    offline: 'Para leer una etiqueta hace falta conexión. Puedes escribir sus valores.',
    typeValues: 'Escribir los valores',
    failed: 'No pudimos leer esta etiqueta',
    errors: {
      no_label: 'Acércate a la tabla nutricional, mantenla plana y evita los reflejos.',
      no_energy: 'En esta foto no se ven las calorías. Encuadra la tabla completa.',
      impossible_values: 'Los valores que leímos no cuadran. Prueba con una foto más nítida.',
    },
  },
};
