export const poster = {
  title: 'Poster and link',
  qrLabel: 'QR code of {{name}}',
  codeHint: 'Fans scan the QR code, or type this code in the app',
  contents:
    'The poster is an A4 PDF with the name, the prizes and both codes, ready to print.',
  share: 'Share poster',
};

export const report = {
  title: 'Sponsor report',
  headerTitle: 'Sponsor report',
  contents:
    'Every figure of the overview, with no personal data. The PDF has charts; the CSV opens in a spreadsheet.',
  format: 'Format',
  share: 'Share report',
  coins: {
    title: 'Coins',
    earnedFromDrops: 'Earned at drops',
    earnedFromReferrals: 'Earned by inviting',
    spent: 'Spent on prizes',
    refunded: 'Refunded',
    balance: 'Held by players',
  },
};
