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
  goals: {
    title: 'Meta y objetivos',
    details: 'Tus datos',
    edited: 'Tú elegiste estos objetivos, así que Mesura no los cambiará.',
    reset: 'Usar lo sugerido: {{kcal}}',
    updated: 'Objetivos actualizados',
  },
  targetOffer: {
    title: 'Nuevo peso, ¿nuevos objetivos?',
    message: 'Con {{weight}}, Mesura sugiere {{suggested}} al día. Tu objetivo es de {{current}}.',
    accept: 'Usar los nuevos',
    decline: 'Dejar los míos',
  },
  about: {
    title: 'Acerca de Mesura',
    version: 'Versión {{version}}',
    disclaimer:
      'Mesura ofrece estimaciones y orientación general, no consejo médico. Si estás embarazada o tienes algún problema de salud, consulta a un profesional antes de cambiar tu alimentación.',
    foodData: 'Datos de alimentos',
    artwork: 'Ilustraciones',
    legal: 'Información legal',
    sources: {
      usda: {
        title: 'Alimentos comunes',
        credit:
          'Base de datos de nutrientes de referencia del USDA, versión 28 (SR28), y FoodData Central. Dominio público.',
      },
      openFoodFacts: {
        title: 'Productos envasados',
        credit:
          'Etiquetas de productos y Open Food Facts (openfoodfacts.org), disponible bajo la licencia Open Database License (ODbL).',
      },
      fluentEmoji: {
        title: 'Imágenes de alimentos',
        credit: 'Fluent Emoji, © Microsoft Corporation, con licencia MIT.',
      },
    },
  },
  outdatedConsent: {
    title: 'Tus notificaciones con IA están en pausa',
    message: 'Lo que Mesura comparte con la IA ha cambiado y necesitamos tu permiso de nuevo.',
    review: 'Ver qué se comparte',
    turnOff: 'Desactivarlas',
  },
};
