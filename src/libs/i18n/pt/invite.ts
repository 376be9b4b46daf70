export const invite = {
  title: 'Convidar amigos',
  offer: '{{coins}} moedas por amigo',
  offerDetail:
    'Ganhe sempre que alguém novo entrar em {{campaign}} com o seu convite.',
  qrLabel: 'QR code do seu convite',
  codeHint: 'Seus amigos podem ler o QR ou digitar este código',
  copyLink: 'Copiar link',
  linkCopied: 'Link copiado',
  share: 'Compartilhar convite',
  shareMessage:
    'Vem comigo em {{campaign}}! Encontre drops, junte moedas e ganhe prêmios de verdade: {{url}}',
  noFriendsJoined: 'Nenhum amigo entrou ainda',
  friendsJoined_zero: '{{count, number}} amigos entraram',
  friendsJoined_one: '{{count, number}} amigo entrou',
  friendsJoined_many: '{{count, number}} de amigos entraram',
  friendsJoined_other: '{{count, number}} amigos entraram',
};
