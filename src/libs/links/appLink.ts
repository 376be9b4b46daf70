/** A destination that a URL, QR code or notification names. */
export type AppLink =
  | { type: 'campaign'; slug: string; referralToken?: string }
  | { type: 'staffInvitation'; token: string }
  | { type: 'signIn'; token: string };

/** A link that needs a session. A sign-in link is a credential and is never stored. */
export type DestinationLink = Exclude<AppLink, { type: 'signIn' }>;
