export const notifications = {
  channelName: 'Hunts and prizes',
  friendJoined: {
    title: 'A friend joined',
    body: 'Your invitation earned you coins in {{campaign}}.',
  },
  fulfilled: {
    title: 'Prize handed over',
    body: '{{prize}} is yours. Enjoy!',
  },
  refunded: {
    title: 'Your coins are back',
    body: 'Your code for {{prize}} is no longer valid, so we refunded its coins.',
  },
  campaignStart: {
    title: '{{campaign}} has started',
    body: 'The drops are live. Open the map and start hunting.',
  },
  prizeExpiry: {
    dayTitle: 'Your prize expires in 24 hours',
    hourTitle: 'Your prize expires in 1 hour',
    body: 'Show your code at the prize desk to pick up {{prize}}.',
  },
};
