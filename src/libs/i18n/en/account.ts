export const account = {
  tabs: {
    Discover: 'Discover',
    Prizes: 'Prizes',
    Organizer: 'Organizer',
    Account: 'Account',
  },
};
