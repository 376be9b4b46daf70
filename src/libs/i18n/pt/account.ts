export const account = {
  tabs: {
    Discover: 'Descobrir',
    Prizes: 'Prêmios',
    Organizer: 'Organizar',
    Account: 'Conta',
  },
};
