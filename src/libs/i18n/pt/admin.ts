export const admin = {
  title: 'Solicitações',
  pendingNotice: 'Há solicitações de organizador aguardando decisão.',
  review: 'Analisar solicitações',
  appliedOn: 'Enviada em {{date}}',
  status: {
    pending: 'Pendentes',
    approved: 'Aprovadas',
    rejected: 'Recusadas',
    revoked: 'Revogadas',
  },
  empty: {
    pending: 'Tudo em dia',
    approved: 'Nenhuma solicitação aprovada',
    rejected: 'Nenhuma solicitação recusada',
    revoked: 'Nenhum acesso revogado',
    message:
      'Os jogadores fazem a solicitação na aba Conta, e ela aparece em Pendentes.',
  },
  approve: {
    label: 'Aprovar',
    title: 'Aprovar {{name}}?',
    message: '{{email}} poderá criar e publicar campanhas.',
    done: 'Solicitação de {{name}} aprovada',
  },
  reject: {
    label: 'Recusar',
    title: 'Recusar {{name}}?',
    message: '{{email}} continua jogando e pode solicitar de novo.',
    done: 'Solicitação de {{name}} recusada',
  },
  revoke: {
    label: 'Revogar',
    title: 'Revogar {{name}}?',
    message:
      '{{email}} perde na hora o acesso às campanhas. As que estão no ar continuam até um administrador encerrá-las.',
    done: 'Acesso de {{name}} revogado',
  },
};
