export const organizer = {
  dropCount_zero: '{{count, number}} drops',
  dropCount_one: '{{count, number}} drop',
  dropCount_many: '{{count, number}} de drops',
  dropCount_other: '{{count, number}} drops',
  rewardCount_zero: '{{count, number}} prêmios',
  rewardCount_one: '{{count, number}} prêmio',
  rewardCount_many: '{{count, number}} de prêmios',
  rewardCount_other: '{{count, number}} prêmios',
  scanPrizeCode: 'Ler código de prêmio',
  organizerType: {
    label: 'Tipo de organizador',
    brand: 'Marca',
    federation: 'Federação',
    venue: 'Espaço',
  },
  phase: {
    draft: 'Rascunho',
    upcoming: 'Começa em {{date}}',
    live: 'No ar até {{date}}',
    ended: 'Encerrada em {{date}}',
    demo: 'Demonstração',
  },
  application: {
    title: 'Seja um organizador',
    heading: 'Leve seus fãs para a rua',
    benefitDrops: 'Espalhe drops por uma cidade, estádio ou espaço',
    benefitRewards: 'Ofereça prêmios de verdade e entregue com um QR code',
    benefitReport:
      'Veja o que os fãs acharam, com relatório para patrocinadores',
    organizationName: 'Nome da organização',
    organizationHint: 'Um administrador analisa cada solicitação.',
    send: 'Enviar solicitação',
    sendAgain: 'Solicitar de novo',
    pending: {
      title: 'Solicitação enviada',
      message:
        'Um administrador está analisando {{name}}. A aba Organizar aparece assim que sair a aprovação.',
    },
    approved: {
      title: 'Você já pode organizar',
      message: 'Crie sua primeira campanha na aba Organizar.',
      action: 'Ver minhas campanhas',
    },
    rejected: {
      title: 'Sua solicitação não foi aprovada',
      message: 'Confira os dados abaixo. Você pode solicitar de novo.',
    },
    revoked: {
      title: 'Seu acesso de organizador foi removido',
      message: 'Solicite de novo para gerenciar campanhas.',
    },
  },
  console: {
    title: 'Campanhas',
    newCampaign: 'Nova campanha',
    openDesk: 'Balcão',
    filter: {
      all: 'Todas',
      live: 'No ar',
      draft: 'Rascunhos',
      ended: 'Encerradas',
    },
    empty: {
      all: {
        title: 'Crie sua primeira campanha',
        message:
          'Escolha uma área, espalhe alguns drops e adicione um prêmio. Ninguém vê nada até você publicar.',
      },
      live: {
        title: 'Nada no ar',
        message: 'Publique um rascunho e os fãs já podem entrar.',
      },
      draft: {
        title: 'Nenhum rascunho',
        message: 'Comece uma campanha nova ou duplique uma anterior.',
      },
      ended: {
        title: 'Nenhuma campanha encerrada',
        message: 'As campanhas que terminam ficam aqui com seus resultados.',
      },
    },
  },
  section: {
    overview: 'Resumo',
    checklist: 'Checklist',
    drops: 'Drops',
    rewards: 'Prêmios',
    team: 'Equipe',
  },
  checklist: {
    ready: 'Pronta para publicar',
    notReady: 'Falta pouco',
    progress:
      'Feito: {{doneCount}} de {{total}}. Os jogadores não veem rascunhos.',
    dates: {
      title: 'Defina as datas',
      missing: 'Obrigatório: o término já passou',
    },
    drops: { title: 'Coloque um drop', missing: 'Obrigatório: um drop ativo' },
    rewards: {
      title: 'Adicione um prêmio',
      missing: 'Recomendado: algo para o fã resgatar',
    },
    pickup: {
      title: 'Diga onde retirar os prêmios',
      missing: 'Recomendado: aparece em cada resgate',
      done: 'Aparece em cada resgate',
    },
  },
  publish: {
    label: 'Publicar',
    title: 'Publicar esta campanha?',
    message:
      'Qualquer pessoa com o link poderá entrar. Depois disso, o código {{slug}} não muda mais.',
    confirm: 'Publicar agora',
    done: 'Publicada. Compartilhe o QR code para chamar os fãs.',
  },
  end: {
    label: 'Encerrar campanha',
    title: 'Encerrar esta campanha agora?',
    message:
      'O jogo acaba para todos e não pode recomeçar. Os jogadores têm mais 7 dias para resgatar prêmios.',
    confirm: 'Encerrar agora',
    done: 'Campanha encerrada',
  },
  duplicate: {
    label: 'Duplicar campanha',
    title: 'Duplicar esta campanha?',
    message:
      'Você recebe um novo rascunho com os mesmos drops e prêmios. Datas passadas avançam em semanas inteiras.',
    confirm: 'Duplicar',
    done: 'Esta é a cópia. Confira o nome e as datas.',
  },
  delete: {
    label: 'Excluir rascunho',
    title: 'Excluir este rascunho?',
    message:
      'Os drops e prêmios dele também são excluídos. Não dá para desfazer.',
    confirm: 'Excluir',
    done: 'Rascunho excluído',
  },
  share: {
    title: 'Compartilhar QR e link',
    qrCode: 'QR code de {{name}}',
    hint: 'Os fãs leem o QR code ou digitam este código no Perambo.',
    draft: 'O link passa a funcionar quando você publicar.',
    send: 'Compartilhar link',
    copy: 'Copiar link',
    copied: 'Link copiado',
    message: 'Participe de {{name}} no Perambo: {{url}}',
  },
  drops: {
    add: 'Adicionar drop',
    map: 'Mapa dos drops',
    pin: 'Marcador: {{title}}',
    search: 'Buscar drops',
    noMatch: 'Nenhum drop tem esse título.',
    found: 'Encontrado {{total, number}}×',
    pause: 'Pausar {{title}}',
    resume: 'Retomar {{title}}',
    paused: 'Pausado',
    needsQuestions: 'Faltam perguntas',
    emptyTitle: 'Nenhum drop ainda',
    emptyMessage:
      'Coloque colecionáveis, quizzes, vitrines e momentos um a um, ou importe um arquivo de posições.',
  },
  rewards: {
    add: 'Adicionar prêmio',
    emptyTitle: 'Nenhum prêmio ainda',
    emptyMessage: 'Dê aos fãs algo de verdade para trocar pelas moedas.',
  },
  stock: {
    label: 'Estoque restante',
    remaining:
      '{{remaining, number}} de {{stock, number}} em estoque · Resgates:\u00a0{{claimed, number}}',
    expired: 'Expirado · Resgates:\u00a0{{claimed, number}}',
    symbolic: 'Simbólico, não pode ser resgatado',
  },
};
