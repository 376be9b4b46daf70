export const drop = {
  collect: 'Coletar',
  backToMap: 'Voltar ao mapa',
  playWithoutAr: 'Jogar sem RA',
  cameraMessage: 'A câmera mostra este drop na rua, bem na sua frente.',
  storageFailed:
    'Não foi possível salvar este drop no celular. Libere espaço e tente de novo.',
  coinsAdded_zero: '{{count, number}} moedas entraram no saldo',
  coinsAdded_one: '{{count, number}} moeda entrou no saldo',
  coinsAdded_many: '{{count, number}} de moedas entraram no saldo',
  coinsAdded_other: '{{count, number}} moedas entraram no saldo',
  preview: { badge: 'Prévia', close: 'Fechar prévia' },
  download: {
    title: 'Baixando o modelo 3D',
    message: 'Você baixa uma vez e ele fica no celular.',
    progress: '{{percent}} de {{size}}',
    failedTitle: 'O download não terminou',
    failedMessage:
      'Tente de novo ou jogue com o modelo padrão, pelas mesmas moedas.',
    skip: 'Usar o modelo padrão',
  },
  hint: {
    findingSurface: {
      title: 'Procurando uma superfície…',
      message: 'Aponte para o chão e mova o celular devagar.',
    },
    outOfView: {
      title: 'Olhe ao redor',
      message: 'Está pertinho. Gire até aparecer na tela.',
    },
    collectible: { title: 'Achou!', message: 'Toque no objeto para coletar.' },
    collectibleWithoutAr: {
      title: 'Toque para coletar',
      message: 'Sem RA você ganha as mesmas moedas.',
    },
    showcase: {
      title: 'Ande ao redor',
      message: 'Mantenha o objeto na tela até o tempo acabar.',
    },
    showcaseWithoutAr: {
      title: 'Observe com calma',
      message: 'Sem RA você ganha as mesmas moedas.',
    },
  },
  showcase: { label: 'Tempo de observação', remaining: '{{seconds}} s' },
  quiz: {
    step: 'Pergunta {{current}} de {{total}}',
    option: 'Imagem {{number}}',
    hearts: '{{value}} de {{max}} corações',
    stars: '{{value}} de {{max}} estrelas',
    notRated: 'Escolha sua nota',
    sliderLabel: 'Sua resposta',
    submit: 'Enviar respostas',
    noQuestions: 'Este quiz ainda não tem perguntas',
    needsConnection:
      'O quiz precisa de conexão. Suas respostas ficam aqui até ela voltar.',
    failed: 'Suas respostas continuam aqui',
    leave: {
      title: 'Sair do quiz?',
      message:
        'Suas respostas serão descartadas. Você pode recomeçar enquanto estiver por perto.',
      confirm: 'Sair',
      cancel: 'Continuar jogando',
    },
  },
  moment: {
    cameraMessage: 'A câmera tira a foto que você vai compartilhar.',
    hint_zero:
      'Compartilhe este momento e ganhe {{count, number}} moedas a cada amigo que entrar.',
    hint_one:
      'Compartilhe este momento e ganhe {{count, number}} moeda a cada amigo que entrar.',
    hint_many:
      'Compartilhe este momento e ganhe {{count, number}} de moedas a cada amigo que entrar.',
    hint_other:
      'Compartilhe este momento e ganhe {{count, number}} moedas a cada amigo que entrar.',
    capture: 'Tirar foto',
    switchCamera: 'Trocar de câmera',
    captureFailed: 'A foto não saiu. Tente de novo.',
    noCameraTitle: 'A câmera não abriu',
    noCameraMessage: 'Você ainda pode convidar amigos com um cartão-postal.',
    usePostcard: 'Compartilhar um cartão-postal',
    photoLabel: 'Sua foto',
    qrLabel: 'QR code do convite',
    invitationTitle: 'Venha caçar no Perambo',
    invitationHint: 'Escaneie ou digite o código',
    invitationFailed:
      'Não foi possível buscar seu convite. Verifique a conexão.',
    retake: 'Refazer',
    copyLink: 'Copiar link',
    linkCopied: 'Link copiado',
    shareMessage: 'Venha caçar comigo no Perambo: {{url}}',
    shareFailed: 'Não foi possível compartilhar a foto. Tente de novo.',
    saved: 'Salva nas suas fotos',
    saveFailed: 'Não foi possível salvar a foto.',
    libraryBlocked: 'Permita que o Perambo adicione fotos e salve de novo.',
    completionFailed: 'Compartilhado, mas ainda não concluído',
  },
  result: {
    coins_zero: '+{{count, number}} moedas',
    coins_one: '+{{count, number}} moeda',
    coins_many: '+{{count, number}} de moedas',
    coins_other: '+{{count, number}} moedas',
    noCoins: 'Sem moedas desta vez',
    collectible: 'Você coletou: {{title}}',
    showcase: 'Você explorou: {{title}}',
    quiz: 'Você concluiu: {{title}}',
    partialQuiz:
      'Suas respostas valeram {{coins, number}} de {{total, number}}',
    momentHeadline: 'Momento compartilhado',
    moment_zero: 'Você ganha {{count, number}} moedas a cada amigo que entrar.',
    moment_one: 'Você ganha {{count, number}} moeda a cada amigo que entrar.',
    moment_many:
      'Você ganha {{count, number}} de moedas a cada amigo que entrar.',
    moment_other:
      'Você ganha {{count, number}} moedas a cada amigo que entrar.',
    queued:
      'Salvo no seu celular. Conecte-se em até 24 horas para receber as moedas.',
    previewed: 'Isto é uma prévia. Nenhuma moeda foi ganha.',
  },
  nextPrize: {
    missing_zero: 'Faltam {{count, number}} moedas para {{title}}',
    missing_one: 'Falta {{count, number}} moeda para {{title}}',
    missing_many: 'Faltam {{count, number}} de moedas para {{title}}',
    missing_other: 'Faltam {{count, number}} moedas para {{title}}',
    affordable: 'Você já tem moedas para {{title}}',
  },
  rejected: {
    title: 'Não foi possível verificar este drop',
    out_of_range:
      'Sua posição estava fora do alcance. Você pode jogar de novo.',
    completion_time_invalid:
      'Ele chegou mais de 24 horas depois ou fora das datas da caçada.',
  },
  alreadyCompleted: {
    title: 'Você já concluiu este drop',
    message: 'As moedas entraram na primeira vez.',
  },
};
