export const scan = {
  title: 'Ler QR code',
  hint: 'Aponte para o QR code da campanha',
  opening: 'Verificando o código…',
  torch: 'Lanterna',
  enterCode: 'Digitar um código',
  codeLabel: 'Código da campanha ou do convite',
  codeHint: 'Ele fica abaixo do QR code, no cartaz ou no convite.',
  unknownCode: 'Não é um código de campanha',
  camera: {
    requestTitle: 'Use sua câmera',
    blockedTitle: 'O acesso à câmera está desativado',
    scanReason: 'O Perambo precisa da câmera para ler QR codes.',
    allow: 'Permitir câmera',
    failedTitle: 'A câmera não iniciou',
    failedMessage:
      'Outro app pode estar usando a câmera. Tente de novo ou digite o código.',
  },
};
