export const discover = {
  title: 'Descobrir',
  scanQr: 'Ler QR',
  tryDemo: 'Testar demo',
  yourHunts: 'Suas caçadas',
  emptyTitle: 'Nenhuma caçada ainda',
  emptyMessage:
    'Leia o QR code de um cartaz para entrar em uma caçada ou teste a demo aí onde você está.',
  dropProgress_zero: 'Nenhum drop',
  dropProgress_one: '{{completedCount, number}} de {{count, number}} drop',
  dropProgress_many: '{{completedCount, number}} de {{count, number}} de drops',
  dropProgress_other: '{{completedCount, number}} de {{count, number}} drops',
  dropsFound: 'Drops encontrados',
  phase: {
    demo: 'Demo',
    draft: 'Rascunho',
    upcoming: 'Começa em {{duration}}',
    live: 'No ar · termina em {{duration}}',
    ended: 'Encerrada · prêmios até {{date}}',
    closed: 'Encerrada',
  },
};
