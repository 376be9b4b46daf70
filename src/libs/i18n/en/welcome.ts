export const welcome = {
  language: 'Language',
  tagline:
    'Walk to hidden drops, open them in AR and trade your coins for real prizes.',
  continueWith: {
    email: 'Continue with email',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
  },
  legalNotice:
    'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
  pendingLink: {
    campaign: 'Your hunt is waiting. Sign in to open it.',
    staffInvitation: 'Sign in to accept your prize desk invitation.',
  },
  email: {
    title: 'What’s your email?',
    message:
      'We’ll send you a link and a code. New here? That creates your account too.',
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter an address like you@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message:
      'We sent a message to {{email}}. Tap its link, or type its code here.',
    label: 'Sign-in code',
    hint: 'Valid for 15 minutes. Can’t find it? Look in your spam folder.',
    submit: 'Sign in',
    resend: 'Resend email',
    resendIn: 'Resend in {{seconds}} s',
    resent: 'We sent a new code',
  },
  link: {
    verifying: 'Signing you in…',
    failedTitle: 'Couldn’t sign you in',
    expiredTitle: 'This link has expired',
    expiredMessage: 'A sign-in link works once, for 15 minutes.',
    requestNew: 'Get a new link',
    switchTitle: 'You’re already signed in',
    switchMessage:
      'This phone uses {{email}}. The link may belong to another account, so only switch if you asked for it.',
    stay: 'Stay signed in',
    switch: 'Switch account',
  },
  permissions: {
    title: 'Get ready to hunt',
    message:
      'Your phone will ask for these next. You can change them at any time.',
    location: {
      title: 'Location',
      reason: 'To guide you to drops, only while the app is open',
    },
    camera: {
      title: 'Camera',
      reason: 'To scan QR codes and see drops in AR',
    },
    notifications: {
      title: 'Notifications',
      reason: 'To remind you before a prize expires',
    },
    skip: 'Not now',
  },
};
