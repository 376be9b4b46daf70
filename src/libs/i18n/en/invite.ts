export const invite = {
  title: 'Invite friends',
  offer: '{{coins}} coins per friend',
  offerDetail:
    'Earn them each time someone new joins {{campaign}} with your invitation.',
  qrLabel: 'QR code of your invitation',
  codeHint: 'Friends can scan the QR or type this code',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',
  share: 'Share invitation',
  shareMessage:
    'Join me in {{campaign}}! Find drops, collect coins and win real prizes: {{url}}',
  noFriendsJoined: 'No friends have joined yet',
  friendsJoined_one: '{{count, number}} friend joined',
  friendsJoined_other: '{{count, number}} friends joined',
};
