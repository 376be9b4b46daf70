export const team = {
  emptyTitle: 'Staff your prize desks',
  explanation:
    'Desk staff hand over this campaign’s prizes from their own phones. They can’t see or change anything else.',
  invite: 'Invite desk staff',
  inviteAnother: 'Invite another person',
  qrLabel: 'QR code of the staff invitation',
  linkHint:
    'For one person, within 48 hours. Have them scan it or send the link now: it isn’t shown again.',
  sendLink: 'Send link',
  shareMessage: 'Join the prize desk of {{name}} on Perambo: {{url}}',
  members: 'Desk staff',
  invitations: 'Open invitations',
  fulfilments_one: '{{count, number}} prize handed over',
  fulfilments_other: '{{count, number}} prizes handed over',
  invitationName: 'Created {{dateTime}}',
  expiry: 'Expires {{dateTime}}',
  revokeLabel: 'Revoke: {{name}}',
  revoke: {
    member: {
      title: 'Revoke {{name}}’s access?',
      message:
        'They can no longer hand over prizes. Their past handovers stay on record.',
    },
    invitation: {
      title: 'Revoke this invitation?',
      message: 'Its link and QR code stop working.',
    },
    confirm: 'Revoke',
  },
};

export const invitation = {
  title: 'You’re invited to a prize desk',
  message:
    '{{organizerName}} wants your help handing over the prizes of {{campaignName}}.',
  task: 'Scan each fan’s code to see which prize to give',
  visibility: 'The organizer sees your name, email and handovers',
  account: 'You’re joining as {{email}}',
  accept: 'Accept invitation',
  acceptedTitle: 'You’re on the team',
  acceptedMessage:
    'You can now hand over the prizes of {{name}}. The desk is always in Discover and in Account.',
  openDesk: 'Open prize desk',
  invalidTitle: 'This invitation no longer works',
  invalidMessage:
    'It has expired, was revoked or was used by someone else. Ask the organizer for a new one.',
};
