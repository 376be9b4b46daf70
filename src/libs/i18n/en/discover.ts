export const discover = {
  title: 'Discover',
  scanQr: 'Scan QR',
  tryDemo: 'Try demo',
  yourHunts: 'Your hunts',
  emptyTitle: 'No hunts yet',
  emptyMessage:
    'Scan the QR code on a poster to join a hunt, or try the demo right where you are.',
  dropProgress_one: '{{completedCount, number}} of {{count, number}} drop',
  dropProgress_other: '{{completedCount, number}} of {{count, number}} drops',
  dropsFound: 'Drops found',
  phase: {
    demo: 'Demo',
    draft: 'Draft',
    upcoming: 'Starts in {{duration}}',
    live: 'Live · {{duration}} left',
    ended: 'Ended · prizes until {{date}}',
    closed: 'Ended',
  },
};
