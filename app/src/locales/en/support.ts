export const support = {
  title: 'Support chat',
  subtitle: 'A real person reads every message',
  placeholder: 'Write to the team',
  unread_one: '{{count}} new',
  unread_other: '{{count}} new',
  awaitingReply: "Thanks for writing. We'll reply here.",
  notifyMe: 'Notify me of replies',
  empty: {
    title: 'How can we help?',
    message:
      'Ask a question, report a problem or suggest a feature. We see what you write here, never your diary.',
  },
  errorLog: {
    title: 'Error log',
    explanation:
      "It lists the app's version and any recent errors, exactly as shown below. It holds nothing from your diary and nothing you typed.",
    attach: 'Attach error log',
    attached: 'Error log attached',
    confirm: 'Attach to my message',
    remove: 'Remove from my message',
    view: 'View the attached error log',
  },
  notification: {
    title: 'The Mesura team replied',
    body: 'Open the support chat to read it.',
  },
};
