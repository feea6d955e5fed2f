export const scan = {
  consent: {
    title: 'Use AI features?',
    allow: 'Allow',
    photos: {
      title: 'When you scan',
      text: 'We send the photo and your note or description.',
    },
    summary: {
      title: 'For the coach, ideas and AI notifications',
      text: 'We send your messages or pantry list, and a short summary of your diary, goals, fasting and weight.',
    },
    recipient: {
      title: 'Who receives it',
      text: "Mesura's server and the AI provider it uses.",
      named: "Mesura's server, which passes it to its AI provider, {{provider}}.",
      selfHosted: "Only Mesura's own servers, where the AI runs.",
    },
    storage: {
      title: 'Mesura keeps none of it',
      text: 'Your diary stays on this phone. You can turn this off in Settings.',
    },
    setting: {
      title: 'Share with the AI',
      granted: 'Photos, messages and a diary summary',
      revoked: 'Nothing is sent to the AI',
    },
  },
};
