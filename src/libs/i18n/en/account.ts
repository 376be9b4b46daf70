export const account = {
  tabs: {
    Discover: 'Discover',
    Prizes: 'Prizes',
    Organizer: 'Organizer',
    Account: 'Account',
  },
  name: {
    add: 'Add your name',
    edit: 'Edits your name',
    title: 'Your name',
    label: 'Name',
    hint: 'The prize desk sees it when you pick up a prize.',
    required: 'Enter your name',
  },
  language: 'Language',
  languageNames: {
    en: 'English',
    pt: 'Português',
  },
  lightMode: 'Light mode',
  lightModeDetail: 'Easier to read in bright sun',
  notifications: {
    title: 'Notifications',
    disabled: 'Notifications from Perambo are off on this phone.',
    allow: 'Allow notifications',
    friendJoined: {
      title: 'Friends',
      detail: 'When someone joins with your invitation',
    },
    prizeUpdates: {
      title: 'Prize updates',
      detail: 'When a prize is handed over or refunded',
    },
    reminders: {
      title: 'Reminders',
      detail: 'When a campaign starts or a prize is about to expire',
    },
    footnote:
      'Reminders arrive even when Perambo is closed. The others arrive while it’s open.',
  },
  prizeDesk: 'Prize desk',
  becomeOrganizer: 'Become an organizer',
  applicationStatus: {
    pending: 'Application under review',
    rejected: 'Application not approved',
    revoked: 'Organizer access ended',
  },
  organizerApplications: 'Organizer applications',
  exportData: 'Export my data',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your coins and prizes stay in your account. You’ll need a connection to sign in again.',
    queued_one: '{{count, number}} drop hasn’t been sent yet',
    queued_other: '{{count, number}} drops haven’t been sent yet',
    queuedMessage:
      'To get those coins, sign in again on this phone within 24 hours of collecting them.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'This can’t be undone.',
    personalData: 'Your name, email, locations and photos are erased.',
    prizes: 'You lose your coins and any prizes you haven’t picked up.',
    campaigns: 'Your campaigns pass to Perambo’s admins.',
    confirm: 'Delete forever',
    done: 'Your account was deleted',
  },
  version: 'Perambo {{version}}',
};
