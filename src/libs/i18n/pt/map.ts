export const map = {
  mapLabel: 'Mapa da caçada',
  listTitle: 'Drops por distância',
  showList: 'Ver lista de drops',
  showMap: 'Ver mapa',
  recenter: 'Centralizar na minha posição',
  invite: 'Convidar amigos',
  inviteMore: 'Convidar mais amigos',
  play: 'Jogar',
  seePrizes: 'Ver prêmios',
  allowLocation: 'Permitir localização',
  usePreciseLocation: 'Ativar localização precisa',
  balance: '{{coins}}. Abrir Prêmios',
  course: '{{distance}} a {{direction}}',
  arrival: '{{title}} está ao seu alcance',
  improvingMessage: 'Céu aberto ajuda. Afaste-se de paredes e coberturas.',
  cluster_zero: '{{count, number}} drops',
  cluster_one: '{{count, number}} drop',
  cluster_many: '{{count, number}} de drops',
  cluster_other: '{{count, number}} drops',
  progress: {
    label: 'Drops encontrados',
    short: '{{found}}/{{total}}',
    value: '{{found}} de {{total}}',
  },
  pin: {
    inRange: '{{title}}, {{kind}}, ao alcance',
    outOfRange: '{{title}}, {{kind}}, fora de alcance',
    done: '{{title}}, {{kind}}, concluído',
  },
  badge: { inRange: 'Ao alcance', done: 'Concluído', queued: 'Salvo' },
  next: {
    nearest: 'Mais próximo · {{kind}}',
    inRange: 'Ao alcance · {{kind}}',
    label: '{{caption}}: {{title}}, {{distance}} a {{direction}}',
  },
  kindHint: {
    collectible: 'Encontre o objeto pela câmera e toque nele.',
    quiz: 'Responda às perguntas. Acertos valem mais.',
    showcase: 'Ande ao redor do objeto por 10 segundos.',
    moment: 'Compartilhe uma foto. Você ganha a cada amigo que entrar.',
  },
  status: {
    inRange: 'Você chegou',
    outOfRange: 'Chegue a {{radius}} para jogar',
    improving: 'Melhorando a localização…',
    needsConnection: 'Este drop precisa de conexão',
    done: 'Você já concluiu este drop',
    queued: 'Salvo. As moedas estão a caminho',
    playerBlocked: 'Você não pode jogar nesta campanha',
    ended: 'Esta campanha terminou',
    upcoming: 'A caçada ainda não começou',
    mocked: 'Desative a localização simulada para jogar',
    denied: 'Permita a localização para jogar',
    blocked: 'Permita a localização para jogar',
    servicesDisabled: 'Ative a localização para jogar',
    approximate: 'Ative a localização precisa para jogar',
  },
  obstacle: {
    playerBlocked: {
      title: 'Sua conta está bloqueada aqui',
      message: 'Fale com o organizador se achar que foi um engano.',
    },
    upcoming: {
      title: 'Começa em {{duration}}',
      message: 'Os drops abrem em {{date}}. Aproveite para planejar sua rota.',
    },
    mocked: {
      title: 'Sua localização é simulada',
      message: 'Desative o app de localização fictícia para jogar.',
    },
    denied: {
      title: 'O Perambo precisa da sua localização',
      message: 'É assim que sabemos que você chegou a um drop.',
    },
    blocked: {
      title: 'O acesso à localização está desativado',
      message:
        'Permita nas configurações para sabermos quando você chega a um drop.',
    },
    servicesDisabled: {
      title: 'A localização do celular está desligada',
      message: 'Ative para ver os drops ao seu redor.',
    },
    approximate: {
      title: 'Sua localização é aproximada',
      message: 'Os drops abrem a poucos metros e pedem a localização precisa.',
    },
  },
  far: {
    title: 'O drop mais próximo está a {{distance}}',
    message: 'Vá até a área da caçada para jogar.',
    demoMessage: 'Traga os drops que faltam para onde você está.',
    showHunt: 'Mostrar a caçada',
    moveDemo: 'Trazer a demo para cá',
    movingDemo: 'Trazendo a demo…',
  },
  queue: {
    offline: 'Colecionáveis e vitrines continuam funcionando.',
    offlineCoins_zero:
      '{{count, number}} moedas entram quando a conexão voltar.',
    offlineCoins_one: '{{count, number}} moeda entra quando a conexão voltar.',
    offlineCoins_many:
      '{{count, number}} de moedas entram quando a conexão voltar.',
    offlineCoins_other:
      '{{count, number}} moedas entram quando a conexão voltar.',
    sending_zero: '{{count, number}} moedas estão salvas e a caminho.',
    sending_one: '{{count, number}} moeda está salva e a caminho.',
    sending_many: '{{count, number}} de moedas estão salvas e a caminho.',
    sending_other: '{{count, number}} moedas estão salvas e a caminho.',
    rejected: '{{title}}: {{reason}}',
    dismiss: 'Entendi',
  },
  summary: {
    allFound: {
      title: 'Você achou todos!',
      message: 'Todos os drops concluídos. Hora de gastar as moedas.',
    },
    empty: {
      title: 'Nenhum drop agora',
      message: 'O organizador pausou os drops. Volte em breve.',
    },
    ended: {
      title: 'Esta campanha terminou',
      message:
        'Você achou {{found}} de {{total}}. Resgate prêmios até {{date}}.',
    },
    closed: {
      title: 'Esta campanha terminou',
      message: 'Você achou {{found}} de {{total}}. Valeu por jogar!',
    },
  },
  safety: {
    title: 'Preste atenção ao seu redor',
    message: 'A caçada acontece no mundo real. Nenhum drop vale um risco.',
    lookUp:
      'Olhe para a frente ao andar. O celular vibra quando você chega a um drop.',
    noDriving: 'Nunca jogue dirigindo, pedalando ou atravessando a rua.',
    publicPlaces: 'Fique em locais públicos e respeite as placas e a equipe.',
    accept: 'Começar a caçada',
  },
  unavailable: {
    title: 'Você não está nesta caçada',
    message: 'Leia o QR code da campanha para participar.',
    scan: 'Ler QR',
  },
};
