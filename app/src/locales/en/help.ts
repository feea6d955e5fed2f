export const help = {
  title: 'Get help',
  link: 'Feeling unwell or unsafe? Get help',
  settingsRow: 'Emergency numbers and helplines',
  intro: {
    title: "You don't have to face this alone",
    message:
      'If your life or health is in danger, call emergency services now. If you are struggling with your feelings or with food, a helpline will listen.',
  },
  regions: { US: 'United States', MX: 'Mexico', ES: 'Spain' },
  emergency: 'Emergency services',
  kinds: {
    crisis: 'Crisis support. Free, 24 hours.',
    emotionalSupport: 'Emotional support.',
    eatingDisorder: 'Eating disorders. Limited hours.',
  },
  callHint: 'Starts a phone call',
  callFailed: "Couldn't start the call. Dial {{phoneNumber}} from a phone.",
  elsewhere: {
    title: 'In any country',
    message:
      'Call your local emergency number or go to the nearest hospital. Tell someone you trust, and ask them to stay with you. For worries about eating, a family doctor is a good first step.',
  },
};
