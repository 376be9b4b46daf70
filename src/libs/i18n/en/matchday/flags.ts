export const flags = {
  title: 'Flagged players',
  explanation:
    'A flag blocks nothing by itself. The prize desk sees it when the player picks up a prize.',
  emptyTitle: 'Fair play so far',
  emptyMessage:
    'Players show up here if they move impossibly fast, or invite many people who never play.',
  unnamed: 'Unnamed player',
  pendingPrizes_one: '{{count, number}} pending prize',
  pendingPrizes_other: '{{count, number}} pending prizes',
  seconds_one: '{{count, number}} second',
  seconds_other: '{{count, number}} seconds',
  impossible_travel: {
    title: 'Moved impossibly fast',
    evidence:
      'Found two drops {{distance}} apart in {{duration}}, faster than a car even allowing for GPS error.',
  },
  referral_burst: {
    title: 'Invitees who never play',
    evidence:
      '{{inviteeCount, number}} people joined with their invite within an hour, and none of them found a drop.',
  },
  dismiss: 'Dismiss',
  dismissed: 'Flag dismissed',
  blocked: 'Blocked',
  block: {
    label: 'Block',
    title: 'Block {{name}}?',
    message:
      'They can no longer earn coins or claim prizes in this campaign, and their pending prizes go back to stock. This can’t be undone.',
    confirm: 'Block player',
  },
};
