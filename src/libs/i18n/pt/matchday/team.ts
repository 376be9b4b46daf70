export const team = {
  emptyTitle: 'Monte a equipe dos balcões',
  explanation:
    'A equipe entrega os prêmios desta campanha pelo próprio celular, sem ver nem alterar mais nada.',
  invite: 'Convidar para a equipe',
  inviteAnother: 'Convidar outra pessoa',
  qrLabel: 'QR code do convite para a equipe',
  linkHint:
    'Vale para uma pessoa, por 48 horas. Mostre o QR code ou envie o link agora: ele não aparece de novo.',
  sendLink: 'Enviar link',
  shareMessage:
    'Entre para o balcão de prêmios de {{name}} no Perambo: {{url}}',
  members: 'Equipe do balcão',
  invitations: 'Convites em aberto',
  fulfilments_zero: 'Nenhum prêmio entregue',
  fulfilments_one: '{{count, number}} prêmio entregue',
  fulfilments_many: '{{count, number}} prêmios entregues',
  fulfilments_other: '{{count, number}} prêmios entregues',
  invitationName: 'Criado em {{dateTime}}',
  expiry: 'Expira em {{dateTime}}',
  revokeLabel: 'Revogar: {{name}}',
  revoke: {
    member: {
      title: 'Revogar o acesso de {{name}}?',
      message:
        'A pessoa não poderá mais entregar prêmios. As entregas já feitas continuam registradas.',
    },
    invitation: {
      title: 'Revogar este convite?',
      message: 'O link e o QR code deixam de funcionar.',
    },
    confirm: 'Revogar',
  },
};

export const invitation = {
  title: 'Você recebeu um convite para o balcão',
  message:
    '{{organizerName}} quer sua ajuda para entregar os prêmios de {{campaignName}}.',
  task: 'Leia o código de cada fã para ver qual prêmio entregar',
  visibility: 'O organizador vê seu nome, seu e-mail e suas entregas',
  account: 'Você vai participar com a conta {{email}}',
  accept: 'Aceitar convite',
  acceptedTitle: 'Você está na equipe',
  acceptedMessage:
    'Agora você pode entregar os prêmios de {{name}}. O balcão fica sempre em Descobrir e em Conta.',
  openDesk: 'Abrir balcão de prêmios',
  invalidTitle: 'Este convite não vale mais',
  invalidMessage:
    'Ele expirou, foi revogado ou foi usado por outra pessoa. Peça um novo ao organizador.',
};
