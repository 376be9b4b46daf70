export const desk = {
  title: 'Balcão de prêmios',
  hint: 'Aponte para o código do prêmio',
  nextHint: 'Leia o próximo código',
  checking: 'Verificando o código…',
  typeCode: 'Digitar código',
  codeLabel: 'Código do prêmio',
  codeHint: 'Os 8 caracteres abaixo do QR code do fã',
  submit: 'Entregar prêmio',
  next: 'Próximo fã',
  undoCountdown: 'Desfazer entrega · {{time}}',
  deletedAccount: 'uma conta excluída',
  laterScan: {
    sameCode: 'O mesmo código foi lido de novo. Entregue o prêmio só uma vez.',
    notACode:
      'Esse QR code não é de um prêmio. Abaixo está o resultado anterior.',
  },
  otherCampaign: 'Este prêmio é de outra campanha: {{name}}',
  flagged: {
    title: 'Jogador sinalizado',
    message: 'Notamos atividade incomum. Na dúvida, fale com o organizador.',
  },
  handedOver: { title: 'Entregue' },
  undone: {
    title: 'Entrega desfeita',
    message: 'Não entregue o prêmio. O fã pode usar este código de novo.',
  },
  alreadyUsed: {
    title: 'Já utilizado',
    message: 'Entregue por {{name}} em {{dateTime}}',
  },
  expired: {
    title: 'Código expirado',
    message: 'Não entregue o prêmio. O fã recebe as moedas de volta.',
  },
  unknown: {
    title: 'Código desconhecido',
    message: 'Foi digitado errado ou não é um prêmio da sua campanha.',
  },
  rateLimited: {
    title: 'Muitas tentativas',
    message: 'Espere até cinco minutos e tente de novo.',
  },
  noConnection: {
    title: 'Sem conexão',
    message: 'Não entregue ainda. Tente de novo: o fã não perde o prêmio.',
  },
  failed: {
    title: 'Falha ao verificar',
    message:
      'Algo deu errado do nosso lado. Não entregue ainda e tente de novo.',
  },
  noAccess: {
    title: 'Você não tem mais acesso ao balcão',
    message:
      'O organizador removeu seu acesso ou o prazo de retirada dos prêmios terminou. Peça um novo convite se ainda precisar.',
  },
};
