export const desk = {
  title: 'Prize desk',
  hint: 'Point at the fan’s prize code',
  nextHint: 'Ready for the next code',
  checking: 'Checking the code…',
  typeCode: 'Type a code',
  codeLabel: 'Prize code',
  codeHint: 'The 8 characters under the fan’s QR code',
  submit: 'Hand over prize',
  next: 'Next fan',
  undoCountdown: 'Undo handover · {{time}}',
  deletedAccount: 'a deleted account',
  laterScan: {
    sameCode: 'Same code scanned again. Give the prize only once.',
    notACode: 'That QR code isn’t a prize code. Below is the previous result.',
  },
  otherCampaign: 'This prize is from another campaign: {{name}}',
  flagged: {
    title: 'Flagged player',
    message: 'Their play looked unusual. If in doubt, ask the organizer.',
  },
  handedOver: { title: 'Handed over' },
  undone: {
    title: 'Handover undone',
    message: 'Don’t give the prize. The fan can use this code again.',
  },
  alreadyUsed: {
    title: 'Already used',
    message: 'Given by {{name}} on {{dateTime}}',
  },
  expired: {
    title: 'Code expired',
    message: 'Don’t give the prize. The fan gets their coins back.',
  },
  unknown: {
    title: 'Unknown code',
    message: 'It’s mistyped, or it isn’t a prize from your campaign.',
  },
  rateLimited: {
    title: 'Too many attempts',
    message: 'Wait up to five minutes, then retry.',
  },
  noConnection: {
    title: 'No connection',
    message: 'Hold on to the prize and retry. The fan won’t lose it.',
  },
  failed: {
    title: 'Couldn’t check',
    message:
      'Something went wrong on our side. Hold on to the prize and retry.',
  },
  noAccess: {
    title: 'You’re no longer on a prize desk',
    message:
      'The organizer removed your access, or the campaign’s prizes have closed. Ask for a new invitation if you still need one.',
  },
};
