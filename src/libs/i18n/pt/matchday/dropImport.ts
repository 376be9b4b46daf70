export const dropImport = {
  open: 'Importar',
  export: 'Exportar CSV',
  title: 'Importar drops',
  introTitle: 'Adicione vários drops de uma vez',
  introMessage: 'Você confere tudo no mapa antes de salvar.',
  spreadsheetTitle: 'Planilha salva como CSV',
  spreadsheetMessage:
    'Um drop por linha, com um cabeçalho como o do exemplo abaixo. As colunas Tipo, Moedas e Raio são opcionais.',
  mapFileTitle: 'GPX, KML, KMZ ou GeoJSON',
  mapFileMessage:
    'Do Google My Maps, do Google Earth ou de um app de GPS. Cada ponto vira um drop.',
  sampleTitle: 'Portão norte',
  defaults:
    'Por padrão, cada drop é um colecionável de 10 moedas com raio de 40 m.',
  limits: 'Até 5 MB e 5.000 linhas.',
  pick: 'Escolher arquivo',
  pickAnother: 'Escolher outro arquivo',
  reading: 'Lendo {{name}}…',
  tooLarge: 'Este arquivo tem mais de {{size}}. Divida-o e importe cada parte.',
  unreadable:
    'Não foi possível abrir o arquivo. Salve-o neste celular e escolha-o de novo.',
  empty: 'Este arquivo não tem linhas nem pontos.',
  map: 'Mapa dos drops do arquivo',
  noErrors: 'Nenhum erro encontrado',
  errorsSkipped: 'Linhas com erro ficam de fora',
  rows: 'Linhas',
  invalidRows: 'Com erro ({{total, number}})',
  validRows: 'Prontas ({{total, number}})',
  row: 'Linha {{number}}',
  untitled: 'Sem título',
  field: {
    title: 'Título',
    lat: 'Latitude',
    lng: 'Longitude',
    kind: 'Tipo',
    coins: 'Moedas',
    radiusM: 'Raio',
  },
  quizNotice:
    'Quizzes importados ficam pausados até você adicionar as perguntas.',
  confirm_zero: 'Importar {{count, number}} drops',
  confirm_one: 'Importar {{count, number}} drop',
  confirm_many: 'Importar {{count, number}} drops',
  confirm_other: 'Importar {{count, number}} drops',
  unconfirmed:
    'Não foi possível confirmar a importação. Tente de novo: nenhum drop será duplicado.',
  imported_zero: 'Nenhum drop importado',
  imported_one: '{{count, number}} drop importado',
  imported_many: '{{count, number}} drops importados',
  imported_other: '{{count, number}} drops importados',
  importedMessage: 'Toque em qualquer um na lista para editar.',
  skipped_zero: 'Nenhuma linha ficou de fora.',
  skipped_one:
    '{{count, number}} linha com erro ficou de fora. Corrija-a em um novo arquivo e importe só ela.',
  skipped_many:
    '{{count, number}} linhas com erro ficaram de fora. Corrija-as em um novo arquivo e importe só elas.',
  skipped_other:
    '{{count, number}} linhas com erro ficaram de fora. Corrija-as em um novo arquivo e importe só elas.',
};
