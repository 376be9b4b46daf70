export const account = {
  tabs: {
    Discover: 'Descobrir',
    Prizes: 'Prêmios',
    Organizer: 'Organizar',
    Account: 'Conta',
  },
  name: {
    add: 'Adicione seu nome',
    edit: 'Edita seu nome',
    title: 'Seu nome',
    label: 'Nome',
    hint: 'O balcão vê seu nome quando você retira um prêmio.',
    required: 'Digite seu nome',
  },
  language: 'Idioma',
  languageNames: {
    en: 'English',
    pt: 'Português',
  },
  lightMode: 'Modo claro',
  lightModeDetail: 'Mais fácil de ler sob sol forte',
  notifications: {
    title: 'Notificações',
    disabled: 'As notificações do Perambo estão desativadas neste celular.',
    allow: 'Permitir notificações',
    friendJoined: {
      title: 'Amigos',
      detail: 'Quando alguém entra com o seu convite',
    },
    prizeUpdates: {
      title: 'Novidades dos prêmios',
      detail: 'Quando um prêmio é entregue ou reembolsado',
    },
    reminders: {
      title: 'Lembretes',
      detail: 'Quando uma campanha começa ou um prêmio vai expirar',
    },
    footnote:
      'Os lembretes chegam mesmo com o Perambo fechado. As outras chegam enquanto ele está aberto.',
  },
  prizeDesk: 'Balcão de prêmios',
  becomeOrganizer: 'Seja um organizador',
  applicationStatus: {
    pending: 'Solicitação em análise',
    rejected: 'Solicitação não aprovada',
    revoked: 'Acesso de organizador encerrado',
  },
  organizerApplications: 'Solicitações de organizadores',
  exportData: 'Exportar meus dados',
  terms: 'Termos de uso',
  privacy: 'Política de privacidade',
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Suas moedas e seus prêmios ficam na sua conta. Você vai precisar de conexão para entrar de novo.',
    queued_zero: '{{count, number}} drops ainda não foram enviados',
    queued_one: '{{count, number}} drop ainda não foi enviado',
    queued_many: '{{count, number}} de drops ainda não foram enviados',
    queued_other: '{{count, number}} drops ainda não foram enviados',
    queuedMessage:
      'Para receber essas moedas, entre de novo neste celular em até 24 horas após a coleta.',
  },
  deletion: {
    action: 'Excluir conta',
    title: 'Excluir sua conta?',
    message: 'Não é possível desfazer.',
    personalData: 'Seu nome, e-mail, localizações e fotos são apagados.',
    prizes: 'Você perde suas moedas e os prêmios que ainda não retirou.',
    campaigns: 'Suas campanhas passam para os administradores do Perambo.',
    confirm: 'Excluir para sempre',
    done: 'Sua conta foi excluída',
  },
  version: 'Perambo {{version}}',
};
