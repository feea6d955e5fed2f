export const settings = {
  title: 'Settings',
  storageNotice: 'Your diary lives only on this phone. Export it before you change phones.',
  units: {
    title: 'Units',
    metric: { name: 'Metric', description: 'Kilograms and centimetres' },
    imperial: { name: 'Imperial', description: 'Pounds, feet and inches' },
  },
  language: { title: 'Language', en: 'English', es: 'Español' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
};
