export const subscription = {
  title: 'Subscription',
  productName: 'Mesura Pro',
  free: 'Free',
  unlimited: 'Unlimited',
  stores: { app_store: 'the App\u00a0Store', google_play: 'Google Play' },
  resetTime: { midnight: 'at midnight', exact: 'on {{day}} at {{time}}' },
  benefits: {
    scans: { title: 'Photo scans', detail: 'As many as you like' },
    coach: { title: 'Coach messages', detail: 'Up to {{limit}} a day' },
    coachHistory: { title: 'A coach that sees 14 days', detail: 'Not just today' },
    checkIn: { title: 'Weekly check-in', detail: 'What you burn, and your new target' },
    ideas: { title: 'Meal ideas from pantry', detail: 'Fitted to the macros you have left' },
    aiNotifications: { title: 'Adaptive AI notifications', detail: 'Turn them on in Settings' },
    earlyAccess: { title: 'Early access to features', detail: 'Now: describe a meal in words' },
  },
  plans: {
    label: 'Plans',
    loading: 'Loading prices…',
    saving: 'Save {{percent}}',
    current: 'Current plan',
    next: 'Next plan',
    introductoryPrice_one: '{{price}} for {{duration}}',
    introductoryPrice_other: '{{count}} payments of {{price}} over {{duration}}',
    introductoryTerms: '{{offer}}, then {{rate}}.',
    startTrial: '{{duration}} free, then {{rate}}',
    yearly: {
      name: 'Yearly',
      period: 'a year',
      renewalTerms: 'Renews yearly until you cancel in {{store}}.',
      rate: '{{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      period: 'a month',
      renewalTerms: 'Renews monthly until you cancel in {{store}}.',
      rate: '{{price}} a month',
    },
    subscribe: 'Subscribe for {{rate}}',
  },
  durations: {
    day_one: '{{count}} day',
    day_other: '{{count}} days',
    week_one: '{{count}} week',
    week_other: '{{count}} weeks',
    month_one: '{{count}} month',
    month_other: '{{count}} months',
    year_one: '{{count}} year',
    year_other: '{{count}} years',
  },
  actions: {
    restore: 'Restore',
    restorePurchases: 'Restore purchases',
    waitingForStore: 'Waiting for the store…',
    confirming: 'Confirming…',
    checkNow: 'Check now',
    getPro: 'Get Pro',
    manage: 'Manage',
    manageInStore: 'Manage in {{store}}',
    updatePayment: 'Update payment',
    changePlan: 'Change plan',
  },
  notices: {
    offline: {
      title: "You're offline",
      message: 'Connect to see prices, subscribe or restore. Your diary still works.',
    },
    storeUnreachable: {
      title: "Can't reach the store",
      message: "Check your connection and that you're signed in to {{store}}.",
    },
    serverUnreachable: {
      title: "Can't reach Mesura",
      message: 'Nothing was charged. Try again in a few minutes.',
    },
    cancelled: {
      title: 'Purchase canceled',
      message: 'Nothing was charged.',
    },
    failed: {
      title: "The purchase didn't go through",
      message: 'Nothing was charged. Check your payment method and try again.',
    },
    rejected: {
      title: "We couldn't verify that purchase",
      message: 'If you were charged, write to us in Support chat in Settings.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Pro. Did you subscribe with another one?',
    },
    pending: {
      title: 'Waiting for approval',
      message:
        'Nothing has been charged yet. Pro starts by itself once {{store}} approves the payment.',
    },
    pendingForOtherAccount: {
      title: 'Another payment is waiting',
      message:
        'Another account on this phone ordered Pro, and gets it once {{store}} approves the payment. Nothing has been charged yet.',
    },
    needsTakeOver: {
      title: 'Pro stays with the other account',
      message: 'Sign in to that account to use Pro on this phone. Nothing was charged.',
    },
    checkingRestore: {
      title: 'Checking your subscription',
      message:
        "This is taking longer than usual. We'll keep trying, and restoring never costs anything.",
    },
    unverified: {
      title: 'Payment received',
      message: "We're still confirming it. Pro starts by itself, and you won't be charged again.",
    },
    restorable: {
      title: 'You already have Pro',
      message: 'Your store account has a subscription. Restore it to use it on this phone.',
    },
    grace: {
      title: "There's a problem with your payment",
      message: 'Update it in {{store}} by {{date}} to keep Pro.',
    },
    on_hold: {
      title: 'Pro is on hold',
      message: 'Your last payment failed. Update it in {{store}} and Pro comes back.',
    },
    paused: { title: 'Pro is paused', message: 'You can resume it in {{store}} at any time.' },
    transferred: {
      title: 'Pro moved to another account',
      message:
        'It was moved on {{date}}, from a phone that uses the same store account. Restore purchases to bring it back.',
    },
    renewalOverdue: {
      title: "We're confirming your renewal",
      message: 'You keep Pro until {{date}} while Mesura checks with {{store}}.',
    },
    unconfirmed: {
      title: "We haven't confirmed your renewal yet",
      message: 'If it renewed, Pro comes back as soon as Mesura can connect.',
    },
  },
  transfer: {
    title: 'Move Pro to this account?',
    message:
      "This subscription is used by another Mesura account. That account will lose Pro, and we'll let it know.",
    confirm: 'Move Pro here',
    cancel: 'Leave it there',
  },
  statuses: {
    trial: 'Free trial until {{date}}',
    active: 'Renews on {{date}}',
    cancelled: 'Ends on {{date}}',
    grace: 'Payment due by {{date}}',
    pending: 'Waiting for approval',
    on_hold: 'On hold since {{date}}',
    paused: 'Paused since {{date}}',
    expired: 'Ended on {{date}}',
    refunded: 'Refunded',
    transferred: 'Pro moved to another account',
    renewalOverdue: 'Confirming your renewal',
    unconfirmed: 'Renewal was due on {{date}}',
  },
  membership: {
    freePlan: 'Free plan',
    resets: 'Allowances reset {{resetTime}}',
    scans: 'Scans',
    coach: 'Coach',
    remaining_one: '{{count}} of {{limit}} left',
    remaining_other: '{{count}} of {{limit}} left',
    used: '{{used}} of {{limit}} used',
  },
  details: {
    plan: 'Plan',
    nextPlan: 'From the next renewal',
    testPurchase: 'Test purchase',
    paymentProblem: 'Check payment',
    manageHint: 'Cancel or change how you pay',
    resumeHint: 'Resume your subscription',
    otherStore: 'You subscribed in {{store}}. Change or cancel your plan there.',
    earlyAccess: 'Early access',
    included: 'Included in Pro',
    restored: 'Pro is active on this phone.',
    dataIsKept: 'If Pro ends, everything you logged stays on your phone, with nothing locked.',
  },
  changePlan: {
    confirm: 'Switch to {{rate}}',
    message:
      'The new plan replaces your current one. The store shows its start date before you confirm.',
    done: 'Your plan change is confirmed.',
  },
};
