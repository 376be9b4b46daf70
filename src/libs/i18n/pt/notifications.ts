export const notifications = {
  channelName: 'Caçadas e prêmios',
  friendJoined: {
    title: 'Um amigo entrou',
    body: 'Seu convite rendeu moedas em {{campaign}}.',
  },
  fulfilled: {
    title: 'Prêmio entregue',
    body: 'Você retirou: {{prize}}. Aproveite!',
  },
  refunded: {
    title: 'Suas moedas voltaram',
    body: 'Seu código de {{prize}} não vale mais, então devolvemos as moedas.',
  },
  campaignStart: {
    title: '{{campaign}} começou',
    body: 'Os drops estão no ar. Abra o mapa e comece a caçada.',
  },
  prizeExpiry: {
    dayTitle: 'Seu prêmio expira em 24 horas',
    hourTitle: 'Seu prêmio expira em 1 hora',
    body: 'Mostre seu código no balcão de prêmios para retirar: {{prize}}.',
  },
};
