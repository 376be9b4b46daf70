import type { ErrorCode, FieldErrorCode } from '../../../api/types';

export const errors = {
  offline: 'Você está sem conexão. Verifique a internet e tente de novo.',
  unreachable:
    'Não conseguimos acessar o Perambo. Verifique a conexão e tente de novo.',
  unknown: 'Algo deu errado. Tente de novo.',
  offlineData: 'Sem conexão. Mostrando dados salvos.',
  outdatedData: 'Não foi possível atualizar. Mostrando dados salvos.',
  crashTitle: 'Perdemos o rastro',
  crashMessage:
    'Aconteceu algo inesperado. Suas moedas e seus prêmios estão seguros.',
  crashAction: 'Reiniciar o Perambo',
  code: {
    malformed_request:
      'O app enviou algo que não conseguimos ler. Atualize-o e tente de novo.',
    validation_failed:
      'Alguns dados precisam de ajuste. Confira e tente de novo.',
    unauthenticated: 'Sua sessão terminou. Entre de novo para continuar.',
    forbidden: 'Sua conta não tem permissão para isso.',
    not_found: 'Não encontramos esse item. Ele pode ter sido removido.',
    too_large: 'É grande demais para enviar. Tente um arquivo menor.',
    rate_limited: 'Muitas tentativas. Espere alguns minutos e tente de novo.',
    unavailable: 'O Perambo está sobrecarregado. Tente de novo em instantes.',
    internal_error: 'Algo deu errado do nosso lado. Tente de novo.',
    mail_unavailable:
      'Não conseguimos enviar o e-mail. Tente de novo em instantes.',
    invalid_sign_in_code:
      'Esse código não confere. Veja o e-mail mais recente.',
    sign_in_expired:
      'Esse link ou código expirou ou já foi usado. Peça um novo.',
    provider_not_configured:
      'Essa forma de entrar não está disponível. Continue com e-mail.',
    identity_rejected:
      'Não conseguimos confirmar sua conta. Tente de novo ou continue com e-mail.',
    email_not_verified:
      'O e-mail dessa conta não foi verificado. Continue com e-mail.',
    already_organizer: 'Você já é organizador.',
    invalid_application_status:
      'Esta solicitação mudou. Atualize para ver a situação.',
    already_joined: 'Você já participa desta campanha.',
    not_a_member: 'Entre nesta campanha primeiro.',
    player_blocked: 'O organizador bloqueou sua conta nesta campanha.',
    position_required:
      'A demo precisa da sua localização para posicionar os drops.',
    not_a_demo: 'Só a demo pode ser movida.',
    campaign_not_started: 'Esta campanha ainda não começou.',
    campaign_ended: 'Esta campanha terminou.',
    campaign_not_draft: 'Isso só é possível enquanto a campanha é um rascunho.',
    campaign_not_live: 'Isso só é possível enquanto a campanha está no ar.',
    campaign_has_no_drops:
      'Adicione pelo menos um drop ativo antes de publicar.',
    demo_protected: 'Isso não pode ser alterado na campanha de demonstração.',
    already_completed: 'Você já concluiu este drop.',
    drop_inactive: 'Este drop não está mais disponível.',
    out_of_range:
      'Você está longe demais deste drop. Chegue mais perto e tente de novo.',
    location_inaccurate:
      'Sua localização está imprecisa. Vá para um local aberto e tente de novo.',
    location_mocked: 'Desative a localização simulada para jogar.',
    queue_not_allowed: 'Este drop precisa de conexão.',
    completion_time_invalid: 'Não foi possível verificar este drop.',
    answers_invalid:
      'Este quiz mudou. Abra-o de novo e responda a todas as perguntas.',
    already_claimed: 'Você já resgatou este prêmio.',
    idempotency_key_reused:
      'Esse pedido já foi usado para outra ação. Comece de novo.',
    insufficient_coins: 'Você não tem moedas suficientes para este prêmio.',
    out_of_stock: 'Este prêmio esgotou.',
    reward_expired: 'Este prêmio expirou.',
    reward_symbolic: 'Os prêmios da demo são apenas ilustrativos.',
    player_limit_reached: 'Você atingiu o limite por jogador deste prêmio.',
    prizes_closed: 'Os resgates desta campanha foram encerrados.',
    reward_has_redemptions:
      'Este prêmio já foi resgatado por jogadores e não pode ser excluído.',
    already_fulfilled: 'Este prêmio já foi entregue.',
    redemption_expired: 'Este código expirou.',
    not_fulfilled: 'Este prêmio ainda não foi entregue.',
    undo_expired: 'Uma entrega só pode ser desfeita em até dois minutos.',
    staff_invitation_expired:
      'Este convite expirou ou já foi usado. Peça um novo ao organizador.',
    drop_limit_reached: 'Esta campanha atingiu o limite de drops.',
    reward_limit_reached: 'Esta campanha atingiu o limite de prêmios.',
    staff_limit_reached:
      'A equipe está completa. Remova um membro ou um convite primeiro.',
    media_type_unsupported:
      'Esse tipo de arquivo não funciona. Use PNG ou JPEG para imagens e GLB para modelos 3D.',
    model_invalid:
      'Não conseguimos ler este modelo. Exporte-o de novo como um único GLB com texturas incorporadas.',
    model_extension_unsupported:
      'Este modelo usa {{values}}, que os celulares não conseguem exibir. Exporte-o de novo sem isso, com texturas PNG ou JPEG.',
    image_invalid: 'Não conseguimos ler esta imagem. Tente outro PNG ou JPEG.',
    image_too_many_pixels:
      'A resolução desta imagem é alta demais. Reduza-a e tente de novo.',
    media_quota_exceeded: 'Sua conta ficou sem espaço para envios.',
    short_link_unsupported:
      'Links curtos de mapa não trazem a posição. Abra o link e cole o endereço completo ou as coordenadas.',
    already_imported: 'Este arquivo já foi importado.',
    import_format_unsupported: 'Use um arquivo CSV, GPX, KML, KMZ ou GeoJSON.',
    import_malformed:
      'Este arquivo está danificado ou incompleto. Exporte-o de novo.',
    import_columns_missing: 'Faltam estas colunas no cabeçalho: {{values}}.',
    import_too_many_rows:
      'Um arquivo pode ter até 5.000 linhas. Divida-o e tente de novo.',
    import_has_no_valid_rows:
      'Este arquivo não tem nenhuma linha que possa ser importada.',
  } satisfies Record<ErrorCode, string>,
  field: {
    required: 'Campo obrigatório',
    invalid: 'Valor inválido',
    too_short: 'Muito curto',
    too_long: 'Muito longo',
    too_small: 'Valor muito baixo',
    too_large: 'Valor muito alto',
    slug_taken: 'Outra campanha já usa este código',
    locked: 'Isto não pode mais ser alterado',
    ends_before_start: 'O fim deve ser depois do início',
    in_the_past: 'Escolha uma data futura',
    outside_area: 'O drop deve estar dentro da área da campanha',
    drops_outside_area: 'Esta área deixaria alguns drops de fora',
    below_claimed: 'O estoque não pode ser menor do que o já resgatado',
    invalid_range: 'O máximo deve ser maior que o mínimo',
    unknown_media: 'Envie este arquivo de novo',
    coordinates_swapped: 'Latitude e longitude parecem invertidas',
    no_point: 'Este item não tem posição',
    ambiguous_number:
      'Este número é ambíguo. Escreva-o sem separador de milhar',
  } satisfies Record<FieldErrorCode, string>,
};
