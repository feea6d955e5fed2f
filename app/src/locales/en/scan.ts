export const scan = {
  camera: {
    hint: 'Fit the whole plate in the frame',
    shutter: 'Take photo',
    gallery: 'Gallery',
    torch: 'Torch',
    privacy: 'Photos are never kept',
    captureFailed: "Couldn't get that photo. Please try again.",
    denied: {
      title: 'Camera access is off',
      message: "Allow Mesura to use the camera in your phone's settings.",
    },
    unavailable: {
      title: "The camera didn't start",
      message: "Another app may be using it, or it may be switched off in your phone's settings.",
    },
  },
  note: {
    add: 'Add a note',
    label: "What can't the photo show?",
    placeholder: "180 g rice, half is my partner's",
    hint: 'Any amounts you give are used exactly.',
  },
  describe: {
    earlyAccess: 'Early access',
    label: 'What did you eat?',
    hint: "Add amounts if you know them. You'll check everything before it's saved.",
    submit: 'Estimate meal',
    quote: '“{{text}}”',
    examplesTitle: 'Try an example',
    examples: {
      egg: 'Two fried eggs on toast with avocado',
      poultry: 'Chicken with 180 g rice and broccoli',
      grain: 'Spaghetti bolognese and a glass of wine',
    },
  },
  progress: {
    title: { photo: 'Reading your plate', description: 'Working out your meal' },
    message: 'Finding each food and its portion.\nYou can adjust everything next.',
    photoDiscarded: 'This photo is discarded after the scan.',
  },
  failure: {
    unrecognized: "Couldn't recognise this meal — add it manually.",
    hint: {
      photo: 'Good light and the whole plate in view usually help on a second try.',
      description: 'Naming each food and roughly how much usually helps on a second try.',
    },
    unavailable: "The AI isn't available right now. You can try again in a moment.",
    unreadablePhoto: "That file couldn't be opened as a photo.",
    offline: 'Recognising a meal needs a connection. Search and manual logging still work.',
    rateLimited: 'Time for a short break',
    budgetSpent: 'Free scans are paused',
    unblocked: {
      title: 'You can scan again',
      proTitle: 'Pro is active',
      message: 'Try again to pick up where you left off.',
    },
    noScanUsed: 'No scan used · {{left}} of {{limit}} left today',
    upgrade: {
      scans: {
        title: 'No scans left today',
        message: 'Get Pro to scan this photo now. Your free scans come back {{resetTime}}.',
      },
      earlyAccess: {
        title: 'This is part of Mesura Pro',
        message: 'Get Pro to log a meal by describing it.',
      },
    },
  },
  actions: {
    addManually: 'Add manually',
    search: 'Search foods',
    upgrade: 'Get Pro',
    restart: { photo: 'Retake photo', description: 'Edit text' },
  },
  consent: {
    title: 'Use AI features?',
    allow: 'Allow',
    photos: {
      title: 'When you scan',
      text: 'We send the photo and your note or description.',
    },
    summary: {
      title: 'Coach, ideas and nudges',
      text: 'We send your messages or pantry list, and a short summary of your diary, goals, diet, fasting and weight.',
    },
    recipient: {
      title: 'Who receives it',
      text: "Mesura's server and the AI provider it uses.",
      named: "Mesura's server, which passes it to its AI provider, {{provider}}.",
      selfHosted: "Only Mesura's own servers, where the AI runs.",
    },
    storage: {
      title: 'Mesura keeps none of it',
      text: 'Your diary stays on this phone. You can turn the AI off in Settings.',
    },
    setting: {
      title: 'Share with the AI',
      granted: 'Photos, messages and a diary summary',
      revoked: 'Nothing is sent to the AI',
    },
  },
};
