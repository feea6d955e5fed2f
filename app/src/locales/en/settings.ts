export const settings = {
  title: 'Settings',
  storageNotice: 'Your diary lives only on this phone. Export it before you change phones.',
  units: {
    title: 'Units',
    metric: { name: 'Metric', description: 'Kilograms and centimeters' },
    imperial: { name: 'Imperial', description: 'Pounds, feet and inches' },
  },
  language: { title: 'Language', en: 'English', es: 'Español' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  goals: {
    title: 'Goals and targets',
    details: 'Your details',
    edited: "You set these targets yourself, so Mesura won't change them.",
    reset: 'Use suggested: {{kcal}}',
    updated: 'Targets updated',
  },
  targetOffer: {
    title: 'New weight, new targets?',
    message: 'At {{weight}}, Mesura suggests {{suggested}} a day. Your target is {{current}}.',
    accept: 'Use new targets',
    decline: 'Keep mine',
  },
  about: {
    title: 'About Mesura',
    version: 'Version {{version}}',
    disclaimer:
      'Mesura gives estimates and general guidance, not medical advice. Ask a doctor or dietitian before you change how you eat if you are pregnant or have a health condition.',
    foodData: 'Food data',
    artwork: 'Artwork',
    legal: 'Legal',
    sources: {
      usda: {
        title: 'Everyday foods',
        credit:
          'USDA National Nutrient Database for Standard Reference, Release 28, and FoodData Central. Public domain.',
      },
      openFoodFacts: {
        title: 'Packaged products',
        credit:
          'Product labels and Open Food Facts (openfoodfacts.org), available under the Open Database License (ODbL).',
      },
      fluentEmoji: {
        title: 'Food pictures',
        credit: 'Fluent Emoji, © Microsoft Corporation, under the MIT License.',
      },
    },
  },
  outdatedConsent: {
    title: 'Your AI notifications are paused',
    message: 'What Mesura shares with the AI has changed, so we need your OK again.',
    review: 'See what is shared',
    turnOff: 'Turn them off',
  },
};
