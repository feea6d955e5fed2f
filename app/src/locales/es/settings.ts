import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  storageNotice: 'Tu diario solo está en este teléfono. Expórtalo antes de cambiar de teléfono.',
  units: {
    title: 'Unidades',
    metric: { name: 'Métricas', description: 'Kilos y centímetros' },
    imperial: { name: 'Imperiales', description: 'Libras, pies y pulgadas' },
  },
  language: { title: 'Idioma', en: 'English', es: 'Español' },
  appearance: { title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura' },
};
