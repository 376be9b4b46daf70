export const join = {
  join: 'Participar',
  openMap: 'Abrir mapa',
  seePrizes: 'Ver prêmios',
  backToDiscover: 'Voltar para Descobrir',
  prizes: 'Prêmios',
  area: 'Raio de {{distance}}',
  namedArea: '{{name}} · raio de {{distance}}',
  areaMap: 'Mapa da área da campanha',
  demoArea: 'A poucos passos de você',
  demoDates: 'Jogue quando quiser',
  totalCoins_zero: 'Nenhuma moeda em jogo',
  totalCoins_one: 'Até {{count, number}} moeda',
  totalCoins_many: 'Até {{count, number}} de moedas',
  totalCoins_other: 'Até {{count, number}} moedas',
  invited: 'Você recebeu um convite para esta caçada.',
  alreadyJoined: 'Você já participa desta caçada.',
  upcoming: 'Começa em {{dateTime}}. Entre agora e já fique a postos.',
  draft: 'Só você vê este rascunho. Publique para receber jogadores.',
  ended: 'Esta campanha terminou',
  notFoundTitle: 'Não encontramos esta campanha',
  notFoundMessage:
    'Confira o código no cartaz. Talvez a campanha ainda não esteja aberta.',
  scanAnother: 'Ler outro código',
  rules: 'Regulamento',
  rulesAcceptance: 'Ao participar, você aceita o regulamento.',
  rulesOrganizer:
    '{{organizer}} promove esta campanha e responde pelos prêmios. Ela vai de {{start}} a {{end}}, e os prêmios podem ser resgatados até {{prizesClose}}, enquanto durar o estoque.',
  rulesNoPurchase:
    'Não é preciso comprar nada. As moedas não têm valor em dinheiro e só valem nesta campanha.',
  rulesSponsors:
    'A Apple e o Google não patrocinam esta campanha nem têm qualquer envolvimento com ela.',
  demoLocation: {
    needed:
      'A demo espalha seis drops ao seu redor, por isso precisa da sua localização.',
    approximate:
      'Ative a localização precisa para os drops ficarem perto de você.',
    disabled:
      'A localização do celular está desligada. Ligue para jogar a demo.',
    allow: 'Permitir localização',
    locating: 'Procurando você…',
  },
};
