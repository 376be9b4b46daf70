export const welcome = {
  language: 'Idioma',
  tagline:
    'Caminhe até drops escondidos, abra-os em RA e troque suas moedas por prêmios de verdade.',
  continueWith: {
    email: 'Continuar com e-mail',
    apple: 'Continuar com a Apple',
    google: 'Continuar com o Google',
  },
  legalNotice:
    'Ao continuar, você aceita os <terms>Termos</terms> e a <privacy>Política de Privacidade</privacy>.',
  pendingLink: {
    campaign: 'Sua caçada está esperando. Entre para abri-la.',
    staffInvitation: 'Entre para aceitar o convite do balcão de prêmios.',
  },
  email: {
    title: 'Qual é o seu e-mail?',
    message:
      'Vamos enviar um link e um código. Primeira vez? Isso já cria sua conta.',
    label: 'E-mail',
    placeholder: 'voce@exemplo.com',
    invalid: 'Digite um endereço como voce@exemplo.com',
    submit: 'Enviar código',
  },
  code: {
    title: 'Confira seu e-mail',
    message:
      'Enviamos uma mensagem para {{email}}. Toque no link ou digite o código aqui.',
    label: 'Código de acesso',
    hint: 'Vale por 15 minutos. Não encontrou? Veja a pasta de spam.',
    submit: 'Entrar',
    resend: 'Reenviar e-mail',
    resendIn: 'Reenviar em {{seconds}} s',
    resent: 'Enviamos um novo código',
  },
  link: {
    verifying: 'Entrando…',
    failedTitle: 'Não foi possível entrar',
    expiredTitle: 'Este link expirou',
    expiredMessage: 'O link de acesso funciona uma única vez, por 15 minutos.',
    requestNew: 'Pedir novo link',
    switchTitle: 'Você já está em uma conta',
    switchMessage:
      'Este celular usa {{email}}. O link pode ser de outra conta, então só troque se foi você quem o pediu.',
    stay: 'Ficar nesta conta',
    switch: 'Trocar de conta',
  },
  permissions: {
    title: 'Prepare-se para a caçada',
    message:
      'Seu celular vai pedir estas permissões. Você pode mudá-las quando quiser.',
    location: {
      title: 'Localização',
      reason: 'Para guiar você até os drops, só com o app aberto',
    },
    camera: {
      title: 'Câmera',
      reason: 'Para ler QR codes e ver os drops em realidade aumentada',
    },
    notifications: {
      title: 'Notificações',
      reason: 'Para avisar antes que um prêmio expire',
    },
    skip: 'Agora não',
  },
};
