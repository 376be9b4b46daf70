export const flags = {
  title: 'Jogadores sinalizados',
  explanation:
    'A sinalização não bloqueia nada sozinha. O balcão vê o aviso quando o jogador retira um prêmio.',
  emptyTitle: 'Jogo limpo até agora',
  emptyMessage:
    'Aqui aparece quem se desloca rápido demais ou convida muita gente que nunca joga.',
  unnamed: 'Jogador sem nome',
  pendingPrizes_zero: 'nenhum prêmio pendente',
  pendingPrizes_one: '{{count, number}} prêmio pendente',
  pendingPrizes_many: '{{count, number}} prêmios pendentes',
  pendingPrizes_other: '{{count, number}} prêmios pendentes',
  seconds_zero: '{{count, number}} segundos',
  seconds_one: '{{count, number}} segundo',
  seconds_many: '{{count, number}} segundos',
  seconds_other: '{{count, number}} segundos',
  impossible_travel: {
    title: 'Deslocamento impossível',
    evidence:
      'Encontrou dois drops a {{distance}} um do outro em {{duration}}, mais rápido que um carro, mesmo descontando o erro do GPS.',
  },
  referral_burst: {
    title: 'Convidados que não jogam',
    evidence:
      '{{inviteeCount, number}} pessoas entraram com o convite deste jogador em uma hora, e nenhuma encontrou um drop.',
  },
  dismiss: 'Descartar',
  dismissed: 'Sinalização descartada',
  blocked: 'Bloqueado',
  block: {
    label: 'Bloquear',
    title: 'Bloquear {{name}}?',
    message:
      'A pessoa não poderá mais ganhar moedas nem resgatar prêmios nesta campanha, e os prêmios pendentes voltam ao estoque. Não dá para desfazer.',
    confirm: 'Bloquear jogador',
  },
};
