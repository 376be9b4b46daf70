export const poster = {
  title: 'Cartaz e link',
  qrLabel: 'QR code de {{name}}',
  codeHint: 'Os fãs leem o QR code ou digitam este código no app',
  contents:
    'O cartaz é um PDF A4 com o nome, os prêmios e os dois códigos, pronto para imprimir.',
  share: 'Compartilhar cartaz',
};

export const report = {
  title: 'Relatório do patrocinador',
  headerTitle: 'Relatório',
  contents:
    'Todos os números do resumo, sem dados pessoais. O PDF tem gráficos; o CSV abre em uma planilha.',
  format: 'Formato',
  share: 'Compartilhar relatório',
  coins: {
    title: 'Moedas',
    earnedFromDrops: 'Ganhas em drops',
    earnedFromReferrals: 'Ganhas com convites',
    spent: 'Gastas em prêmios',
    refunded: 'Devolvidas',
    balance: 'Com os jogadores',
  },
};
