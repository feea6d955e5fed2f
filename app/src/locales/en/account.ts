export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signedOutNotice: "You're signed out. Your diary is still here.",
  deletedNotice: {
    title: 'Your account was deleted',
    message: 'Your diary is still on this phone. Erase it, or continue without an account.',
    erase: 'Erase my diary',
  },
  summary: {
    guest: 'Guest',
    appleAccount: 'Apple account',
    signedIn: 'Signed in',
    notSignedIn: 'Not signed in',
    loggedDays_one: '{{days}} day logged',
    loggedDays_other: '{{days}} days logged',
    hint: 'Opens your account',
  },
  options: {
    email: 'Continue with email',
    apple: 'Continue with Apple',
    signingIn: 'Signing in…',
    appleFailed: "Couldn't sign in with Apple. Try again, or use your email.",
  },
  localDiary: {
    title: 'Your diary lives only on this phone',
    message: "An account doesn't back it up. To move it to a new phone, export it from Settings.",
  },
  benefits: {
    guestTitle: 'Why sign in',
    accountTitle: 'Saved with your account',
    plan: 'Your plan',
    planDetail: 'If you have Pro, it follows you to any phone.',
    support: 'Your support chat',
    supportDetail: 'Pick up the conversation on a new phone.',
  },
  email: {
    title: "What's your email?",
    message: "We'll send you a code to sign in or create your account. No password needed.",
    label: 'Email',
    placeholder: 'name@example.com',
    submit: 'Send code',
    invalid: 'Enter an email address, like name@example.com.',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to {{email}}.\nIt expires in {{minutes}} minutes.',
    label: '{{length}}-digit code',
    incomplete: 'Enter all {{length}} digits.',
    invalid: "That code isn't right, or it has expired. Try again or get a new one.",
    lockedMinutes_one: 'Too many wrong codes. Wait a minute, then get a new one.',
    lockedMinutes_other: 'Too many wrong codes. Wait {{count}} minutes, then get a new one.',
    lockedHours: 'Too many wrong codes. Wait {{hours}} hours, then get a new one.',
    resend: 'Send a new code',
    resendIn: 'No email? Check spam, or resend in {{seconds}}\u00a0s.',
    resent: 'We sent you a new code.',
  },
  damaged: {
    title: 'Your diary is damaged',
    message:
      "Mesura can't open it, and has deleted nothing. Export what can still be read, start fresh, then import that file.",
    export: 'Export what can be read',
    exportedAll: 'All your records could be read.',
    exportedPart: "Some data couldn't be read: {{names}}. The export has the rest.",
    profile: 'Your profile',
    unreadable:
      'Nothing in it could be read. After starting fresh, you can import an earlier export.',
    startFresh: 'Start fresh',
    confirmTitle: 'Erase the damaged diary?',
    confirmMessage: "Anything you haven't exported will be lost. This can't be undone.",
    confirm: 'Erase and start fresh',
  },
  merge: {
    title: 'Merge your two diaries?',
    message:
      "This account already has a diary on this phone. Add what you logged as a guest to it? The account's goals and settings stay as they are.",
    declineNote:
      'If you keep them apart, nothing is lost. The guest diary opens when you sign out and continue without an account.',
    confirm: 'Merge diaries',
    decline: 'Keep them apart',
    done: 'Your diaries are merged.',
    failed: "Couldn't merge the diaries. Nothing was lost. Please try again.",
  },
  guestDiary: {
    title: 'Open the other guest diary',
    detail: 'This one stays on the phone, and you can switch back here.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out of Mesura?',
    message: 'Your plan and support chat return when you sign in again.',
    lock: {
      title: 'Sign out and lock my diary',
      detail: 'It stays on this phone and opens again when you sign in. Reminders pause.',
      done: "You're signed out, and your diary is locked.",
    },
    keep: {
      title: 'Keep using it without an account',
      detail: 'Your diary stays open to anyone who uses this phone.',
      done: "You're signed out. Your diary stays open.",
    },
  },
  deletion: {
    title: 'Delete account and data',
    confirm: 'Delete forever',
    wipeFailed: "Couldn't erase the data on this phone. Please try again.",
    footnote:
      "Want a copy? Export your data from Settings first. Anything already synced to your phone's health app stays there.",
    subscription: {
      title: "Deleting doesn't cancel a subscription",
      message:
        "If you pay for Pro, cancel it in your phone's app store, or you'll keep being charged.",
      manage: 'Manage subscription',
    },
    account: {
      title: 'Delete everything',
      description:
        'Deletes your account and support chat from our server, then erases your diary, settings and reminders from this phone. If you used free scans or coach messages today, a scrambled code of your email or Apple ID keeps that count until the day ends.',
      guestDescription:
        'Deletes your guest record and support chat from our server, then erases your diary, settings and reminders from this phone. To delete an email or Apple account, sign in to it first.',
      label: 'Delete account',
      confirmTitle: 'Delete your account?',
      confirmMessage:
        'Your account and your diary will be gone for good. Any subscription continues until you cancel it.',
      offline: 'Nothing was deleted. Connect and try again.',
      unconfirmed: "We couldn't confirm the deletion",
      sessionEnded: 'Your session has ended. Sign in again to delete your account.',
      done: 'Your account and data have been deleted.',
      guestDone: 'Your data has been deleted.',
    },
    phone: {
      title: 'Only this phone',
      description:
        'Erases your diary, settings and reminders from this phone and signs you out. Your account stays. Works offline.',
      guestDescription:
        'Erases your diary, settings and reminders from this phone. Messages you sent to support stay on our server. Works offline.',
      label: 'Delete data',
      confirmTitle: 'Delete the data on this phone?',
      confirmMessage: "Your meals, weights and fasts exist only here. This can't be undone.",
      done: 'The data on this phone has been deleted.',
    },
  },
};
